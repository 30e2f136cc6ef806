import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'com.example.ios' } },
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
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

const reminder = { id: 'clock-out', title: 'Still working?', body: 'Clock out', at: new Date(0) };

describe("Android's denied permission", () => {
  beforeEach(() => {
    const response = { granted: false, status: 'denied', canAskAgain: true };
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    Notifications.requestPermissionsAsync.mockResolvedValue(response);
  });

  test('is undetermined before the first prompt', async () => {
    expect(await notifications.getPermission()).toBe('undetermined');
  });

  test('is denied after it', async () => {
    await notifications.requestPermission();
    expect(await notifications.getPermission()).toBe('denied');
  });
});

test('a notification is scheduled for its instant, under its id', async () => {
  await notifications.schedule(reminder);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'clock-out',
    content: { title: 'Still working?', body: 'Clock out', data: {} },
    trigger: { type: 'date', date: reminder.at, channelId: 'default' },
  });
});

test('scheduling creates the channel on Android only', async () => {
  await notifications.schedule(reminder);
  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['default'] : []);
});

test('a notification is cancelled by its id', async () => {
  await notifications.cancel('clock-out');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('clock-out');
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
