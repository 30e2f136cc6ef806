import { TaskDetailScreen } from '@/screens/tasks/TaskDetailScreen';
import { TaskEditorScreen } from '@/screens/tasks/TaskEditorScreen';
import { TaskListScreen } from '@/screens/tasks/TaskListScreen';
import type { TaskFilter } from '@/utils/tasks';

import type { AreaRoutes } from '../areaRoutes';

export type TasksParamList = {
  TaskDetail: { taskId: string };
  TaskEditor: { taskId?: string; projectId?: string; projectName?: string } | undefined;
  TaskList: {
    projectId?: string;
    projectName?: string;
    /** Null selects the unassigned tasks. */
    assigneeId?: string | null;
    assigneeName?: string;
    filter?: TaskFilter;
  };
};

export const tasksRoutes: AreaRoutes<TasksParamList> = {
  TaskDetail: { component: TaskDetailScreen, path: 'tasks/:taskId' },
  TaskEditor: { component: TaskEditorScreen },
  TaskList: { component: TaskListScreen },
};
