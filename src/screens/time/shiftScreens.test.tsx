import { screen } from '@testing-library/react-native';

import {
  createServer,
  fillField,
  page,
  pickDateTime,
  pressButton,
  PREVIOUS_SCREEN_TEXT,
  renderScreen,
} from '@dev/testing';
import { buildShift } from '@dev/testing/clockFixtures';

import { ShiftEditorScreen } from './ShiftEditorScreen';
import { ShiftsScreen } from './ShiftsScreen';

const wednesday = buildShift('2027-01-13T07:00:20Z', ['out', '2027-01-13T17:00:00Z']);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T10:00:00Z') }));
afterEach(() => jest.useRealTimers());

function createShiftServer(shifts) {
  return createServer().on('get', '/shifts', () => page(shifts));
}

async function renderEditor(shifts, params) {
  const { server } = await renderScreen(ShiftEditorScreen, {
    server: createShiftServer(shifts),
    params,
  });
  await screen.findByLabelText('Reason');
  return () => server.getRequests('post', '/shift-corrections').map(({ body }) => body);
}

test('a pending correction is shown beside what was recorded', async () => {
  await renderScreen(ShiftsScreen, {
    server: createShiftServer([wednesday]),
    screens: { ShiftEditor: ShiftEditorScreen },
  });

  await pressButton(/^Correct the shift of Wednesday 13/);
  await pickDateTime('End', '16:30');
  await fillField('Reason', 'Left earlier');
  await pressButton('Save');

  expect(await screen.findByText('08:00 – 16:30')).toBeOnTheScreen();
  expect(screen.getByText('18:00')).toBeOnTheScreen();
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
});

test('a submitted week offers neither correction nor addition', async () => {
  const server = createShiftServer([wednesday]).on('get', '/time-reports', () =>
    page([{ id: 'report-1', weekStart: '2027-01-11', status: 'submitted' }]),
  );
  await renderScreen(ShiftsScreen, { server });

  expect(await screen.findByText(/^This week has been submitted/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Correct|Add)/ })).toBeNull();
});

test('a week older than the recent shifts is fetched by its range', async () => {
  const older = buildShift('2027-01-05T07:00:00Z', ['out', '2027-01-05T11:00:00Z']);
  const server = createServer().on('get', '/shifts', ({ query }) =>
    query.from === '2027-01-04' ? page([older]) : page([wednesday], 'next'),
  );
  await renderScreen(ShiftsScreen, { server, params: { date: '2027-01-05' } });

  expect(await screen.findByText('Tuesday 5')).toBeOnTheScreen();
});

test('a missing shift starts from the schedule and needs a reason', async () => {
  const listCorrections = await renderEditor([], { date: '2027-01-12' });

  await pressButton('Save');
  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  await fillField('Reason', 'Phone was in the locker');
  await pressButton('Save');

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  expect(listCorrections()).toEqual([
    {
      id: expect.any(String),
      projectId: 'project-1',
      startedAt: '2027-01-12T07:00:00.000Z',
      endedAt: '2027-01-12T16:00:00.000Z',
      breakMinutes: 60,
      reason: 'Phone was in the locker',
    },
  ]);
});

test('a forgotten shift needs only its end time, and keeps its exact start', async () => {
  const shift = buildShift('2027-01-13T07:00:20Z');
  const listCorrections = await renderEditor([shift], { date: '2027-01-13', shiftId: shift.id });

  await pickDateTime('End', '17:00');
  await pressButton('Save');

  expect(listCorrections()).toMatchObject([
    { shiftId: shift.id, startedAt: shift.startedAt, endedAt: '2027-01-13T16:00:00.000Z' },
  ]);
});

test.each([
  ['2027-01-13', '60', 'These times overlap another of your shifts.'],
  ['2027-01-14', '60', /^This time is in the future/],
  ['2027-01-12', '600', 'The breaks are longer than the shift.'],
  ['2024-02-01', '60', 'You are not assigned to this project on this day.'],
])('a shift on %s with %s minutes of breaks is not saved', async (date, minutes, message) => {
  const listCorrections = await renderEditor([wednesday], { date: '2027-01-12' });

  await pickDateTime('Date', date);
  await fillField('Breaks', minutes);
  await fillField('Reason', 'Missing shift');
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(listCorrections()).toEqual([]);
});
