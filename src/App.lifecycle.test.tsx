import { act, screen, waitFor } from '@testing-library/react-native';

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
import { openLink, setAppState } from '@dev/testing/nativeEvents';
import { renderApp } from '@dev/testing/renderApp';

jest.mock('@/screens/time/WeeksScreen', () => ({
  WeeksScreen() {
    throw new Error('Render failed');
  },
}));

const pendingItems = toQueueItems(buildShiftEvents(new Date(Date.now() - 60_000).toISOString()));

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

describe('after a second render error, reloading', () => {
  async function reloadTwice(device) {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await renderApp({ path: 'weeks', device });
    queryClient.setQueryData(['projects', 'cached'], 'project');
    await pressButton('Reload the app');
    await openLink('weeks');
    await pressButton('Reload the app');
  }

  test('discards the cached data, which may be the cause', async () => {
    await reloadTwice(createDevice());
    expect(queryClient.getQueryData(['projects', 'cached'])).toBeUndefined();
  });

  test('keeps the cached data offline, where clocking needs it', async () => {
    await reloadTwice(createDevice({ isOnline: false }));
    expect(queryClient.getQueryData(['projects', 'cached'])).toBe('project');
  });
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
    await setAppState('background');
    await setAppState('active');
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
  await setAppState('background');
  device.isOnline = true;
  await setAppState('active');
  await waitFor(() => expect(listSentEvents(server)).toHaveLength(1));
});

test("the app follows a change of the phone's language on foreground", async () => {
  await renderApp({ me: null });
  await setAppState('background');
  const getLocales = jest.spyOn(jest.requireMock('expo-localization'), 'getLocales');
  getLocales.mockReturnValue([{ languageCode: 'es' }]);
  await setAppState('active');
  getLocales.mockRestore();
  expect(screen.getByLabelText('Contraseña')).toBeOnTheScreen();
});

describe('the selected date, on foreground after midnight,', () => {
  let getCurrentTime;
  afterEach(() => getCurrentTime.mockRestore());

  async function resumeOnTuesday(selectedDate) {
    getCurrentTime = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T12:00:00Z'));
    await renderApp({ path: `time?tab=day&date=${selectedDate}` });
    await setAppState('background');
    getCurrentTime.mockReturnValue(Date.parse('2027-01-12T12:00:00Z'));
    await setAppState('active');
  }

  test('moves on when it was today', async () => {
    await resumeOnTuesday('2027-01-11');
    expect(await screen.findByLabelText(/^Tuesday, 12 January/)).toBeChecked();
  });

  test('stays when it was another day', async () => {
    await resumeOnTuesday('2027-01-08');
    expect(await screen.findByLabelText(/^Friday, 8 January/)).toBeChecked();
  });
});
