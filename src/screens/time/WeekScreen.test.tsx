import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMe, page, pressButton, problem, renderScreen, throwNetworkError } from '@dev/testing';
import { buildEntryValues, buildShift, storeQueue, toQueueItems } from '@dev/testing/clockFixtures';
import { buildSchedule } from '@dev/testing/scheduleFixtures';
import {
  buildTimeEntry,
  buildTimeReport,
  createTimesheetServer,
  TIMESHEET_NOW,
} from '@dev/testing/timesheetFixtures';

import { WeekCallout } from '@/components/timesheet/WeekCallout';
import { useQueueSync } from '@/hooks/sync/useQueueSync';
import { storeEntryDraft } from '@/hooks/timesheet/useEntryDrafts';

import { WeekScreen } from './WeekScreen';
import { WeeksScreen } from './WeeksScreen';

const LAST_WEEK = '2027-01-04';

beforeEach(() => jest.useFakeTimers({ now: TIMESHEET_NOW }));
afterEach(() => jest.useRealTimers());

function SyncedWeekScreen() {
  useQueueSync();
  return <WeekScreen />;
}

function renderWeek(server, options = {}) {
  return renderScreen(SyncedWeekScreen, { server, ...options });
}

function createLastWeekServer(reportFields = {}) {
  return createTimesheetServer(
    [buildTimeEntry({ workDate: LAST_WEEK })],
    [buildTimeReport({ weekStart: LAST_WEEK, ...reportFields })],
  );
}

function listSubmissions(server) {
  return server.getRequests('post', '/time-reports/{id}/submit');
}

function toTimeTab(params) {
  return { name: 'Tabs', params: { screen: 'Time', params } };
}

test('the table totals hours by project and day, and a day opens Day', async () => {
  const { navigations } = await renderWeek(
    createTimesheetServer([
      buildTimeEntry({ hours: 4 }),
      buildTimeEntry({ hours: 2.5 }),
      buildTimeEntry({ hours: 1.5, projectId: 'internal', projectCode: 'INT-01', billable: false }),
    ]),
  );
  expect(await screen.findByLabelText('Billable: 6.5 h')).toBeOnTheScreen();

  await pressButton('Thursday, 14 January: INT-01 1.5 h, NE-204 6.5 h, Total 8 h');

  expect(navigations).toEqual([toTimeTab({ tab: 'day', date: '2027-01-14' })]);
});

test('the table names a holiday', async () => {
  const holidays = [{ date: '2027-01-13', name: 'Founders Day', workLocationId: null }];

  await renderWeek(
    createTimesheetServer().on('get', '/me/schedule', () => buildSchedule({ holidays })),
  );

  expect(await screen.findByLabelText(/^Wednesday, 13 January: Holiday/)).toBeOnTheScreen();
});

test('an empty week without a project says so, and has no Submit', async () => {
  await renderWeek(
    createTimesheetServer().on('get', '/me/schedule', () => buildSchedule({ assignments: [] })),
  );

  expect(await screen.findByText(/^You have no project assigned/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
});

test('a week without entries cannot be submitted', async () => {
  await renderWeek(createTimesheetServer());

  expect(await screen.findByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('a rejected week shows its comment and is submitted again', async () => {
  const rejection = { status: 'rejected', decidedByName: 'Marta Keller', comment: 'Use INT-01.' };
  await renderWeek(createLastWeekServer(rejection), { params: { date: LAST_WEEK } });
  expect(await screen.findByText('Use INT-01.')).toBeOnTheScreen();

  await pressButton('Submit again');
  await pressButton('Submit week');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Submit/ })).toBeNull();
});

test('Submit warns of an open shift and of shifts to come', async () => {
  const openShift = buildShift('2027-01-14T07:00:00Z');
  await renderWeek(
    createTimesheetServer([buildTimeEntry()]).on('get', '/shifts', () => page([openShift])),
  );

  await pressButton('Submit');

  expect(await screen.findByText(/still clocked in.*still to come: Friday\./s)).toBeOnTheScreen();
});

test('Submit warns of clocked time that has no entry', async () => {
  const shift = buildShift('2027-01-12T07:00:00Z', ['out', '2027-01-12T15:00:00Z']);
  await renderWeek(
    createTimesheetServer([buildTimeEntry()]).on('get', '/shifts', () => page([shift])),
  );

  await pressButton('Submit');

  expect(await screen.findByText(/differ from your clocked time: Tuesday\./)).toBeOnTheScreen();
});

test('Submit warns of a half-typed entry of the week', async () => {
  const values = { workDate: '2027-01-13', hours: '4', description: 'Val' };
  await storeEntryDraft(buildMe().id, 'draft-1', { entryId: 'draft-1', values });
  await renderWeek(createTimesheetServer([buildTimeEntry()]));

  await pressButton('Submit');

  expect(await screen.findByText(/An unfinished entry of this week/)).toBeOnTheScreen();
});

describe('with a copied entry that is still pending', () => {
  async function copyLastWeekOffline() {
    const server = createLastWeekServer().on('post', '/time-entries', throwNetworkError);
    const environment = await renderWeek(server);
    await pressButton('Copy last week');
    await pressButton('Copy 8 h');
    await screen.findByText('Pending sync');
    await pressButton('Submit');
    return environment;
  }

  test('Submit uploads it first', async () => {
    const { server } = await copyLastWeekOffline();
    server.on('post', '/time-entries', ({ body }) => {
      server.on('get', '/time-reports', () => page([buildTimeReport()]));
      return buildTimeEntry(body);
    });

    await pressButton('Submit anyway');

    await waitFor(() =>
      expect(listSubmissions(server)).toMatchObject([{ path: { id: 'report-2027-01-11' } }]),
    );
  });

  test('Submit stops when it is refused', async () => {
    const { server } = await copyLastWeekOffline();
    server.on('post', '/time-entries', () => problem(422, 'project_not_active'));

    await pressButton('Submit anyway');

    expect(await screen.findByText(/^Not submitted/)).toBeOnTheScreen();
    expect(listSubmissions(server)).toEqual([]);
  });

  test('Submit says that the phone is offline', async () => {
    const { server, device } = await copyLastWeekOffline();
    await act(async () => device.setOnline(false));

    await pressButton('Submit anyway');

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
    expect(listSubmissions(server)).toEqual([]);
  });
});

describe('when nobody else could decide', () => {
  const createServerWithoutDecider = () =>
    createTimesheetServer().on('get', '/me/approver', () => ({
      approverName: null,
      hasDecider: false,
    }));

  test('an HR administrator is led to choose an approver', async () => {
    const me = buildMe('owner');
    const { navigations } = await renderWeek(createServerWithoutDecider(), { me });

    await pressButton('Choose');

    expect(navigations).toEqual([{ name: 'EmployeeEditor', params: { employeeId: me.id } }]);
  });

  test('a manager is told to ask HR', async () => {
    await renderWeek(createServerWithoutDecider(), { me: buildMe('manager') });

    expect(await screen.findByText(/Ask HR to choose an approver/)).toBeOnTheScreen();
  });
});

test('a week older than the cached ones is loaded on its own', async () => {
  const server = createTimesheetServer([buildTimeEntry({ workDate: '2026-06-02', hours: 5 })]);

  await renderWeek(server, { params: { date: '2026-06-02' } });

  expect(await screen.findByLabelText('Total: 5 h')).toBeOnTheScreen();
});

test('the list of weeks shows each status and opens a week', async () => {
  const server = createLastWeekServer({ status: 'approved' });
  const me = buildMe('employee', { hireDate: '2026-12-28' });
  const { navigations } = await renderScreen(WeeksScreen, { server, me });
  expect(await screen.findByRole('button', { name: '4 – 10 Jan' })).toHaveTextContent(/Approved/);

  await pressButton('4 – 10 Jan');

  expect(navigations).toEqual([toTimeTab({ tab: 'week', date: LAST_WEEK })]);
});

test('the list of weeks counts pending entries', async () => {
  const entry = buildEntryValues({ workDate: LAST_WEEK, hours: 2.5 });
  await storeQueue(toQueueItems([{ kind: 'entryCreate', id: 'create', entry }]));

  await renderScreen(WeeksScreen, { server: createLastWeekServer() });

  expect(await screen.findByText('10.5 h')).toBeOnTheScreen();
});

test.each([
  ['rejected', 'Your week 4 – 10 Jan was rejected.'],
  ['draft', 'Your week 4 – 10 Jan is not submitted.'],
])('the callout names an earlier %s week', async (status, message) => {
  const me = buildMe('employee', { hireDate: LAST_WEEK });

  await renderScreen(WeekCallout, { server: createLastWeekServer({ status }), me });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
