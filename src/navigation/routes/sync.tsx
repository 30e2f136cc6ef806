import { SyncScreen } from '@/screens/time/SyncScreen';

import type { AreaRoutes } from '../areaRoutes';

export type SyncParamList = { Sync: undefined };

export const syncRoutes: AreaRoutes<SyncParamList> = {
  Sync: { component: SyncScreen, path: 'sync' },
};
