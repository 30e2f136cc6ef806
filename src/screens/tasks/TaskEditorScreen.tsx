import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorLoader } from '@/components/common';
import { TaskForm } from '@/components/tasks/TaskForm';
import { showToast } from '@/components/ui';
import { useTask } from '@/hooks/tasks/useTasks';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { Task } from '@/utils/tasks';

export function TaskEditorScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const { taskId, ...project } = useRouteParams<'TaskEditor'>() ?? {};
  const query = useTask(taskId);
  const title = t(taskId ? 'editor.editTitle' : 'editor.createTitle');

  function finishEditing(task: Task): void {
    showToast({ message: t(taskId ? 'editor.saved' : 'editor.created') });
    if (taskId) navigation.goBack();
    else navigation.replace('TaskDetail', { taskId: task.id });
  }

  if (taskId && !query.data) return <EditorLoader title={title} query={query} />;
  return <TaskForm title={title} task={query.data} project={project} onSaved={finishEditing} />;
}
