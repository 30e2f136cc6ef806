import type { AreaRoutes } from '../areaRoutes';

export type NotificationsParamList = Record<never, never>;

export const notificationsRoutes: AreaRoutes<NotificationsParamList> = {};
