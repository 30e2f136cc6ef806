import type { Schema } from '@/lib/api/types';

type Shift = Schema<'Shift'>;
type ProjectNames = Schema<'ShiftProjectNames'>;

/** The shift's project, followed by those that corrections have moved it from. */
export function listShiftProjects(shift: Shift): ProjectNames[] {
  const { projectId, projectName, workLocationName, previousProjects = [] } = shift;
  return [{ projectId, projectName, workLocationName }, ...previousProjects];
}

/** Names the project that one of the shift's events or corrections refers to. */
export function findShiftProject(shift: Shift, projectId: string): ProjectNames | undefined {
  return listShiftProjects(shift).find((project) => project.projectId === projectId);
}
