import type { Schema } from '@/lib/api';

import { normalizeSearchText } from './text';
import { getToday } from './zonedTime';

export type Task = Schema<'Task'>;
export type TaskStatus = Task['status'];
export type TaskFilter = TaskStatus | 'all' | 'open' | 'overdue';
export type TaskProgress = Partial<Pick<Task, 'status' | 'percent'>>;
export type TaskGroup = { projectId: string; projectName: string; tasks: Task[] };

export const TASK_STATUSES: TaskStatus[] = ['todo', 'in_progress', 'blocked', 'done'];
export const DONE_PERCENT = 100;

/** The status that a swipe in each direction gives a task, by its current status. */
export const SWIPE_STATUSES: Record<TaskStatus, Record<'right' | 'left', TaskStatus>> = {
  todo: { right: 'done', left: 'in_progress' },
  in_progress: { right: 'done', left: 'blocked' },
  blocked: { right: 'done', left: 'in_progress' },
  done: { right: 'in_progress', left: 'todo' },
};

/** Ignores `task.overdue`, which is out of date in a list stored on an earlier day. */
export function isOverdue(task: Task, today: string = getToday(task.timeZone)): boolean {
  return task.status !== 'done' && task.dueDate !== null && task.dueDate < today;
}

export function applyProgress(task: Task, progress: TaskProgress): Task {
  const updated = { ...task, ...progress };
  return updated.status === 'done' ? { ...updated, percent: DONE_PERCENT } : updated;
}

export function matchesFilter(task: Task, filter: TaskFilter): boolean {
  if (filter === 'all') return true;
  if (filter === 'open') return task.status !== 'done';
  if (filter === 'overdue') return isOverdue(task);
  return task.status === filter;
}

export function searchTasks(tasks: Task[], searchText: string): Task[] {
  const words = normalizeSearchText(searchText).split(/\s+/);
  return tasks.filter(({ title, projectName, projectCode }) => {
    const text = normalizeSearchText(`${title} ${projectName} ${projectCode}`);
    return words.every((word) => text.includes(word));
  });
}

const NO_DUE_DATE = '9999-12-31';

function compareDueDates(first: Task, second: Task): number {
  if (first.status === 'done' && second.status === 'done') return 0;
  return (first.dueDate ?? NO_DUE_DATE).localeCompare(second.dueDate ?? NO_DUE_DATE);
}

/** Groups by project: projects with an overdue task first, and their tasks by due date. */
export function groupByProject(tasks: Task[]): TaskGroup[] {
  const groups = new Map<string, TaskGroup>();
  for (const task of [...tasks].sort(compareDueDates)) {
    const { projectId, projectName } = task;
    const group = groups.get(projectId) ?? { projectId, projectName, tasks: [] };
    group.tasks.push(task);
    groups.set(projectId, group);
  }
  const hasOverdueTask = (group: TaskGroup): boolean => group.tasks.some((task) => isOverdue(task));
  return [...groups.values()].sort(
    (first, second) =>
      Number(hasOverdueTask(second)) - Number(hasOverdueTask(first)) ||
      first.projectName.localeCompare(second.projectName),
  );
}
