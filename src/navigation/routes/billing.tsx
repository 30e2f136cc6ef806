import { ClientTimesheetDetailScreen } from '@/screens/manage/billing/ClientTimesheetDetailScreen';
import { ClientTimesheetEditorScreen } from '@/screens/manage/billing/ClientTimesheetEditorScreen';

import type { AreaRoutes } from '../areaRoutes';

export type BillingParamList = {
  /** The dates are those of the client's first and last unbilled hours. */
  ClientTimesheetEditor:
    | { clientCompanyId?: string; clientName?: string; firstDate?: string; lastDate?: string }
    | undefined;
  ClientTimesheetDetail: { timesheetId: string };
};

export const billingRoutes: AreaRoutes<BillingParamList> = {
  ClientTimesheetEditor: {
    component: ClientTimesheetEditorScreen,
    path: 'client-timesheet-editor',
  },
  ClientTimesheetDetail: {
    component: ClientTimesheetDetailScreen,
    path: 'client-timesheets/:timesheetId',
  },
};
