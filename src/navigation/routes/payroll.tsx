import { PayrollSummaryScreen } from '@/screens/admin/payroll/PayrollSummaryScreen';

import type { AreaRoutes } from '../areaRoutes';

export type PayrollParamList = { PayrollSummary: undefined };

export const payrollRoutes: AreaRoutes<PayrollParamList> = {
  PayrollSummary: { component: PayrollSummaryScreen, path: 'payroll-summary' },
};
