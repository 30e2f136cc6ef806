import type { Schema } from '@/lib/api';

export function buildTimesheetPerson(
  fields: Partial<Schema<'ClientTimesheetPerson'>> = {},
): Schema<'ClientTimesheetPerson'> {
  return {
    employeeId: 'employee-2',
    employeeName: 'Linh Nguyễn',
    hours: 40,
    hourlyRate: '90.50',
    amount: '3620.00',
    ...fields,
  };
}

export function buildTimesheetPreview(
  fields: Partial<Schema<'ClientTimesheetPreview'>> = {},
): Schema<'ClientTimesheetPreview'> {
  return {
    currency: 'EUR',
    lineCount: 5,
    totalHours: 40,
    totalAmount: '3620.00',
    billedHours: 0,
    people: [buildTimesheetPerson()],
    unapproved: [],
    missingRates: [],
    ...fields,
  };
}

/** A timesheet whose one event set its status. */
export function buildTimesheet(
  fields: Partial<Schema<'ClientTimesheet'>> = {},
  eventFields: Partial<Schema<'ClientTimesheetEvent'>> = {},
): Schema<'ClientTimesheet'> {
  const { status = 'draft' } = fields;
  const createdAt = '2027-01-11T09:00:00Z';
  return {
    id: 'timesheet-1',
    number: 'TS-0001',
    clientCompanyId: 'client-1',
    clientName: 'Norvale Energy',
    projectId: null,
    from: '2026-12-01',
    to: '2026-12-31',
    status,
    currency: 'EUR',
    lineCount: 5,
    totalHours: 40,
    unratedHours: 0,
    totalAmount: '3620.00',
    createdAt,
    projects: [
      {
        projectId: 'project-1',
        code: 'NE-204',
        name: 'Compressor retrofit',
        purchaseOrderNumber: 'PO-4711',
      },
    ],
    people: [buildTimesheetPerson()],
    events: [
      {
        id: 'event-1',
        status,
        createdAt,
        actorName: 'Marta Keller',
        contactEmail: null,
        comment: null,
        ...eventFields,
      },
    ],
    contacts: [],
    suggestedEmails: [],
    ...fields,
  };
}
