import type { Schema } from '@/lib/api';

export function buildNotification(
  overrides: Partial<Schema<'Notification'>> = {},
): Schema<'Notification'> {
  return {
    id: 'notification-1',
    kind: 'report_approved',
    title: 'Week approved',
    body: 'Marta Keller approved your hours for 4 – 10 January.',
    subjectId: 'subject-1',
    weekStart: '2027-01-04',
    createdAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}
