import type { AreaRoutes } from '../areaRoutes';

export type TasksParamList = Record<never, never>;

export const tasksRoutes: AreaRoutes<TasksParamList> = {};
