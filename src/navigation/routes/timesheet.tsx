import type { AreaRoutes } from '../areaRoutes';

export type TimesheetParamList = Record<never, never>;

export const timesheetRoutes: AreaRoutes<TimesheetParamList> = {};
