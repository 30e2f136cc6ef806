import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorLoader } from '@/components/common';
import { ProjectForm } from '@/components/projects/ProjectForm';
import { showToast } from '@/components/ui';
import { useProject, type Project } from '@/hooks/projects/useProjects';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';

export function ProjectEditorScreen(): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const projectId = useRouteParams<'ProjectEditor'>()?.projectId;
  const query = useProject(projectId);
  const title = t(projectId ? 'editor.editTitle' : 'editor.createTitle');

  function finishEditing(project: Project): void {
    showToast({ message: t(projectId ? 'editor.saved' : 'editor.created'), tone: 'success' });
    if (projectId) navigation.goBack();
    else navigation.replace('ProjectDetail', { projectId: project.id, tab: 'assignments' });
  }

  if (projectId && !query.data) return <EditorLoader title={title} query={query} />;
  return <ProjectForm title={title} project={query.data} onSaved={finishEditing} />;
}
