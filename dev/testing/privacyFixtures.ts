import type { Schema } from '@/lib/api';

export function buildDeletionRequest(
  overrides: Partial<Schema<'DeletionRequest'>> = {},
): Schema<'DeletionRequest'> {
  return {
    id: 'request-1',
    employeeId: 'employee-7',
    employeeName: 'Noah Becker',
    status: 'open',
    createdAt: '2027-01-12T09:00:00Z',
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    isLastHrAdministrator: false,
    ...overrides,
  };
}

export function buildAuditChange(
  field: Schema<'AuditField'>,
  overrides: Partial<Schema<'AuditChange'>> = {},
): Schema<'AuditChange'> {
  return { field, from: null, to: null, fromName: null, toName: null, ...overrides };
}

export function buildAuditEvent(
  overrides: Partial<Schema<'AuditEvent'>> = {},
): Schema<'AuditEvent'> {
  return {
    id: 'event-1',
    createdAt: '2027-01-12T09:00:00Z',
    actorId: 'employee-3',
    actorName: 'Helen Brandt',
    employeeId: 'employee-7',
    employeeName: 'Noah Becker',
    entity: 'employee',
    entityId: 'employee-7',
    action: 'updated',
    projectName: null,
    startDate: null,
    endDate: null,
    timeZone: null,
    changes: [],
    ...overrides,
  };
}
