import type { AreaRoutes } from '../areaRoutes';

export type PeopleParamList = Record<never, never>;

export const peopleRoutes: AreaRoutes<PeopleParamList> = {};
