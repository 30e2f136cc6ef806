import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { watchConnectivity } from './connectivity';

let unsubscribe;

function watchNetwork(isOnline) {
  const network = { isOnline: jest.fn(isOnline), subscribe: () => () => undefined };
  unsubscribe = watchConnectivity(network);
  return network;
}

async function setAppState(state) {
  AppState.addEventListener.mock.lastCall[1](state);
  await Promise.resolve();
}

afterEach(() => unsubscribe());

test.each([
  ['background', false],
  ['active', true],
])('the app state %s is focused: %s', async (state, expectedIsFocused) => {
  watchNetwork(async () => true);
  await setAppState(state);
  expect(focusManager.isFocused()).toBe(expectedIsFocused);
});

test('a link that returned in the background is noticed on foreground', async () => {
  const network = watchNetwork(async () => false);
  await setAppState('background');
  network.isOnline.mockImplementation(async () => true);
  await setAppState('active');
  expect(onlineManager.isOnline()).toBe(true);
});

test('an unreadable network state counts as online', async () => {
  onlineManager.setOnline(false);
  watchNetwork(() => Promise.reject(new Error('Unavailable')));
  await setAppState('active');
  expect(onlineManager.isOnline()).toBe(true);
});
