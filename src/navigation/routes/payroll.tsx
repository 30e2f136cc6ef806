import type { AreaRoutes } from '../areaRoutes';

export type PayrollParamList = Record<never, never>;

export const payrollRoutes: AreaRoutes<PayrollParamList> = {};
