// The offline twin of the server's package workcalendar. Both are tested with its file of cases.

import type { Schema } from '@/lib/api/types';

import { addDays, getWeekday, isDateInRange, listWeekDates } from './calendarDate';
import { toInstant } from './zonedTime';

export type MySchedule = Schema<'MySchedule'>;
export type ScheduleAssignment = Schema<'ScheduleAssignment'>;
type WorkPeriod = Schema<'ScheduleWorkPeriod'>;
type Holiday = Schema<'ScheduleHoliday'>;
type Leave = Schema<'ScheduleLeave'>;

/** In order of precedence: `leave` marks only the working days that leave replaces. */
export type NonWorkingReason = 'not_employed' | 'holiday' | 'outside_work_period' | 'leave';

export type WorkDay = {
  date: string;
  /** Null on a working day. */
  nonWorkingReason: NonWorkingReason | null;
  /** The assignments with a shift to be worked, by start time. */
  shifts: ScheduleAssignment[];
  targetHours: number;
  /** The firm's or an assigned location's. A shift at another location keeps the day working. */
  holiday: Holiday | null;
  /** The approved leave that covers the date, a weekend or holiday included. */
  leave: Leave | null;
};

const MINUTES_PER_DAY = 1440;

export function isOvernight(period: { startTime: string; endTime: string }): boolean {
  return period.endTime <= period.startTime;
}

function toMinutes(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** `periods` are ordered by start time. Overlapping ones count once, with their largest target. */
function sumTargetHours(periods: WorkPeriod[]): number {
  let totalHundredths = 0;
  let groupHundredths = 0;
  let groupEndMinutes = 0;
  for (const period of periods) {
    if (toMinutes(period.startTime) >= groupEndMinutes) {
      totalHundredths += groupHundredths;
      groupHundredths = 0;
    }
    const endMinutes = toMinutes(period.endTime) + (isOvernight(period) ? MINUTES_PER_DAY : 0);
    groupHundredths = Math.max(groupHundredths, Math.round(period.dailyTargetHours * 100));
    groupEndMinutes = Math.max(groupEndMinutes, endMinutes);
  }
  return (totalHundredths + groupHundredths) / 100;
}

/** Returns the holiday on `date` at `workLocationId`, the firm's own included. */
function findHoliday(
  schedule: MySchedule,
  date: string,
  workLocationId: string | null,
): Holiday | null {
  const appliesTo = (holiday: Holiday): boolean =>
    holiday.workLocationId === null || holiday.workLocationId === workLocationId;
  return schedule.holidays.find((holiday) => holiday.date === date && appliesTo(holiday)) ?? null;
}

export function findLeave(
  schedule: MySchedule,
  date: string,
  status: Leave['status'],
): Leave | null {
  const coversDate = (leave: Leave): boolean => isDateInRange(date, leave.startDate, leave.endDate);
  return schedule.leave.find((leave) => leave.status === status && coversDate(leave)) ?? null;
}

export function getWorkDay(schedule: MySchedule, date: string): WorkDay {
  const dayOff = { date, shifts: [], targetHours: 0 };
  if (date < schedule.hireDate) {
    return { ...dayOff, nonWorkingReason: 'not_employed', holiday: null, leave: null };
  }
  const leave = findLeave(schedule, date, 'approved');
  const weekday = getWeekday(date);
  const assignments = schedule.assignments.filter((assignment) =>
    isDateInRange(date, assignment.startDate, assignment.lastShiftDate),
  );

  let holiday = findHoliday(schedule, date, null);
  const shifts: ScheduleAssignment[] = [];
  for (const assignment of assignments) {
    const locationHoliday = findHoliday(schedule, date, assignment.workLocationId);
    if (locationHoliday) holiday = locationHoliday;
    else if (assignment.workPeriod.weekdays.includes(weekday)) shifts.push(assignment);
  }
  const periods = shifts.map((shift) => shift.workPeriod);
  const { defaultWorkPeriod } = schedule;
  if (assignments.length === 0 && !holiday && defaultWorkPeriod?.weekdays.includes(weekday)) {
    periods.push(defaultWorkPeriod);
  }

  if (periods.length === 0) {
    const nonWorkingReason = holiday ? 'holiday' : 'outside_work_period';
    return { ...dayOff, nonWorkingReason, holiday, leave };
  }
  if (leave) return { ...dayOff, nonWorkingReason: 'leave', holiday, leave };
  const targetHours = sumTargetHours(periods);
  return { date, nonWorkingReason: null, shifts, targetHours, holiday, leave };
}

/** Lists Monday to Sunday of the week that contains `date`. */
export function listWorkWeek(schedule: MySchedule, date: string): WorkDay[] {
  return listWeekDates(date).map((weekDate) => getWorkDay(schedule, weekDate));
}

export function getWeekTargetHours(schedule: MySchedule, date: string): number {
  const days = listWorkWeek(schedule, date);
  return days.reduce((total, day) => total + Math.round(day.targetHours * 100), 0) / 100;
}

/** A week without a working day needs no report. */
export function hasWorkingDay(schedule: MySchedule, date: string): boolean {
  return listWorkWeek(schedule, date).some((day) => day.nonWorkingReason === null);
}

/** The day's reason for hours on `projectId`: a holiday at that project's location counts too. */
export function getNonWorkingReason(
  schedule: MySchedule,
  date: string,
  projectId: string,
): NonWorkingReason | null {
  const hasProjectHoliday = schedule.assignments.some(
    (assignment) =>
      assignment.projectId === projectId && findHoliday(schedule, date, assignment.workLocationId),
  );
  return getWorkDay(schedule, date).nonWorkingReason ?? (hasProjectHoliday ? 'holiday' : null);
}

/** Returns the instants of the assignment's shift that starts on `date`. */
export function getShiftInterval(
  { workPeriod, timeZone }: ScheduleAssignment,
  date: string,
): { start: Date; end: Date } {
  const endDate = isOvernight(workPeriod) ? addDays(date, 1) : date;
  return {
    start: toInstant({ date, time: workPeriod.startTime }, timeZone),
    end: toInstant({ date: endDate, time: workPeriod.endTime }, timeZone),
  };
}
