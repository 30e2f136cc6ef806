import type { AreaRoutes } from '../areaRoutes';

export type ProjectsParamList = Record<never, never>;

export const projectsRoutes: AreaRoutes<ProjectsParamList> = {};
