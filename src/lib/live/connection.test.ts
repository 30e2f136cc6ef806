import { useSessionStore } from '@/store/session';
import { startTestSession } from '@dev/testing';

import { connectLiveUpdates } from './connection';

async function connect() {
  const { device, server, services } = await startTestSession();
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const listeners = { onReady: jest.fn(), onChanged: jest.fn() };
  const disconnect = connectLiveUpdates(services.openSocket, listeners);
  const getSocket = () => device.sockets.at(-1);
  const receive = (message) => getSocket().onMessage(JSON.stringify(message));
  return { sockets: device.sockets, server, listeners, disconnect, getSocket, receive };
}

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  Math.random.mockRestore();
});

test('the token is sent in the first message and not in the URL', async () => {
  const { getSocket } = await connect();
  getSocket().onOpen();
  expect(getSocket().url).toBe('ws://127.0.0.1/live');
  expect(getSocket().sent).toEqual(['{"type":"authenticate","accessToken":"access-1"}']);
});

test('changed topics reach the listener', async () => {
  const { receive, listeners } = await connect();
  receive({ type: 'changed', topics: ['tasks'] });
  expect(listeners.onChanged).toHaveBeenCalledWith(['tasks']);
});

test('the delay before reconnecting doubles up to a minute', async () => {
  const { sockets, getSocket } = await connect();
  for (const seconds of [1, 2, 4, 8, 16, 32, 60, 60]) {
    const socketCount = sockets.length;
    getSocket().onClose(1006);
    jest.advanceTimersByTime(seconds * 1000 - 1);
    expect(sockets).toHaveLength(socketCount);
    jest.advanceTimersByTime(1);
    expect(sockets).toHaveLength(socketCount + 1);
  }
});

test('a successful connection resets the delay', async () => {
  const { sockets, getSocket, receive } = await connect();
  getSocket().onClose(1006);
  jest.advanceTimersByTime(1000);
  receive({ type: 'ready' });
  getSocket().onClose(1006);
  jest.advanceTimersByTime(1000);
  expect(sockets).toHaveLength(3);
});

test('a socket that answers its ping stays open', async () => {
  const { sockets, receive } = await connect();
  receive({ type: 'ready' });
  jest.advanceTimersByTime(25_000);
  receive({ type: 'pong' });
  jest.advanceTimersByTime(20_000);
  expect(sockets).toMatchObject([{ sent: ['{"type":"ping"}'], isClosed: false }]);
});

test('a socket that does not answer its ping is replaced', async () => {
  const { sockets, receive } = await connect();
  receive({ type: 'ready' });
  jest.advanceTimersByTime(41_000);
  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('an expired token is refreshed for the next connection', async () => {
  const { getSocket } = await connect();
  getSocket().onClose(4401);
  await jest.advanceTimersByTimeAsync(1000);
  getSocket().onOpen();
  expect(getSocket().sent[0]).toContain('access-2');
});

test('a session that the server ended signs the user out', async () => {
  const { server, sockets, getSocket } = await connect();
  server.endSessions();
  getSocket().onClose(4401);
  await jest.advanceTimersByTimeAsync(5000);
  expect(useSessionStore.getState().status).toBe('signedOut');
  expect(sockets).toHaveLength(1);
});

test('nothing reconnects after disconnecting', async () => {
  const { sockets, getSocket, disconnect } = await connect();
  disconnect();
  getSocket().onClose(1000);
  jest.advanceTimersByTime(120_000);
  expect(sockets).toMatchObject([{ isClosed: true }]);
});
