import type { InfiniteData } from '@tanstack/react-query';

import { findListedItem } from '@/lib/query/findListedItem';
import { queryClient } from '@/lib/query/queryClient';
import type { Task } from '@/utils/tasks';

export type MyTasks = { items: Task[]; hasOlderDoneTasks: boolean };

export const MY_TASKS_KEY = ['tasks', 'mine'];

export function getTaskKey(id: string | undefined): unknown[] {
  return ['tasks', 'detail', id];
}

export function findCachedTask(id: string | undefined): Task | undefined {
  return (
    findListedItem<Task>('tasks', id) ??
    queryClient.getQueryData<MyTasks>(MY_TASKS_KEY)?.items.find((task) => task.id === id)
  );
}

function updateCachedLists(updateTasks: (tasks: Task[]) => Task[]): void {
  function updateList<List extends { items: Task[] }>(list: List): List {
    return { ...list, items: updateTasks(list.items) };
  }
  queryClient.setQueryData<MyTasks>(MY_TASKS_KEY, (list) => list && updateList(list));
  queryClient.setQueriesData<InfiniteData<{ items: Task[] }>>(
    { queryKey: ['tasks', 'pages', '/tasks'] },
    (list) => list && { ...list, pages: list.pages.map(updateList) },
  );
}

/** Puts the server's copy of `saved` in every query that has the task, ahead of the refetch. */
export function cacheTask(saved: Task): void {
  queryClient.setQueryData(getTaskKey(saved.id), saved);
  updateCachedLists((tasks) => tasks.map((task) => (task.id === saved.id ? saved : task)));
}

/** Removes the task `id` from every cached list, ahead of the refetch. */
export function removeListedTask(id: string): void {
  updateCachedLists((tasks) => tasks.filter((task) => task.id !== id));
}
