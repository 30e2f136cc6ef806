import { useMutation, useMutationState, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useServices } from '@/context/services';
import { useMe, usePermission } from '@/hooks/useMe';
import { api, type BodyOf } from '@/lib/api';
import { getErrorMessage } from '@/lib/errors';
import { invalidateResources } from '@/lib/query/queryClient';
import { applyProgress, type Task, type TaskProgress, type TaskStatus } from '@/utils/tasks';

import { cacheTask, removeListedTask } from './taskCache';

type TaskUpdate = { id: string; body: BodyOf<'patch', '/tasks/{id}'> };
type ProgressUpdate = { id: string; body: TaskProgress };

export type ProgressActions = {
  canChange(task: Task): boolean;
  /** Returns `task` with the changes that the server has not answered yet. */
  applyPendingChanges(task: Task): Task;
  /** Offers Undo. */
  changeStatus(task: Task, status: TaskStatus): void;
  /** Raising the percent of a task that is to do also starts it. */
  changePercent(task: Task, percent: number): void;
};

const PROGRESS_MUTATION = 'task-progress';

function refreshTasks(): void {
  void invalidateResources('tasks');
}

function patchTask({ id, body }: TaskUpdate): Promise<Task> {
  return api.patch('/tasks/{id}', { path: { id }, body });
}

export function useCreateTask(): UseMutationResult<Task, Error, BodyOf<'post', '/tasks'>> {
  return useMutation({
    mutationFn: (body) => api.post('/tasks', { body }),
    onSuccess: cacheTask,
    onSettled: refreshTasks,
  });
}

export function useUpdateTask(): UseMutationResult<Task, Error, TaskUpdate> {
  return useMutation({ mutationFn: patchTask, onSuccess: cacheTask, onSettled: refreshTasks });
}

export function useDeleteTask(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => api.delete('/tasks/{id}', { path: { id } }),
    onSuccess: (_response, id) => removeListedTask(id),
    onSettled: refreshTasks,
  });
}

/**
 * Changes status and percent optimistically. The cache holds only what the server confirmed, so a
 * failed change rolls back by ceasing to be pending.
 */
export function useProgressActions(): ProgressActions {
  const { t } = useTranslation(['tasks', 'common']);
  const { haptics } = useServices();
  const me = useMe();
  const canManage = usePermission('manage_tasks');
  const { mutate } = useMutation<Task, Error, ProgressUpdate>({
    mutationKey: [PROGRESS_MUTATION],
    // One request at a time, so that Undo cannot overtake the change that it reverts.
    scope: { id: PROGRESS_MUTATION },
    mutationFn: patchTask,
    onSuccess: cacheTask,
    onError: (error) =>
      showToast({
        message: t('change.failed', { reason: getErrorMessage(error) }),
        tone: 'danger',
      }),
    onSettled: refreshTasks,
  });
  const pendingUpdates = useMutationState({
    filters: { mutationKey: [PROGRESS_MUTATION], status: 'pending' },
    select: ({ state }) => state.variables as ProgressUpdate,
  });

  return {
    canChange: (task) => canManage || task.assigneeId === me.id,
    applyPendingChanges: (task) =>
      pendingUpdates
        .filter(({ id }) => id === task.id)
        .reduce((updated, { body }) => applyProgress(updated, body), task),
    changeStatus(task, status) {
      if (status === task.status) return;
      const previous = { status: task.status, ...(status === 'done' && { percent: task.percent }) };
      haptics.tick();
      showToast({
        message: t(`change.${status}`),
        action: {
          label: t('common:actions.undo'),
          onPress: () => mutate({ id: task.id, body: previous }),
        },
      });
      mutate({ id: task.id, body: { status } });
    },
    changePercent(task, percent) {
      const isStarting = task.status === 'todo' && percent > task.percent;
      mutate({ id: task.id, body: isStarting ? { percent, status: 'in_progress' } : { percent } });
    },
  };
}
