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

/** Puts the server's copy of `saved` in every query that has the task, ahead of the refetch. */
export function cacheTask(saved: Task): void {
  function replaceItem<List extends { items: Task[] }>(list: List): List {
    return { ...list, items: list.items.map((task) => (task.id === saved.id ? saved : task)) };
  }
  queryClient.setQueryData(getTaskKey(saved.id), saved);
  queryClient.setQueryData<MyTasks>(MY_TASKS_KEY, (list) => list && replaceItem(list));
  queryClient.setQueriesData<InfiniteData<{ items: Task[] }>>(
    { queryKey: ['tasks', 'pages', '/tasks'] },
    (list) => list && { ...list, pages: list.pages.map(replaceItem) },
  );
}
