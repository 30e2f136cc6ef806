import type { AreaRoutes } from '../areaRoutes';

export type PrivacyParamList = Record<never, never>;

export const privacyRoutes: AreaRoutes<PrivacyParamList> = {};
