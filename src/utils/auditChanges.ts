import type { Schema } from '@/lib/api/types';

type AuditChange = Schema<'AuditChange'>;

type ValueType =
  'personal' | 'name' | 'text' | 'date' | 'instant' | 'hours' | 'money' | 'roles' | 'boolean';

/** The fields in display order. An event's title and dates already state its status and week. */
export const VALUE_TYPES = {
  fullName: 'personal',
  employeeNo: 'personal',
  email: 'personal',
  phone: 'personal',
  hireDate: 'date',
  roles: 'roles',
  defaultWorkPeriodId: 'name',
  approverId: 'name',
  projectId: 'name',
  workDate: 'date',
  startDate: 'date',
  endDate: 'date',
  startedAt: 'instant',
  endedAt: 'instant',
  breakMinutes: 'text',
  role: 'text',
  workPeriodId: 'name',
  hourlyRate: 'money',
  hours: 'hours',
  totalHours: 'hours',
  billable: 'boolean',
  description: 'text',
  comment: 'text',
  attachmentCount: 'text',
} satisfies Record<Exclude<AuditChange['field'], 'status' | 'weekStart'>, ValueType>;

export type DisplayedChange = AuditChange & { field: keyof typeof VALUE_TYPES };

/** True for the project or date of a new or deleted row when the event's heading has the same. */
function repeatsSubject(event: Schema<'AuditEvent'>, change: AuditChange): boolean {
  if (event.action !== 'created' && event.action !== 'deleted') return false;
  const subjectValues: Partial<Record<AuditChange['field'], string | null>> = {
    projectId: event.projectName,
    workDate: event.startDate,
    startDate: event.startDate,
    endDate: event.endDate,
  };
  const value = change.toName ?? change.fromName ?? change.to ?? change.from;
  return value !== null && subjectValues[change.field] === value;
}

export function listDisplayedChanges(event: Schema<'AuditEvent'>): DisplayedChange[] {
  return Object.keys(VALUE_TYPES).flatMap((field) =>
    event.changes.filter(
      (change): change is DisplayedChange =>
        change.field === field && !repeatsSubject(event, change),
    ),
  );
}
