import { PayrollSummaryScreen } from '@/screens/admin/payroll/PayrollSummaryScreen';
import { PayrollWeeksScreen } from '@/screens/admin/payroll/PayrollWeeksScreen';

import type { AreaRoutes } from '../areaRoutes';

export type PayrollParamList = {
  PayrollSummary: undefined;
  PayrollWeeks: { employeeId: string; employeeName: string; from: string; to: string };
};

export const payrollRoutes: AreaRoutes<PayrollParamList> = {
  PayrollSummary: { component: PayrollSummaryScreen, path: 'payroll-summary' },
  PayrollWeeks: { component: PayrollWeeksScreen },
};
