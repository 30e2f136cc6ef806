import type { AreaRoutes } from '../areaRoutes';

export type LeaveParamList = Record<never, never>;

export const leaveRoutes: AreaRoutes<LeaveParamList> = {};
