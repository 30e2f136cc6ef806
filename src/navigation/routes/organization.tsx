import type { AreaRoutes } from '../areaRoutes';

export type OrganizationParamList = Record<never, never>;

export const organizationRoutes: AreaRoutes<OrganizationParamList> = {};
