import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: undefined }, true],
  [{ isConnected: false }, false],
])('the state %j is online: %s', async (state, expectedIsOnline) => {
  getNetworkStateAsync.mockResolvedValue(state);
  expect(await network.isOnline()).toBe(expectedIsOnline);
});

test('a subscriber receives a lost link', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
  expect(listener.mock.calls).toEqual([[false]]);
});

test('unsubscribing removes the native listener', () => {
  network.subscribe(jest.fn())();
  expect(addNetworkStateListener.mock.results[0].value.remove).toHaveBeenCalled();
});
