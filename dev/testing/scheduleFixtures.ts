import type { Schema } from '@/lib/api';
import type { MySchedule, ScheduleAssignment } from '@/utils/workCalendar';

export const DAY_SHIFT: Schema<'ScheduleWorkPeriod'> = {
  id: 'period-day',
  name: 'Day shift',
  weekdays: [1, 2, 3, 4, 5],
  startTime: '08:00',
  endTime: '17:00',
  breakMinutes: 60,
  dailyTargetHours: 8,
};

export function buildScheduleAssignment(
  overrides: Partial<ScheduleAssignment> = {},
): ScheduleAssignment {
  return {
    id: `assignment-${overrides.projectId ?? 'project-1'}`,
    startDate: '2024-03-01',
    endDate: null,
    lastShiftDate: overrides.endDate ?? null,
    role: 'Engineer',
    projectId: 'project-1',
    projectCode: 'NE-204',
    projectName: 'Refinery turnaround',
    projectStatus: 'active',
    clientCompanyName: 'Norvale Energy',
    workLocationId: 'location-1',
    workLocationName: 'East refinery',
    latitude: 48.1,
    longitude: 11.5,
    radiusM: 300,
    timeZone: 'Europe/Berlin',
    workPeriod: DAY_SHIFT,
    ...overrides,
  };
}

/** One open-ended assignment, Monday to Friday, 08:00 to 17:00 in Berlin. */
export function buildSchedule(overrides: Partial<MySchedule> = {}): MySchedule {
  return {
    timeZone: 'Europe/Berlin',
    hireDate: '2024-03-01',
    defaultWorkPeriod: DAY_SHIFT,
    assignments: [buildScheduleAssignment()],
    holidays: [],
    leave: [],
    ...overrides,
  };
}
