import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/lib/i18n';
import type { DeviceToken, NotificationData, NotificationService } from '@/types/services';

import { toPermissionState } from './permissions';

/** Also the `defaultChannel` of app.config.ts, which pushes use. */
const ANDROID_CHANNEL_ID = 'default';
const PROMPTED_KEY = 'notification-permission-prompted';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows neither the permission prompt nor a notification before a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notificationChannel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** A push that Expo's service did not send has its custom keys on the trigger. */
function getData({ content, trigger }: Notifications.NotificationRequest): NotificationData {
  const push = trigger as Partial<Notifications.PushNotificationTrigger> | null;
  return { ...push?.payload, ...push?.remoteMessage?.data, ...content.data };
}

function getAppId(platform: DeviceToken['platform']): string | undefined {
  const config = Constants.expoConfig;
  return platform === 'ios' ? config?.ios?.bundleIdentifier : config?.android?.package;
}

/** Awaited before a token is read, so that a slow reset cannot revoke the next account's. */
let pendingReset: Promise<unknown> = Promise.resolve();

export const notifications: NotificationService = {
  async getPermission() {
    const state = toPermissionState(await Notifications.getPermissionsAsync());
    // Android reports `denied` before its first prompt too.
    const isUnprompted = state === 'denied' && !(await AsyncStorage.getItem(PROMPTED_KEY));
    return isUnprompted ? 'undetermined' : state;
  },
  async requestPermission() {
    await Promise.all([createAndroidChannel(), AsyncStorage.setItem(PROMPTED_KEY, 'true')]);
    return toPermissionState(await Notifications.requestPermissionsAsync());
  },
  async getDeviceToken() {
    try {
      await pendingReset;
      await createAndroidChannel();
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      const platform = type === 'ios' ? 'ios' : 'android';
      const appId = getAppId(platform);
      return appId ? { platform, token: String(data), appId } : null;
    } catch {
      // The build has no APNs or FCM credentials, or the push transport is unreachable.
      return null;
    }
  },
  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(getData(response.notification.request));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
  async schedule({ id, title, body, at, data = {} }) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async reset() {
    pendingReset = Promise.allSettled([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
    await pendingReset;
  },
  openSettings: () => Linking.openSettings(),
};
