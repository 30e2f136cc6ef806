import { screen, userEvent } from '@testing-library/react-native';

import { LeaveInbox } from '@/components/leave/LeaveInbox';
import {
  buildMe,
  createDevice,
  createServer,
  fillField,
  pickDateTime,
  pressButton,
  PREVIOUS_SCREEN_TEXT,
  problem,
  renderScreen,
  throwNetworkError,
} from '@dev/testing';
import { buildLeavePage, buildLeaveRequest } from '@dev/testing/leaveFixtures';

import { LeaveDetailScreen } from './LeaveDetailScreen';
import { LeaveEditorScreen } from './LeaveEditorScreen';
import { MyLeaveScreen } from './MyLeaveScreen';

async function pickDates(startDate, endDate) {
  await pickDateTime('First day', startDate);
  await pickDateTime('Last day', endDate);
}

function renderDetail(leave, server = createServer()) {
  server.on('get', '/leave-requests/{id}', () => leave);
  return renderScreen(LeaveDetailScreen, {
    server,
    me: buildMe('manager'),
    params: { leaveRequestId: leave.id },
  });
}

describe('requesting leave', () => {
  test('sends the kind, dates and note', async () => {
    const server = createServer().on('post', '/leave-requests', () => buildLeaveRequest());
    await renderScreen(LeaveEditorScreen, { server });

    await userEvent.press(screen.getByRole('radio', { name: 'Sick leave' }));
    await pickDates('2027-02-04', '2027-02-09');
    await fillField('Note', ' Surgery ');
    await pressButton('Send request');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
    expect(server.getRequests('post', '/leave-requests')[0].body).toEqual({
      employeeId: 'employee-ana',
      kind: 'sick',
      startDate: '2027-02-04',
      endDate: '2027-02-09',
      note: 'Surgery',
    });
  });

  test('counts the working days', async () => {
    await renderScreen(LeaveEditorScreen);

    await pickDates('2027-02-04', '2027-02-09');

    expect(await screen.findByText('4 working days')).toBeOnTheScreen();
  });

  test('the last day follows a later first day', async () => {
    await renderScreen(LeaveEditorScreen);

    await pickDateTime('First day', '2027-02-04');

    expect(screen.getAllByText('4 Feb 2027')).toHaveLength(2);
  });

  test('missing dates are required', async () => {
    await renderScreen(LeaveEditorScreen);

    await pressButton('Send request');

    expect(await screen.findAllByText('This field is required.')).toHaveLength(2);
  });

  test('more than 366 days are refused before sending', async () => {
    const { server } = await renderScreen(LeaveEditorScreen);

    await pickDates('2027-02-01', '2028-02-02');
    await pressButton('Send request');

    expect(await screen.findByText(/at most 366 days/)).toBeOnTheScreen();
    expect(server.getRequests('post', '/leave-requests')).toEqual([]);
  });

  test('offline, the form stays filled and says so', async () => {
    const server = createServer().on('post', '/leave-requests', throwNetworkError);
    await renderScreen(LeaveEditorScreen, { server, device: createDevice({ isOnline: false }) });

    await pickDates('2027-02-04', '2027-02-09');
    await pressButton('Send request');

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByText('9 Feb 2027')).toBeOnTheScreen();
  });
});

describe('a leave request', () => {
  test('is approved with a haptic tick', async () => {
    const server = createServer().on('post', '/leave-requests/{id}/approve', () =>
      buildLeaveRequest({ status: 'approved', canDecide: false }),
    );
    const { services } = await renderDetail(buildLeaveRequest(), server);
    const tick = jest.spyOn(services.haptics, 'tick');

    await pressButton('Approve');

    expect(await screen.findByText('Leave approved')).toBeOnTheScreen();
    expect(tick).toHaveBeenCalledTimes(1);
  });

  test('is not rejected without a comment', async () => {
    const { server } = await renderDetail(buildLeaveRequest());

    await pressButton('Reject');
    await pressButton('Reject leave');

    expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
    expect(server.getRequests('post', '/leave-requests/{id}/reject')).toEqual([]);
  });

  test('that was cancelled meanwhile says so and loses its buttons', async () => {
    const server = createServer().on('post', '/leave-requests/{id}/approve', () => {
      server.on('get', '/leave-requests/{id}', () =>
        buildLeaveRequest({ status: 'cancelled', canDecide: false }),
      );
      return problem(409, 'leave_not_pending');
    });
    await renderDetail(buildLeaveRequest(), server);

    await pressButton('Approve');

    expect(
      await screen.findByText('This request was already decided or cancelled.'),
    ).toBeOnTheScreen();
    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  test('explains a hidden kind', async () => {
    await renderDetail(
      buildLeaveRequest({ status: 'approved', kind: null, note: null, canDecide: false }),
    );

    expect(await screen.findByText(/Only the employee and HR see/)).toBeOnTheScreen();
  });

  test('says when nobody can decide it', async () => {
    await renderDetail(
      buildLeaveRequest({ employeeId: 'employee-ana', hasDecider: false, canDecide: false }),
    );

    expect(await screen.findByText(/Nobody else can decide/)).toBeOnTheScreen();
  });

  test('is cancelled after a confirmation', async () => {
    const server = createServer().on('post', '/leave-requests/{id}/cancel', () =>
      buildLeaveRequest({ status: 'cancelled', canDecide: false }),
    );
    await renderDetail(buildLeaveRequest({ canDecide: false, canCancel: true }), server);

    await pressButton('Cancel leave');
    await pressButton('Yes, cancel');

    expect(await screen.findByText('Leave cancelled')).toBeOnTheScreen();
  });
});

describe('lists', () => {
  test('a waiting request opens from the inbox', async () => {
    const server = createServer().on('get', '/leave-requests', ({ query }) =>
      buildLeavePage(query.decidable ? [buildLeaveRequest()] : []),
    );
    const { navigations } = await renderScreen(LeaveInbox, { server, me: buildMe('approver') });

    await pressButton(/Jonas Okafor/);

    expect(navigations).toEqual([{ name: 'LeaveDetail', params: { leaveRequestId: 'leave-1' } }]);
  });

  test("a manager's own list asks for their leave alone", async () => {
    const { server } = await renderScreen(MyLeaveScreen, { me: buildMe('manager') });

    expect(await screen.findByText('No leave yet')).toBeOnTheScreen();
    expect(server.getRequests('get', '/leave-requests')[0].query.employeeId).toBe('employee-ana');
  });
});
