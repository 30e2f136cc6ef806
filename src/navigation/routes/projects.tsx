import { AssignmentEditorScreen } from '@/screens/manage/projects/AssignmentEditorScreen';
import { ProjectDetailScreen } from '@/screens/manage/projects/ProjectDetailScreen';
import { ProjectEditorScreen } from '@/screens/manage/projects/ProjectEditorScreen';

import type { AreaRoutes } from '../areaRoutes';

export type ProjectsParamList = {
  ProjectDetail: { projectId: string; tab?: 'performance' | 'assignments' | 'details' };
  ProjectEditor: { projectId?: string } | undefined;
  /** Without `assignmentId`, the other params prefill a new assignment. */
  AssignmentEditor:
    { assignmentId?: string; projectId?: string; employeeId?: string; date?: string } | undefined;
};

export const projectsRoutes: AreaRoutes<ProjectsParamList> = {
  ProjectDetail: { component: ProjectDetailScreen, path: 'projects/:projectId' },
  ProjectEditor: { component: ProjectEditorScreen, path: 'project-editor' },
  AssignmentEditor: { component: AssignmentEditorScreen, path: 'assignment-editor' },
};
