import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { listWeekDates } from '@/utils/calendarDate';
import { buildMe, createServer, page, pressButton, renderScreen } from '@dev/testing';

import { ScheduleBoardScreen } from './ScheduleBoardScreen';

const WEEK_START = '2027-01-11';

const assignment = {
  id: 'assignment-1',
  projectCode: 'NE-204',
  projectName: 'Compressor retrofit',
  startDate: '2027-01-12',
  lastShiftDate: null,
  startTime: '22:00',
  endTime: '06:00',
};

/** `days` replaces fields of the week's days by index; the others are unassigned working days. */
function buildRow(days = {}, overrides = {}) {
  return {
    employeeId: 'employee-jonas',
    fullName: 'Jonas Okafor',
    workingNow: false,
    assignments: [assignment],
    days: listWeekDates(WEEK_START).map((date, index) => ({
      date,
      status: 'working',
      holidayName: null,
      shifts: [],
      ...days[index],
    })),
    ...overrides,
  };
}

function buildShiftDay(overlapping = false) {
  return { shifts: [{ assignmentId: assignment.id, overlapping }] };
}

async function renderBoard(items) {
  const counts = { everyone: items.length, workingNow: 18, unassigned: 2 };
  const server = createServer()
    .on('get', '/schedule-board', () => ({
      weekStart: WEEK_START,
      counts,
      items,
      nextCursor: null,
    }))
    .on('get', '/client-companies', () => page([]))
    .on('get', '/projects', () =>
      page([{ id: 'project-1', code: 'NE-204', name: 'Compressor retrofit' }]),
    );
  const rendered = await renderScreen(ScheduleBoardScreen, { server, me: buildMe('manager') });
  return {
    ...rendered,
    getLastQuery: () => server.getRequests('get', '/schedule-board').at(-1).query,
  };
}

test('cells show the project and shift, holidays and leave', async () => {
  await renderBoard([
    buildRow({
      1: buildShiftDay(),
      2: { status: 'holiday', holidayName: 'Founders Day' },
      3: { status: 'leave' },
    }),
  ]);

  expect(await screen.findByText('Jonas O.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Tuesday, 12 January/ })).toHaveTextContent(
    'NE-20422–06',
  );
  expect(
    screen.getByRole('button', { name: /13 January: Holiday, Founders Day/ }),
  ).toHaveTextContent('Holiday');
  expect(screen.getByRole('button', { name: /14 January/ })).toHaveTextContent('Leave');
});

test('an overlap is in the accessible name of its shift', async () => {
  await renderBoard([buildRow({ 1: buildShiftDay(true) })]);

  expect(await screen.findByRole('button', { name: /overlaps another shift/ })).toBeOnTheScreen();
});

test('a shift opens its assignment', async () => {
  const { navigations } = await renderBoard([buildRow({ 1: buildShiftDay() })]);

  await pressButton(/12 January: NE-204/);

  expect(navigations).toEqual([
    { name: 'AssignmentEditor', params: { assignmentId: 'assignment-1' } },
  ]);
});

test('an unassigned day opens a new assignment for that employee and date', async () => {
  const { navigations } = await renderBoard([buildRow()]);

  await pressButton(/11 January: No assignment/);

  expect(navigations).toEqual([
    { name: 'AssignmentEditor', params: { employeeId: 'employee-jonas', date: '2027-01-11' } },
  ]);
});

test('a leave day offers the assignment that covers it', async () => {
  const { navigations } = await renderBoard([buildRow({ 3: { status: 'leave' } })]);

  await pressButton(/14 January: Leave/);
  await pressButton(/^Compressor retrofit/);

  await waitFor(() =>
    expect(navigations).toEqual([
      { name: 'AssignmentEditor', params: { assignmentId: 'assignment-1' } },
    ]),
  );
});

test('"Working now" filters on the server', async () => {
  const { getLastQuery } = await renderBoard([buildRow()]);

  await userEvent.press(await screen.findByRole('radio', { name: 'Working now · 18' }));

  await waitFor(() => expect(getLastQuery().workingNow).toBe(true));
});

test('a chosen project filters on the server', async () => {
  const { getLastQuery } = await renderBoard([buildRow()]);

  await pressButton('Search and filter');
  await pressButton('Project');
  await userEvent.press(await screen.findByRole('radio', { name: /Compressor retrofit/ }));

  await waitFor(() => expect(getLastQuery().projectId).toBe('project-1'));
});

test('a filter without matches can be cleared', async () => {
  await renderBoard([]);
  await userEvent.press(await screen.findByRole('radio', { name: 'Unassigned · 2' }));

  await pressButton('Clear filters');

  expect(screen.getByRole('radio', { name: 'Everyone' })).toBeChecked();
});

test('only the visible rows of 2,000 are mounted', async () => {
  const row = buildRow();
  await renderBoard(
    Array.from({ length: 2000 }, (_, index) => ({ ...row, employeeId: `employee-${index}` })),
  );

  expect((await screen.findAllByText('Jonas O.')).length).toBeLessThan(40);
});
