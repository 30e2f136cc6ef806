import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { invalidateResources } from '@/lib/query/queryClient';
import {
  buildMe,
  createDevice,
  createServer,
  file,
  fillField,
  page,
  pressButton,
  problem,
  renderScreen,
} from '@dev/testing';
import {
  buildTimesheet,
  buildTimesheetPerson,
  buildTimesheetPreview,
} from '@dev/testing/billingFixtures';

import { BillingScreen } from './BillingScreen';
import { ClientTimesheetDetailScreen } from './ClientTimesheetDetailScreen';
import { ClientTimesheetEditorScreen } from './ClientTimesheetEditorScreen';

const me = buildMe('manager');
const unbilledClient = {
  clientCompanyId: 'client-1',
  clientName: 'Norvale Energy',
  firstDate: '2026-03-02',
  lastDate: '2026-03-06',
};

describe('the Billing pane', () => {
  test("opens a new timesheet for a client's unbilled hours", async () => {
    const items = [{ ...unbilledClient, hours: 40, unratedHours: 8, amount: '2896.00' }];
    const server = createServer().on('get', '/unbilled-hours', () => ({
      items,
      nextCursor: null,
      currency: 'EUR',
    }));
    const { navigations } = await renderScreen(BillingScreen, { me, server });

    await userEvent.press(await screen.findByText('8 h without a rate'));

    expect(navigations).toEqual([{ name: 'ClientTimesheetEditor', params: unbilledClient }]);
  });

  test('filters timesheets by status', async () => {
    const server = createServer().on('get', '/client-timesheets', ({ query }) =>
      page(query.status === 'signed' ? [buildTimesheet({ status: 'signed' })] : []),
    );
    await renderScreen(BillingScreen, { me, server });
    await screen.findByText('Nothing to bill');

    await userEvent.press(screen.getByRole('radio', { name: 'Signed' }));

    expect(await screen.findByText('TS-0001')).toBeOnTheScreen();
  });
});

describe('a new timesheet', () => {
  async function renderEditor(preview = buildTimesheetPreview(), params = unbilledClient) {
    const server = createServer()
      .on('get', '/client-timesheets/preview', () => preview)
      .on('post', '/client-timesheets', () => buildTimesheet());
    const { navigations } = await renderScreen(ClientTimesheetEditorScreen, {
      me,
      server,
      params,
    });
    return { server, navigations };
  }

  test('is created for the previewed period and then opened', async () => {
    const { server, navigations } = await renderEditor();
    await screen.findByText('40 h × €90.50');

    await pressButton('Create');

    await waitFor(() =>
      expect(navigations).toEqual([
        { name: 'ClientTimesheetDetail', params: { timesheetId: 'timesheet-1' } },
      ]),
    );
    expect(server.getRequests('post', '/client-timesheets')[0].body).toEqual({
      clientCompanyId: 'client-1',
      from: '2026-03-02',
      to: '2026-03-06',
    });
  });

  test('names whose hours are not approved', async () => {
    const unapproved = [
      {
        employeeId: 'employee-3',
        employeeName: 'Elena Rossi',
        reportId: 'report-1',
        weekStart: '2026-03-02',
        reportStatus: 'draft',
        hours: 12,
      },
    ];
    await renderEditor(buildTimesheetPreview({ unapproved }));

    expect(await screen.findByRole('button', { name: /Elena Rossi/ })).toHaveTextContent(
      /Not submitted.*12 h/,
    );
  });

  test('asks before it leaves some hours without an amount', async () => {
    const people = [
      buildTimesheetPerson(),
      buildTimesheetPerson({ employeeId: 'employee-3', hourlyRate: null, amount: null }),
    ];
    const { server } = await renderEditor(buildTimesheetPreview({ people }));
    await screen.findByText('No rate');

    await pressButton('Create');

    expect(await screen.findByText('Create with missing rates?')).toBeOnTheScreen();
    expect(server.getRequests('post', '/client-timesheets')).toEqual([]);
  });

  test('a missing rate opens the assignments of its project', async () => {
    const missingRates = [
      {
        employeeId: 'employee-3',
        employeeName: 'Elena Rossi',
        projectId: 'project-1',
        projectName: 'Compressor retrofit',
        hours: 8,
      },
    ];
    const { navigations } = await renderEditor(buildTimesheetPreview({ missingRates }));

    await pressButton(/Elena Rossi/);

    expect(navigations).toEqual([
      { name: 'ProjectDetail', params: { projectId: 'project-1', tab: 'assignments' } },
    ]);
  });

  test('keeps its project when the same client is chosen again', async () => {
    await renderEditor();
    await pressButton('Project');
    await userEvent.press(await screen.findByRole('radio', { name: /Refinery turnaround/ }));

    await pressButton('Client company');
    await userEvent.press(await screen.findByRole('radio', { name: 'Norvale Energy' }));

    expect(screen.queryByText('All projects')).toBeNull();
  });

  test('ignores invalid dates from a link', async () => {
    await renderEditor(undefined, { ...unbilledClient, firstDate: 'soon' });

    expect(await screen.findByRole('radio', { name: 'Last month' })).toBeChecked();
  });

  test('cannot be created after its preview failed to reload', async () => {
    const { server } = await renderEditor();
    await screen.findByText('40 h × €90.50');
    server.on('get', '/client-timesheets/preview', () => problem(503, 'database_unavailable'));

    await act(async () => invalidateResources('time-reports'));

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });

  test('cannot be created for a period without hours', async () => {
    await renderEditor(buildTimesheetPreview({ lineCount: 0, people: [] }));

    await screen.findByText('This period has no approved hours left to bill.');

    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });
});

describe('a timesheet', () => {
  async function renderDetail(timesheet = buildTimesheet()) {
    const device = createDevice();
    const server = createServer().on('get', '/client-timesheets/{id}', () => timesheet);
    await renderScreen(ClientTimesheetDetailScreen, {
      me,
      server,
      device,
      params: { timesheetId: timesheet.id },
    });
    await screen.findByText('NE-204 · Order PO-4711');
    return { server, device };
  }

  test("is sent to the client's last contacts", async () => {
    const emails = ['buyer@norvale.example', 'lead@norvale.example'];
    const { server } = await renderDetail(buildTimesheet({ suggestedEmails: emails }));
    server.on('post', '/client-timesheets/{id}/send', () => buildTimesheet({ status: 'sent' }));

    await pressButton('Send to sign');
    await pressButton('Send');

    await screen.findByText('The link is on its way');
    expect(server.getRequests('post', '/client-timesheets/{id}/send')[0].body).toEqual({
      emails,
      includeAmounts: true,
    });
  });

  test('names a mistyped address', async () => {
    await renderDetail();

    await pressButton('Send to sign');
    await fillField('E-mail addresses', 'buyer@norvale.example, lead.norvale');
    await pressButton('Send');

    expect(await screen.findByText("“lead.norvale” isn't an e-mail address.")).toBeOnTheScreen();
  });

  test('says when no mail was delivered', async () => {
    const contacts = [
      {
        email: 'buyer@norvale.example',
        delivery: 'failed',
        includesAmounts: true,
        expiresAt: '2027-02-10T09:00:00Z',
      },
    ];
    await renderDetail(buildTimesheet({ status: 'sent', contacts }));

    expect(screen.getByText(/The e-mail couldn't be delivered/)).toBeOnTheScreen();
  });

  test('is shared in the chosen format, without amounts', async () => {
    const { server, device } = await renderDetail();
    server.on('get', '/client-timesheets/{id}/export', () => file('text/csv', 'Hours'));

    await pressButton('Export');
    await userEvent.press(screen.getByRole('radio', { name: /CSV/ }));
    await userEvent.press(screen.getByRole('switch', { name: 'Show rates and amounts' }));
    await pressButton('Share');

    await waitFor(() =>
      expect(device.sharedFiles).toMatchObject([
        { name: 'TS-0001_2026-12-01_2026-12-31.csv', mimeType: 'text/csv' },
      ]),
    );
    expect(server.getRequests('get', '/client-timesheets/{id}/export')[0].query).toMatchObject({
      format: 'csv',
      includeAmounts: false,
    });
  });

  test('keeps the invoice number when saving is refused', async () => {
    const { server } = await renderDetail(buildTimesheet({ status: 'signed' }));
    server.on('post', '/client-timesheets/{id}/invoice', () => problem(409, 'timesheet_void'));

    await pressButton('Mark invoiced');
    await fillField('Invoice number', 'INV-7');
    await pressButton('Save');

    expect(await screen.findByText('This timesheet is void.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('INV-7')).toBeOnTheScreen();
  });

  test('lists its lines under one heading per day', async () => {
    const line = {
      workDate: '2026-12-01',
      employeeName: 'Linh Nguyễn',
      projectCode: 'NE-204',
      description: 'Loop checks',
      hours: 4,
    };
    const { server } = await renderDetail();
    server.on('get', '/client-timesheets/{id}/lines', () =>
      page([
        { ...line, entryId: 'entry-1', amount: '362.00' },
        { ...line, entryId: 'entry-2', amount: null },
      ]),
    );

    await userEvent.press(screen.getByRole('tab', { name: 'Lines' }));

    expect(await screen.findByText('€362.00')).toBeOnTheScreen();
    expect(screen.getByText('No rate')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Tuesday,? 1 December/)).toHaveLength(1);
  });

  test('warns of double billing before an invoiced one is voided', async () => {
    await renderDetail(buildTimesheet({ status: 'invoiced' }));

    await pressButton('More actions');
    await pressButton('Void timesheet');

    expect(await screen.findByText(/so cancel the invoice too/)).toBeOnTheScreen();
  });
});
