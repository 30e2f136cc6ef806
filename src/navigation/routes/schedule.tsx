import type { AreaRoutes } from '../areaRoutes';

export type ScheduleParamList = Record<never, never>;

export const scheduleRoutes: AreaRoutes<ScheduleParamList> = {};
