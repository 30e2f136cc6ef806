import type { AreaRoutes } from '../areaRoutes';

export type BillingParamList = Record<never, never>;

export const billingRoutes: AreaRoutes<BillingParamList> = {};
