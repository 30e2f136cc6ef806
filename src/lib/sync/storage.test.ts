import AsyncStorage from '@react-native-async-storage/async-storage';

import { signOut, startSession } from '@/lib/session';
import { useQueueStore, waitForQueue } from '@/store/queue';
import { buildMe, createDevice, createServer, startTestSession } from '@dev/testing';
import { answerClockEvents, buildEntryValues } from '@dev/testing/clockFixtures';

import { enqueueEntryCreates } from './actions';
import releasedQueue from './testdata/queue-version-1.json';
import { uploadQueue } from './upload';

const me = buildMe();
const STORAGE_KEY = `sync-queue:${me.id}`;

async function getItems() {
  await waitForQueue();
  return useQueueStore.getState().items;
}

async function queueEntryOffline() {
  const environment = await startTestSession({ device: createDevice({ isOnline: false }) });
  await enqueueEntryCreates(me.id, [buildEntryValues()]);
  await uploadQueue(me.id);
  environment.device.setOnline(true);
  return environment;
}

async function signIn(server, account) {
  server.me = account;
  await startSession(server.issueTokens());
}

test('a queue stored in version 1 opens whole and uploads', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(releasedQueue));
  const server = answerClockEvents(createServer())
    .on('post', '/shift-corrections', () => ({}))
    .on('post', '/time-entries', () => ({}))
    .on('patch', '/time-entries/{id}', () => ({}));
  await startTestSession({ server });

  await uploadQueue(me.id);

  const items = await getItems();
  expect(items.map(({ id, delivery }) => [id, delivery.status])).toEqual([
    ['event-1', 'uploaded'],
    ['correction-1', 'uploaded'],
    ['change-1', 'uploaded'],
    ['change-2', 'uploaded'],
    ['change-3', 'refused'],
  ]);
});

test.each(['{"version":2,"items":[]}', '{"version":1,"ite'])(
  'the unreadable queue %s is never overwritten',
  async (json) => {
    await AsyncStorage.setItem(STORAGE_KEY, json);
    await startTestSession();

    await expect(enqueueEntryCreates(me.id, [buildEntryValues()])).rejects.toThrow();

    expect(useQueueStore.getState().status).toBe('unreadable');
    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe(json);
  },
);

test('a change whose storage write fails is neither shown nor sent', async () => {
  const { server } = await startTestSession();
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(enqueueEntryCreates(me.id, [buildEntryValues()])).rejects.toThrow('disk full');

  expect(await getItems()).toEqual([]);
  expect(server.getRequests('post', '/time-entries')).toEqual([]);
});

test('the queue survives a sign-out', async () => {
  const { server } = await queueEntryOffline();

  await signOut();
  await signIn(server, me);

  expect(await getItems()).toMatchObject([{ delivery: { status: 'pending' } }]);
});

test('the queue survives an expired session', async () => {
  const { server } = await queueEntryOffline();
  server.endSessions();

  await uploadQueue(me.id);
  expect(useQueueStore.getState().accountId).toBeNull();
  await signIn(server, me);

  expect(await getItems()).toMatchObject([{ delivery: { status: 'pending' } }]);
});

test('another account neither sees nor sends the queue', async () => {
  const { server } = await queueEntryOffline();
  const colleague = buildMe('employee', { id: 'employee-ben' });

  await signIn(server, colleague);
  await Promise.all([uploadQueue(colleague.id), uploadQueue(me.id)]);

  expect(await getItems()).toEqual([]);
  expect(server.getRequests('post', '/time-entries')).toEqual([]);
});

test('a sign-out removes the uploaded items from storage', async () => {
  const { server } = await queueEntryOffline();
  server.on('post', '/time-entries', () => ({}));
  await uploadQueue(me.id);

  await signOut();
  await waitForQueue();

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});
