import type { Task } from '@/utils/tasks';

/** A task of the user that `buildMe` describes. */
export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: 'task-1',
    projectId: 'project-1',
    projectName: 'Compressor retrofit',
    projectCode: 'NE-204',
    timeZone: 'Europe/Berlin',
    assigneeId: 'employee-ana',
    assigneeName: 'Ana Ribeiro',
    title: 'Calibrate probes',
    description: 'Train B.',
    dueDate: null,
    estimateHours: 12,
    percent: 60,
    status: 'in_progress',
    overdue: false,
    updatedAt: '2027-01-11T09:00:00Z',
    ...overrides,
  };
}
