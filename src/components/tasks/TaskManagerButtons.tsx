import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { IconButton, showToast, useConfirm } from '@/components/ui';
import { useDeleteTask } from '@/hooks/tasks/useTaskMutations';
import { useAppNavigation } from '@/navigation/hooks';
import type { Task } from '@/utils/tasks';

export function TaskManagerButtons({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const deleteTask = useDeleteTask();

  async function removeTask(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.question'),
      message: t('delete.message', { title: task.title }),
      confirmLabel: t('common:actions.delete'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    await deleteTask.mutateAsync(task.id);
    showToast({ message: t('delete.done') });
    // The user may have left while the request was pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon={Delete02Icon}
        label={t('delete.label')}
        disabled={deleteTask.isPending}
        onPress={() => void removeTask().catch(showErrorToast)}
      />
      <IconButton
        icon={PencilEdit02Icon}
        label={t('editor.editTitle')}
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
        className="-mr-2"
      />
    </>
  );
}
