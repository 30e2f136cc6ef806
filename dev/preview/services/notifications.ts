import type { NotificationService, PermissionState } from '@/types/services';

const PERMISSION_KEY = 'notification-permission';

/** Logs what a phone would show. */
export const notifications: NotificationService = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) as PermissionState | null) ?? 'undetermined',
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  getDeviceToken: async () => ({ platform: 'android', token: 'browser-preview', appId: 'preview' }),
  subscribeToTaps: () => () => undefined,
  schedule: async ({ title, at }) => console.info(`Scheduled "${title}" for ${at.toISOString()}`),
  cancel: async () => undefined,
  reset: async () => undefined,
  openSettings: async () => console.info('A phone would open the system settings.'),
};
