import { focusManager, onlineManager } from '@tanstack/react-query';

import { useQueueStore } from '@/store/queue';
import {
  buildMe,
  captivePortalPage,
  createDeferred,
  createServer,
  problem,
  startTestSession,
  throwTimeout,
} from '@dev/testing';
import {
  answerClockEvents,
  buildEntryValues,
  buildShiftEvents,
  listSentEvents,
  storeQueue,
  toQueueItems,
} from '@dev/testing/clockFixtures';

import {
  enqueueClockEvents,
  enqueueEntryCreates,
  enqueueEntryDelete,
  enqueueEntryUpdate,
} from './actions';
import { startAutomaticUpload } from './automaticUpload';
import { uploadQueue, uploadWeek } from './upload';

const accountId = buildMe().id;
const entry = buildEntryValues();
const create = { kind: 'entryCreate', id: 'create', entry };
const update = { kind: 'entryUpdate', id: 'edit', previous: entry, entry: { ...entry, hours: 20 } };

async function startWithQueue(items, server = createServer()) {
  await storeQueue(items);
  await startTestSession({ server });
  return server;
}

async function uploadAndGetStatuses() {
  await uploadQueue(accountId);
  return useQueueStore.getState().items.map(({ delivery }) => delivery.code ?? delivery.status);
}

test.each([
  ['a timeout', throwTimeout],
  ['a 5xx', () => problem(503, 'database_unavailable')],
  ['a 429', () => problem(429, 'too_many_attempts')],
  ["a captive portal's page", captivePortalPage],
  ['an answer without a result for the event', () => ({ results: [] })],
])('%s is a reason to retry', async (_name, answer) => {
  const server = createServer().on('post', '/clock-events', answer);
  await startWithQueue(toQueueItems(buildShiftEvents('2027-01-14T07:00:00Z')), server);

  expect(await uploadAndGetStatuses()).toEqual(['pending']);
  answerClockEvents(server);
  expect(await uploadAndGetStatuses()).toEqual(['uploaded']);
});

test('a refused item does not block a later one', async () => {
  const server = createServer().on('post', '/time-entries', ({ body }) =>
    body.id === entry.id ? problem(409, 'report_locked') : body,
  );
  const later = { ...create, id: 'later', entry: buildEntryValues() };
  await startWithQueue(toQueueItems([create, later]), server);

  expect(await uploadAndGetStatuses()).toEqual(['report_locked', 'uploaded']);
});

test('a failing entry does not block a clock event', async () => {
  const server = answerClockEvents(createServer()).on('post', '/time-entries', throwTimeout);
  await startWithQueue(toQueueItems([create, ...buildShiftEvents('2027-01-14T07:00:00Z')]), server);

  expect(await uploadAndGetStatuses()).toEqual(['pending', 'uploaded']);
});

test('a batch holds at most 500 events and whole shifts only', async () => {
  const at = '2027-01-14T07:00:00Z';
  const buildLongShift = () => buildShiftEvents(at, ...Array(299).fill(['out', at]));
  const items = toQueueItems([...buildLongShift(), ...buildLongShift()]);
  const server = await startWithQueue(items, answerClockEvents(createServer()));

  await uploadQueue(accountId);

  const requests = server.getRequests('post', '/clock-events');
  expect(requests.map(({ body }) => body.events.length)).toEqual([300, 300]);
});

test('an event is stored at once, and uploaded only with the outcome of its position', async () => {
  const server = await startWithQueue([], answerClockEvents(createServer()));
  const position = createDeferred();

  const events = buildShiftEvents('2027-01-14T07:00:00Z');
  await enqueueClockEvents(accountId, events, () => position.promise);
  await new Promise(setImmediate);
  expect(listSentEvents(server)).toEqual([]);
  position.resolve({ latitude: 1, longitude: 2, mocked: true });
  await uploadQueue(accountId);

  expect(listSentEvents(server)).toMatchObject([{ latitude: 1, longitude: 2, mockLocation: true }]);
});

test('an edit sends its changed fields under the same mutationId each time', async () => {
  const server = await startWithQueue(toQueueItems([update]));

  await uploadQueue(accountId);
  await uploadQueue(accountId);

  const bodies = server.getRequests('patch', '/time-entries/{id}').map(({ body }) => body);
  expect(bodies).toEqual(Array(2).fill({ hours: 20, mutationId: 'edit' }));
});

describe('a refused edit', () => {
  async function startWithRefusal(code = 'daily_hours_exceeded') {
    const server = createServer()
      .on('post', '/time-entries', ({ body }) => body)
      .on('patch', '/time-entries/{id}', () => entry)
      .on('delete', '/time-entries/{id}', () => undefined);
    return startWithQueue(toQueueItems([update], code), server);
  }

  test('is replaced by an edit of the same field', async () => {
    await startWithRefusal();

    await enqueueEntryUpdate(accountId, entry, { ...entry, hours: 10 });

    expect(await uploadAndGetStatuses()).toEqual(['uploaded']);
  });

  test('stays after an edit of another field', async () => {
    await startWithRefusal();

    await enqueueEntryUpdate(accountId, entry, { ...entry, billable: false });

    expect(await uploadAndGetStatuses()).toEqual(['daily_hours_exceeded', 'uploaded']);
  });

  test('is removed with its entry', async () => {
    await startWithRefusal();

    await enqueueEntryDelete(accountId, entry);

    expect(await uploadAndGetStatuses()).toEqual(['uploaded']);
  });

  test('of an entry that was deleted elsewhere is repaired as a new entry', async () => {
    const server = await startWithRefusal('not_found');

    await enqueueEntryUpdate(accountId, entry, update.entry);

    expect(await uploadAndGetStatuses()).toEqual(['uploaded']);
    const [{ body }] = server.getRequests('post', '/time-entries');
    expect(body.hours).toBe(20);
    expect(body.id).not.toBe(entry.id);
  });
});

test.each([
  ['uploaded', '2027-01-11', () => entry],
  ['refused', '2027-01-11', () => problem(422, 'not_assigned')],
  ['pending', '2027-01-11', throwTimeout],
  ['uploaded', '2027-01-04', () => problem(422, 'not_assigned')],
])('uploading a week gives %s for the week of %s', async (expected, weekStart, answer) => {
  await startWithQueue([], createServer().on('post', '/time-entries', answer));
  await enqueueEntryCreates(accountId, [entry]);

  expect(await uploadWeek(accountId, weekStart)).toBe(expected);
});

describe('the automatic upload', () => {
  let server;
  let stopUpload;
  const countAttempts = () => server.getRequests('post', '/time-entries').length;

  beforeEach(async () => {
    jest.useFakeTimers();
    server = createServer().on('post', '/time-entries', throwTimeout);
    await startWithQueue(toQueueItems([create]), server);
    stopUpload = startAutomaticUpload(accountId);
    await jest.advanceTimersByTimeAsync(0);
  });

  afterEach(() => {
    stopUpload();
    jest.useRealTimers();
  });

  test('retries with doubling delays', async () => {
    await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000 + 16_000);

    expect(countAttempts()).toBe(5);
  });

  test.each([
    ['reconnect', (value) => onlineManager.setOnline(value)],
    ['foreground', (value) => focusManager.setFocused(value)],
  ])('retries at once on %s', async (_name, setState) => {
    setState(false);
    setState(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(countAttempts()).toBe(2);
  });
});
