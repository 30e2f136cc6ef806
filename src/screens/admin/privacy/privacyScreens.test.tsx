import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { invalidateResources } from '@/lib/query/queryClient';
import { useSettingsStore } from '@/store/settings';
import {
  buildMe,
  createServer,
  flushUpdates,
  page,
  pickDateTime,
  pressButton,
  problem,
  renderScreen,
} from '@dev/testing';
import {
  buildAuditChange,
  buildAuditEvent,
  buildDeletionRequest,
} from '@dev/testing/privacyFixtures';

import { ChangeHistoryScreen } from './ChangeHistoryScreen';
import { DeletionRequestDetailScreen } from './DeletionRequestDetailScreen';
import { DeletionRequestsScreen } from './DeletionRequestsScreen';

const me = buildMe('hr');

async function renderDetail(request, { unsubmittedHours = 0, listFiles = () => page([]) } = {}) {
  const server = createServer()
    .on('get', '/deletion-requests/{id}', () => request)
    .on('post', '/deletion-requests/{id}/approve', () => request)
    .on('post', '/deletion-requests/{id}/decline', () => ({ ...request, status: 'declined' }))
    .on('get', '/attachments', listFiles)
    .on('get', '/employees/{id}/deactivation-preview', () => ({
      unsubmittedHours,
      openShiftStartedAt: null,
      approveeCount: 0,
    }));
  await renderScreen(DeletionRequestDetailScreen, {
    server,
    me,
    params: { requestId: request.id },
  });
  await screen.findByText(request.employeeName);
  await flushUpdates();
  return server;
}

async function renderHistory(...events) {
  const server = createServer()
    .on('get', '/audit-events', () => page(events))
    .on('get', '/employees', () => page([{ id: 'employee-9', fullName: 'Sam Carter' }]));
  await renderScreen(ChangeHistoryScreen, { server, me });
  return server;
}

describe('a deletion request', () => {
  test('is approved only after the confirmation', async () => {
    const server = await renderDetail(buildDeletionRequest());
    const getApprovals = () => server.getRequests('post', '/deletion-requests/{id}/approve');

    await pressButton('Approve');
    expect(await screen.findByText(/work descriptions and comments stay/)).toBeOnTheScreen();
    expect(getApprovals()).toHaveLength(0);
    await pressButton('Delete data');

    expect(await screen.findByText('Personal data deleted')).toBeOnTheScreen();
    expect(getApprovals()).toHaveLength(1);
  });

  test('is declined after a confirmation, and nothing is approved', async () => {
    const server = await renderDetail(buildDeletionRequest());

    await pressButton('Decline');
    await pressButton('Yes, decline');

    expect(await screen.findByText('Request declined')).toBeOnTheScreen();
    expect(server.getRequests('post', '/deletion-requests/{id}/decline')).toHaveLength(1);
    expect(server.getRequests('post', '/deletion-requests/{id}/approve')).toEqual([]);
  });

  test('cannot be approved while its files are unknown', async () => {
    await renderDetail(buildDeletionRequest(), { listFiles: () => problem(503, 'unavailable') });

    expect(await screen.findByText(/Couldn't check for unsubmitted hours/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('is added by HR for the chosen employee, and is then listed', async () => {
    const requests = [];
    const server = createServer()
      .on('get', '/deletion-requests', () => page([...requests]))
      .on('get', '/employees', () => page([{ id: 'employee-9', fullName: 'Sam Carter' }]))
      .on('post', '/employees/{id}/deletion-requests', ({ path }) => {
        requests.push(buildDeletionRequest({ employeeName: `Holder of ${path.id}` }));
        return requests[0];
      });
    await renderScreen(DeletionRequestsScreen, { server, me });

    await pressButton('Add a request');
    await pressButton('Employee');
    await userEvent.press(await screen.findByRole('radio', { name: 'Sam Carter' }));
    await pressButton('Save');

    expect(await screen.findByText('Holder of employee-9')).toBeOnTheScreen();
  });

  test('names unsubmitted hours', async () => {
    await renderDetail(buildDeletionRequest(), { unsubmittedHours: 12.5 });

    expect(await screen.findByText(/They have not submitted 12.5\sh/)).toBeOnTheScreen();
  });

  test('of the last HR administrator cannot be approved', async () => {
    await renderDetail(buildDeletionRequest({ isLastHrAdministrator: true }));

    expect(screen.getByText(/Give someone else the HR role first/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test("shows an anonymized name in the reader's language", async () => {
    const done = buildDeletionRequest({ status: 'done', employeeName: 'Former employee 3' });
    const server = createServer()
      .on('get', '/deletion-requests', () => page([done]))
      .on('get', '/employees', () => page([]));
    await renderScreen(DeletionRequestsScreen, { server, me });

    await act(async () => {
      useSettingsStore.getState().setLanguage('pt-BR');
      await invalidateResources('deletion-requests');
    });

    expect(await screen.findByText('Ex-colaborador 3')).toBeOnTheScreen();
  });
});

describe('the change history', () => {
  test.each([
    ['phone', {}, 'Phone: changed'],
    ['roles', { from: 'employee', to: 'employee,hr' }, 'Roles: from Employee to Employee and HR'],
    ['approverId', { from: 'id-1', fromName: 'Priya Nair' }, 'Approver: none, was Priya Nair'],
    ['defaultWorkPeriodId', { to: 'id-2' }, 'Default work period: a deleted item'],
    ['hireDate', { to: '2026-03-02' }, 'Hire date: 2 Mar 2026'],
    ['billable', { from: 'true', to: 'false' }, 'Billable: from Yes to No'],
  ])('describes a change of %s in words', async (field, values, expectedText) => {
    await renderHistory(buildAuditEvent({ changes: [buildAuditChange(field, values)] }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('is filtered by person and date', async () => {
    const server = await renderHistory();

    await pressButton(/^Person/);
    await userEvent.press(await screen.findByRole('radio', { name: 'Sam Carter' }));
    await pressButton(/^Dates/);
    await screen.findByText('Apply');
    await pickDateTime('From', '2027-01-04');
    await pressButton('Apply');

    await waitFor(() =>
      expect(server.getRequests('get', '/audit-events').at(-1).query).toEqual({
        employeeId: 'employee-9',
        from: '2027-01-04',
      }),
    );
  });
});
