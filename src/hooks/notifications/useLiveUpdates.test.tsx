import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { createDeferred, createServer, renderScreen } from '@dev/testing';

import { useLiveUpdates } from './useLiveUpdates';

const COUNT_ROUTE = '/notifications/unread-count';
const CHANGE = { type: 'changed', topics: ['notifications'] };

function LiveBell() {
  useLiveUpdates();
  return <NotificationBell />;
}

function receiveMessage(device, message) {
  return act(async () => device.sockets.at(-1).onMessage(JSON.stringify(message)));
}

afterEach(() => act(() => focusManager.setFocused(true)));

test.each([
  ['a change', CHANGE],
  ['a gap', { type: 'ready' }],
])('%s refetches what is on screen', async (_cause, message) => {
  const { device, server } = await renderScreen(LiveBell);
  server.on('get', COUNT_ROUTE, () => ({ unreadCount: 2 }));
  await receiveMessage(device, message);
  expect(await screen.findByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
});

test('a change of another resource fetches nothing', async () => {
  const { device, server } = await renderScreen(LiveBell);
  await receiveMessage(device, { type: 'changed', topics: ['tasks'] });
  expect(server.getRequests('get', COUNT_ROUTE)).toHaveLength(1);
});

test('a change during the first load is not lost', async () => {
  const staleAnswer = createDeferred();
  const server = createServer().on('get', COUNT_ROUTE, () => staleAnswer.promise);
  const { device } = await renderScreen(LiveBell, { server });
  server.on('get', COUNT_ROUTE, () => ({ unreadCount: 2 }));

  await receiveMessage(device, CHANGE);
  await act(async () => staleAnswer.resolve({ unreadCount: 1 }));

  expect(await screen.findByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
});

test('many changes during a slow refetch cause one more', async () => {
  const { device, server } = await renderScreen(LiveBell);
  const slowAnswer = createDeferred();
  server.on('get', COUNT_ROUTE, () => slowAnswer.promise);

  for (let count = 0; count < 5; count += 1) await receiveMessage(device, CHANGE);
  await act(async () => slowAnswer.resolve({ unreadCount: 1 }));

  await screen.findByLabelText('Notifications, 1 unread');
  expect(server.getRequests('get', COUNT_ROUTE)).toHaveLength(3);
});

test('the socket is closed in the background and opened again in the foreground', async () => {
  const { device } = await renderScreen(LiveBell);
  await act(async () => focusManager.setFocused(false));
  expect(device.sockets).toMatchObject([{ isClosed: true }]);
  await act(async () => focusManager.setFocused(true));
  expect(device.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});
