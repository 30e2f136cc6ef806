import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PickerSource } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { usePickerSource } from '@/hooks/usePickerSource';
import { api, type QueryOf, type Schema } from '@/lib/api';
import type { Task, TaskFilter } from '@/utils/tasks';

import { findCachedTask, getTaskKey, MY_TASKS_KEY, type MyTasks } from './taskCache';

export type ProjectProgress = Schema<'TaskProjectProgress'>;

type TaskSelection = {
  projectId?: string;
  /** Null selects the unassigned tasks. */
  assigneeId?: string | null;
  filter: TaskFilter;
  search?: string;
};

const DEPENDENCIES = ['projects', 'employees'];

/** Every open task of the user and one page of the latest done ones, stored for offline use. */
export function useMyTasks(): UseQueryResult<MyTasks> {
  const assigneeId = useMe().id;
  return useQuery({
    queryKey: MY_TASKS_KEY,
    async queryFn({ signal }) {
      const [openTasks, donePage] = await Promise.all([
        api.getAll('/tasks', { query: { assigneeId, open: true }, signal }),
        api.get('/tasks', { query: { assigneeId, status: 'done' }, signal }),
      ]);
      // A task that changed between the requests is in both answers.
      const tasksById = new Map([...openTasks, ...donePage.items].map((task) => [task.id, task]));
      return { items: [...tasksById.values()], hasOlderDoneTasks: donePage.nextCursor !== null };
    },
    meta: { persist: true, dependsOn: DEPENDENCIES },
  });
}

function getFilterQuery(filter: TaskFilter): QueryOf<'/tasks'> {
  if (filter === 'all') return {};
  if (filter === 'open') return { open: true };
  if (filter === 'overdue') return { overdue: true };
  return { status: filter };
}

export function useTaskList({ assigneeId, filter, ...query }: TaskSelection): PagedList<Task> {
  const assigneeQuery = assigneeId === null ? { unassigned: true } : { assigneeId };
  return usePagedList('/tasks', {
    query: { ...query, ...assigneeQuery, ...getFilterQuery(filter) },
    meta: { dependsOn: DEPENDENCIES },
  });
}

/** Starts from the listed copy, so that a task opens at once and offline. */
export function useTask(id: string | undefined): UseQueryResult<Task> {
  return useQuery({
    queryKey: getTaskKey(id),
    queryFn: id ? ({ signal }) => api.get('/tasks/{id}', { path: { id }, signal }) : skipToken,
    initialData: () => findCachedTask(id),
    initialDataUpdatedAt: 0,
    meta: { dependsOn: DEPENDENCIES },
  });
}

export function useTeamProgress(
  search: string | undefined,
): PagedList<ProjectProgress, Schema<'TaskProgressPage'>> {
  return usePagedList('/tasks/progress', {
    query: { search, limit: 20 },
    meta: { dependsOn: DEPENDENCIES },
  });
}

/** Loads nothing while `projectId` is empty. */
export function useAssigneePicker(projectId: string): PickerSource {
  function useAssigneeList(search: string | undefined): PagedList<Schema<'TaskAssignee'>> {
    return usePagedList('/tasks/assignees', {
      query: { projectId, search },
      enabled: projectId !== '',
      meta: { dependsOn: ['assignments', 'employees'] },
    });
  }
  return usePickerSource(useAssigneeList, ({ id, fullName }) => ({ value: id, label: fullName }));
}
