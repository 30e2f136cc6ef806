import type { Schema } from '@/lib/api';

export function buildAttachment(
  overrides: Partial<Schema<'Attachment'>> = {},
): Schema<'Attachment'> {
  return {
    id: 'attachment-1',
    reportId: 'report-2027-01-11',
    employeeId: 'employee-ana',
    weekStart: '2027-01-11',
    fileName: 'signed.pdf',
    contentType: 'application/pdf',
    byteCount: 1_258_291,
    createdAt: '2027-01-14T10:00:00Z',
    ...overrides,
  };
}

export function buildPayrollRow(
  overrides: Partial<Schema<'PayrollRow'>> = {},
): Schema<'PayrollRow'> {
  return {
    employeeId: 'employee-jonas',
    employeeName: 'Jonas Okafor',
    employeeNo: 'E-007',
    deactivatedOn: null,
    targetHours: 168,
    approvedHours: 120,
    pendingHours: 40,
    unsubmittedHours: 8,
    aboveTargetHours: 0,
    holidayHours: 0,
    nonWorkingDayHours: 0,
    leaveDays: { vacation: 0, sick: 0, other: 0 },
    ...overrides,
  };
}
