import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildMe,
  createDevice,
  fillField,
  page,
  pickDateTime,
  pressButton,
  problem,
  renderScreen,
  throwNetworkError,
} from '@dev/testing';
import { buildShift } from '@dev/testing/clockFixtures';
import { buildSchedule, buildScheduleAssignment } from '@dev/testing/scheduleFixtures';
import {
  buildTimeEntry,
  buildTimeReport,
  createTimesheetServer,
  TIMESHEET_NOW,
} from '@dev/testing/timesheetFixtures';

import { useQueueSync } from '@/hooks/sync/useQueueSync';
import { readQueue } from '@/lib/sync/storage';

import { DayScreen } from './DayScreen';

beforeEach(() => jest.useFakeTimers({ now: TIMESHEET_NOW }));
afterEach(() => jest.useRealTimers());

function SyncedDayScreen() {
  useQueueSync();
  return <DayScreen />;
}

function renderDay(server = createTimesheetServer(), options = {}) {
  return renderScreen(SyncedDayScreen, { server, ...options });
}

async function typeEntry(hours, description = 'Valve tests') {
  await pressButton('Add entry');
  await fillField('Hours', hours);
  await fillField('What did you do?', description);
}

function createServerWithShift(shift, entries) {
  return createTimesheetServer(entries).on('get', '/shifts', () => page([shift]));
}

function listCreations(server) {
  return server.getRequests('post', '/time-entries').map(({ body }) => body);
}

function disconnectServer(server) {
  for (const route of ['/time-entries', '/time-reports', '/me/schedule', '/shifts']) {
    server.on('get', route, throwNetworkError);
  }
  return server.on('post', '/time-entries', throwNetworkError);
}

test('a saved entry is listed and uploaded', async () => {
  const { server } = await renderDay();

  await typeEntry('7h30', '  Valve tests ');
  await pressButton('Save');

  expect(await screen.findByLabelText('Entered: 7.5 h')).toBeOnTheScreen();
  await waitFor(() =>
    expect(listCreations(server)).toMatchObject([
      { projectId: 'project-1', workDate: '2027-01-14', hours: 7.5, description: 'Valve tests' },
    ]),
  );
});

test.each([
  ['0.1', 'Use steps of 0.25 h, from 0.25 to 24.'],
  ['16.25', "A day can't have more than 24 h in total."],
])('%s h beside 8 h shows its error and saves nothing', async (hours, message) => {
  const { server } = await renderDay(createTimesheetServer([buildTimeEntry()]));

  await typeEntry(hours);
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(listCreations(server)).toEqual([]);
});

test('a closed project is not offered', async () => {
  const closed = { projectId: 'closed', projectName: 'Old pipeline', projectStatus: 'closed' };
  const assignments = [buildScheduleAssignment(), buildScheduleAssignment(closed)];
  await renderDay(
    createTimesheetServer().on('get', '/me/schedule', () => buildSchedule({ assignments })),
  );

  await pressButton('Add entry');
  await pressButton(/^Project/);

  expect(await screen.findByRole('radio', { name: /Refinery turnaround/ })).toBeOnTheScreen();
  expect(screen.queryByText('Old pipeline')).toBeNull();
});

test('clocked hours are proposed, and saved only on confirmation', async () => {
  const shift = buildShift('2027-01-14T01:00:00Z', ['out', '2027-01-14T09:24:00Z']);
  const { server } = await renderDay(createServerWithShift(shift));
  expect(await screen.findByText('8.5 h clocked on NE-204, not entered yet')).toBeOnTheScreen();

  await pressButton('Add');

  expect(await screen.findByLabelText('Hours')).toHaveDisplayValue('8.5');
  expect(listCreations(server)).toEqual([]);
});

test('the clocked hours include the running shift', async () => {
  await renderDay(createServerWithShift(buildShift('2027-01-14T06:29:55Z')));

  expect(await screen.findByLabelText('Clocked: 3.5 h')).toBeOnTheScreen();
});

test('shifts that failed to load are not shown as 0 h', async () => {
  await renderDay(createTimesheetServer().on('get', '/shifts', () => problem(503, 'down')));

  expect(await screen.findByLabelText('Clocked: –')).toBeOnTheScreen();
});

test('entries over the clocked time get a notice', async () => {
  const shift = buildShift('2027-01-14T01:00:00Z', ['out', '2027-01-14T07:00:00Z']);

  await renderDay(createServerWithShift(shift, [buildTimeEntry({ hours: 8 })]));

  expect(await screen.findByText(/^You entered 2 h more than you clocked/)).toBeOnTheScreen();
});

test('the sheet of a new entry names its date', async () => {
  await renderDay(undefined, { params: { date: '2027-01-12' } });

  await pressButton('Add entry');

  expect(await screen.findByText('Tuesday, 12 January')).toBeOnTheScreen();
});

test('Today returns from another week', async () => {
  await renderDay(undefined, { params: { date: '2027-01-05' } });

  await pressButton('Today');

  expect(screen.getByRole('radio', { name: /^Thursday, 14 January/ })).toBeChecked();
});

test('a recent description is one tap', async () => {
  await renderDay(createTimesheetServer([buildTimeEntry({ workDate: '2027-01-05' })]));
  await pressButton('Add entry');

  await pressButton('Use “Loop checks”');

  expect(screen.getByLabelText('What did you do?')).toHaveDisplayValue('Loop checks');
});

test.each([
  [
    'is a holiday',
    { holidays: [{ date: '2027-01-16', name: 'Founders Day', workLocationId: null }] },
    '2027-01-16',
  ],
  ['is outside your work period', {}, '2027-01-16'],
  [
    'is a day of your leave',
    { leave: [{ status: 'approved', startDate: '2027-01-15', endDate: '2027-01-15' }] },
    '2027-01-15',
  ],
])('a date that %s asks before saving', async (reason, overrides, date) => {
  const server = createTimesheetServer().on('get', '/me/schedule', () => buildSchedule(overrides));
  await renderDay(server, { params: { date } });
  await typeEntry('4');

  await pressButton('Save');
  expect(await screen.findByText(new RegExp(reason))).toBeOnTheScreen();
  expect(listCreations(server)).toEqual([]);

  await pressButton('Save anyway');
  await waitFor(() => expect(listCreations(server)).toMatchObject([{ workDate: date }]));
});

test('an entry cannot move into an approved week', async () => {
  const reports = [buildTimeReport({ weekStart: '2027-01-04', status: 'approved' })];
  const { server } = await renderDay(createTimesheetServer([buildTimeEntry()], reports));
  await pressButton(/Loop checks/);

  await pickDateTime('Date', '2027-01-08');
  await pressButton('Save');

  expect(await screen.findByText(/already submitted or approved/)).toBeOnTheScreen();
  expect(server.getRequests('patch', '/time-entries/{id}')).toEqual([]);
});

test('an edit is uploaded with a mutationId', async () => {
  const { server } = await renderDay(createTimesheetServer([buildTimeEntry()]));
  await pressButton(/Loop checks/);

  await pressButton('15 minutes less');
  await pressButton('Save');

  await waitFor(() =>
    expect(server.getRequests('patch', '/time-entries/{id}')).toMatchObject([
      { body: { hours: 7.75, mutationId: expect.any(String) } },
    ]),
  );
});

test('saving an unchanged entry queues nothing', async () => {
  await renderDay(createTimesheetServer([buildTimeEntry()]));
  await pressButton(/Loop checks/);

  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('Edit entry')).toBeNull());
  expect(await readQueue(buildMe().id)).toEqual([]);
});

test('an entry is deleted after confirmation', async () => {
  await renderDay(createTimesheetServer([buildTimeEntry()]));
  await pressButton(/Loop checks/);

  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(await screen.findByText('No hours entered')).toBeOnTheScreen();
});

test('a submitted week is read-only', async () => {
  await renderDay(
    createTimesheetServer([buildTimeEntry()], [buildTimeReport({ status: 'submitted' })]),
  );

  expect(await screen.findByText('Loop checks')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Loop checks|Add entry|Copy/ })).toBeNull();
});

test('Copy yesterday names the entry that is no longer eligible and copies the rest', async () => {
  const workDate = '2027-01-13';
  const entries = [
    buildTimeEntry({ workDate, hours: 6 }),
    buildTimeEntry({ workDate, hours: 2, projectId: 'ended', projectName: 'Old pipeline' }),
  ];
  const { server } = await renderDay(createTimesheetServer(entries));

  await pressButton('Copy yesterday');
  expect(await screen.findByRole('checkbox', { name: /Old pipeline/ })).toBeDisabled();
  expect(screen.getByText('You are not assigned to this project on this day.')).toBeOnTheScreen();
  await pressButton('Copy 6 h');

  await waitFor(() =>
    expect(listCreations(server)).toMatchObject([{ workDate: '2027-01-14', hours: 6 }]),
  );
});

test('choosing a day shows its entries', async () => {
  await renderDay(createTimesheetServer([buildTimeEntry({ workDate: '2027-01-12' })]));

  await userEvent.press(await screen.findByRole('radio', { name: 'Tuesday, 12 January: 8 h' }));

  expect(await screen.findByText('Loop checks')).toBeOnTheScreen();
});

describe('a half-typed entry', () => {
  async function typeAndLeave() {
    await renderDay();
    await typeEntry('7:', 'Half a sent');
    screen.unmount();
  }

  test('survives a restart', async () => {
    await typeAndLeave();
    await renderDay();

    await pressButton('Continue');

    expect(await screen.findByLabelText('Hours')).toHaveDisplayValue('7:');
    expect(screen.getByLabelText('What did you do?')).toHaveDisplayValue('Half a sent');
  });

  test('that edits an entry resumes when that entry is opened', async () => {
    const server = createTimesheetServer([buildTimeEntry()]);
    await renderDay(server);
    await pressButton(/Loop checks/);
    await fillField('Hours', '6h');
    screen.unmount();
    await renderDay(server);
    await screen.findByText(/Unfinished entry/);

    await pressButton(/Loop checks/);

    expect(await screen.findByLabelText('Hours')).toHaveDisplayValue('6h');
  });

  test('is not shown to another account', async () => {
    await typeAndLeave();

    await renderDay(undefined, { me: buildMe('employee', { id: 'employee-ben' }) });

    expect(await screen.findByText('No hours entered')).toBeOnTheScreen();
    expect(screen.queryByText(/Unfinished entry/)).toBeNull();
  });

  test('is removed only after confirmation', async () => {
    await typeAndLeave();
    await renderDay();
    await pressButton('Continue');

    await pressButton('Cancel');
    await pressButton('Discard');

    await waitFor(async () =>
      expect(await AsyncStorage.getItem('entry-drafts:employee-ana')).toBe('[]'),
    );
  });
});

test('a week that begins offline takes entries as Pending sync', async () => {
  await renderDay(createTimesheetServer([buildTimeEntry()]));
  await screen.findByText('Loop checks');
  screen.unmount();
  jest.setSystemTime(new Date('2027-01-19T10:00:00Z'));
  const device = createDevice({ isOnline: false });
  await renderDay(disconnectServer(createTimesheetServer()), { device });

  await typeEntry('3');
  await pressButton('Save');

  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Tuesday, 19 January: 3 h' })).toBeChecked();
});

test('a failed load offers Retry', async () => {
  const server = createTimesheetServer().on('get', '/time-entries', () => problem(503, 'down'));
  await renderDay(server);
  await screen.findByText("Couldn't load this");
  server.on('get', '/time-entries', () => page([buildTimeEntry()]));

  await pressButton('Retry');

  expect(await screen.findByText('Loop checks')).toBeOnTheScreen();
});
