import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { queryClient } from '@/lib/query/queryClient';
import { readQueue } from '@/lib/sync/storage';
import { buildMe, createDevice, createServer, pressButton } from '@dev/testing';
import {
  answerClockEvents,
  buildShiftEvents,
  listSentEvents,
  storeQueue,
  toQueueItems,
} from '@dev/testing/clockFixtures';
import { renderApp } from '@dev/testing/renderApp';

jest.mock('@/screens/time/WeeksScreen', () => ({
  WeeksScreen() {
    throw new Error('Render failed');
  },
}));

const pendingItems = toQueueItems(buildShiftEvents(new Date(Date.now() - 60_000).toISOString()));

function emitEvent(nativeModule, eventName, event) {
  const listeners = nativeModule.addEventListener.mock.calls.filter(([name]) => name === eventName);
  return act(async () => listeners.forEach(([, listener]) => listener(event)));
}

describe('after a render error', () => {
  async function renderFailingScreen() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await storeQueue(pendingItems);
    await renderApp({ path: 'weeks', device: createDevice({ isOnline: false }) });
    await pressButton('Reload the app');
  }

  test('reloading does not follow the launch link to the failed screen', async () => {
    await renderFailingScreen();
    expect(await screen.findByRole('tab', { name: 'Clock', selected: true })).toBeOnTheScreen();
  });

  test('the queue is unchanged', async () => {
    await renderFailingScreen();
    expect(await readQueue(buildMe().id)).toMatchObject(pendingItems);
  });
});

test('a link opens its screen while the app is running', async () => {
  await renderApp();
  await emitEvent(Linking, 'url', { url: 'sitehour://notifications' });
  expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
});

test('a link to a signed-in screen leads to sign-in while signed out', async () => {
  await renderApp({ me: null, path: 'notifications' });
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('stale data is refetched', () => {
  async function renderWithStaleData() {
    const { server } = await renderApp();
    await screen.findByRole('tab', { name: 'Clock' });
    await act(() => queryClient.invalidateQueries({ refetchType: 'none' }));
    const countRequests = () => server.getRequests('get', '/me').length;
    return { countRequests, initialCount: countRequests() };
  }

  test('on foreground', async () => {
    const { countRequests, initialCount } = await renderWithStaleData();
    await emitEvent(AppState, 'change', 'background');
    await emitEvent(AppState, 'change', 'active');
    expect(countRequests()).toBe(initialCount + 1);
  });

  test('on navigation', async () => {
    const { countRequests, initialCount } = await renderWithStaleData();
    await pressButton(/^Notifications/);
    expect(countRequests()).toBe(initialCount + 1);
  });
});

test('the queue is uploaded on foreground, when no network event was delivered', async () => {
  await storeQueue(pendingItems);
  const server = answerClockEvents(createServer());
  const { device } = await renderApp({ server, device: createDevice({ isOnline: false }) });
  await emitEvent(AppState, 'change', 'background');
  device.isOnline = true;
  await emitEvent(AppState, 'change', 'active');
  await waitFor(() => expect(listSentEvents(server)).toHaveLength(1));
});
