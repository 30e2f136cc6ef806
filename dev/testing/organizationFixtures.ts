import type { Schema } from '@/lib/api';

export function buildAdminSummary(
  overrides: Partial<Schema<'AdminSummary'>> = {},
): Schema<'AdminSummary'> {
  return {
    employeeCount: 42,
    invitedEmployeeCount: 3,
    openDeletionRequestCount: 0,
    clientCompanyCount: 6,
    workLocationCount: 9,
    workPeriodCount: 3,
    holidayCount: 12,
    projectCount: 5,
    assignmentCount: 40,
    ...overrides,
  };
}

export function buildClientCompany(
  overrides: Partial<Schema<'ClientCompany'>> = {},
): Schema<'ClientCompany'> {
  return {
    id: 'client-1',
    firmId: 'firm-1',
    name: 'Norvale Energy',
    taxId: null,
    notes: null,
    active: true,
    ...overrides,
  };
}

export function buildWorkLocation(
  overrides: Partial<Schema<'WorkLocation'>> = {},
): Schema<'WorkLocation'> {
  return {
    id: 'location-1',
    firmId: 'firm-1',
    clientCompanyId: 'client-1',
    clientCompanyName: 'Norvale Energy',
    name: 'East refinery',
    latitude: 48.1,
    longitude: 11.5,
    radiusM: 300,
    timeZone: null,
    ...overrides,
  };
}

export function buildWorkPeriod(
  overrides: Partial<Schema<'WorkPeriod'>> = {},
): Schema<'WorkPeriod'> {
  return {
    id: 'period-1',
    firmId: 'firm-1',
    name: 'Day shift',
    weekdays: [1, 2, 3, 4, 5],
    startTime: '08:00',
    endTime: '17:00',
    breakMinutes: 60,
    dailyTargetHours: 8,
    ...overrides,
  };
}

export function buildHoliday(overrides: Partial<Schema<'Holiday'>> = {}): Schema<'Holiday'> {
  return {
    id: 'holiday-1',
    firmId: 'firm-1',
    date: '2027-01-01',
    name: 'New Year',
    workLocationId: null,
    workLocationName: null,
    ...overrides,
  };
}
