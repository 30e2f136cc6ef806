import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { location } from './location';
import { notifications } from './notifications';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'com.example.ios' } },
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('the permission response %j is %s', async (response, expectedState) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await location.getPermission()).toBe(expectedState);
});

test('a position carries the mock flag', async () => {
  const coords = { latitude: 52.5, longitude: 13.4 };
  Location.getCurrentPositionAsync.mockResolvedValue({ coords, mocked: true });
  expect(await location.getPosition()).toEqual({ ...coords, mocked: true });
});

test('the device token names the app that APNs must deliver to', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2' });
  expect(await notifications.getDeviceToken()).toEqual({
    platform: 'ios',
    token: 'a1b2',
    appId: 'com.example.ios',
  });
});

test('a reset clears notifications even when the token cannot be given up', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('Offline'));
  await notifications.reset();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test('a build without push credentials has no device token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No Firebase app'));
  expect(await notifications.getDeviceToken()).toBeNull();
});

test.each([
  ['local', { content: { data: { id: '7' } }, trigger: null }],
  ['APNs', { content: { data: null }, trigger: { payload: { id: '7' } } }],
  ['FCM', { content: {}, trigger: { remoteMessage: { data: { id: '7' } } } }],
])('the %s notification that started the app is reported and cleared', (_source, request) => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[{ id: '7' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
