import { NotificationPreferencesScreen } from '@/screens/notifications/NotificationPreferencesScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';

import type { AreaRoutes } from '../areaRoutes';

export type NotificationsParamList = {
  Notifications: undefined;
  NotificationPreferences: undefined;
};

export const notificationsRoutes: AreaRoutes<NotificationsParamList> = {
  Notifications: { component: NotificationsScreen, path: 'notifications' },
  NotificationPreferences: {
    component: NotificationPreferencesScreen,
    path: 'notification-preferences',
  },
};
