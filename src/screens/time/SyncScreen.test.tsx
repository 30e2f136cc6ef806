import { screen, userEvent } from '@testing-library/react-native';

import { createServer, fillField, pressButton, renderScreen } from '@dev/testing';
import {
  answerClockEvents,
  buildEntryValues,
  buildShiftEvents,
  storeQueue,
  toQueueItems,
} from '@dev/testing/clockFixtures';

import { ShiftEditorScreen } from './ShiftEditorScreen';
import { SyncScreen } from './SyncScreen';

const [clockIn, clockOut] = buildShiftEvents('2027-01-13T07:00:00Z', [
  'out',
  '2027-01-13T16:00:00Z',
]);
const refusedShift = [
  ...toQueueItems([clockIn], 'shift_already_open'),
  ...toQueueItems([clockOut], 'shift_not_found'),
];
const entry = buildEntryValues({ hours: 20 });
const refusedEntry = toQueueItems(
  [{ kind: 'entryCreate', id: '1', entry }],
  'daily_hours_exceeded',
);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T10:00:00Z') }));
afterEach(() => jest.useRealTimers());

async function renderSync(items) {
  await storeQueue(items);
  const server = answerClockEvents(createServer())
    .on('post', '/shift-corrections', ({ body }) => body)
    .on('post', '/time-entries', ({ body }) => body);
  await renderScreen(SyncScreen, { server, screens: { ShiftEditor: ShiftEditorScreen } });
  return server;
}

async function expectEverythingSynced() {
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
}

test('"Sync now" uploads what is pending', async () => {
  await renderSync(toQueueItems([clockIn]));
  expect(screen.getByText('Pending sync · 1')).toBeOnTheScreen();

  await pressButton('Sync now');

  await expectEverythingSynced();
});

test('a refused shift is one item, with the reason of its clock-in', async () => {
  await renderSync(refusedShift);

  expect(screen.getByText('Needs attention · 1')).toBeOnTheScreen();
  expect(screen.getByText(/^You were already clocked in/)).toBeOnTheScreen();
  expect(screen.getByText('17:00')).toBeOnTheScreen();
});

test('fixing a refused shift adds it with its recorded times', async () => {
  const server = await renderSync(refusedShift);

  await pressButton('Fix');
  await fillField('Reason', 'Second phone');
  await pressButton('Save');

  await expectEverythingSynced();
  const [{ body }] = server.getRequests('post', '/shift-corrections');
  expect(body).toMatchObject({ startedAt: clockIn.at, endedAt: clockOut.at });
  expect(body.shiftId).toBeUndefined();
});

test('fixing a refused entry sends it under the same id', async () => {
  const server = await renderSync(refusedEntry);

  await pressButton('Fix');
  await fillField('Hours', '6');
  await pressButton('Save');

  await expectEverythingSynced();
  expect(server.getRequests('post', '/time-entries')).toMatchObject([
    { body: { id: entry.id, hours: 6 } },
  ]);
});

test('a refused shift can be sent again', async () => {
  await renderSync(refusedShift);

  await pressButton('Send again');

  await expectEverythingSynced();
});

test('discarding requires confirmation', async () => {
  await renderSync(refusedEntry);

  await pressButton('Discard');
  await screen.findByText('Discard this item?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  await expectEverythingSynced();
});
