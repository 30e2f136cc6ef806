import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorLoader } from '@/components/common';
import { NewAssignmentForm } from '@/components/projects/NewAssignmentForm';
import { StoredAssignmentForm } from '@/components/projects/StoredAssignmentForm';
import { useAssignee } from '@/hooks/projects/useAssignee';
import { useAssignment } from '@/hooks/projects/useAssignments';
import { useProject } from '@/hooks/projects/useProjects';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { isCalendarDate } from '@/utils/calendarDate';

export function AssignmentEditorScreen(): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const today = useToday();
  const { assignmentId, projectId, employeeId, date } = useRouteParams<'AssignmentEditor'>() ?? {};
  const assignment = useAssignment(assignmentId);
  const project = useProject(projectId);
  const employee = useAssignee(employeeId);
  const close = (): void => navigation.goBack();

  if (assignmentId) {
    if (!assignment.data)
      return <EditorLoader title={t('assignmentEditor.editTitle')} query={assignment} />;
    return <StoredAssignmentForm assignment={assignment.data} onDone={close} />;
  }

  const title = t('assignmentEditor.createTitle');
  if (projectId && !project.data) return <EditorLoader title={title} query={project} />;
  if (employeeId && !employee.data) return <EditorLoader title={title} query={employee} />;
  return (
    <NewAssignmentForm
      project={project.data}
      employee={employee.data}
      // A deep link can carry any text.
      startDate={date && isCalendarDate(date) ? date : today}
      onSaved={close}
    />
  );
}
