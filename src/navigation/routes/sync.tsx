import type { AreaRoutes } from '../areaRoutes';

export type SyncParamList = Record<never, never>;

export const syncRoutes: AreaRoutes<SyncParamList> = {};
