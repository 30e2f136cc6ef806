import type { AreaRoutes } from '../areaRoutes';

export type ApprovalsParamList = Record<never, never>;

export const approvalsRoutes: AreaRoutes<ApprovalsParamList> = {};
