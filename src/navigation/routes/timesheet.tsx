import { WeeksScreen } from '@/screens/time/WeeksScreen';

import type { AreaRoutes } from '../areaRoutes';

export type TimesheetParamList = { Weeks: undefined };

export const timesheetRoutes: AreaRoutes<TimesheetParamList> = {
  Weeks: { component: WeeksScreen, path: 'weeks' },
};
