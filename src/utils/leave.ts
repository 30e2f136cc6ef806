import type { Schema } from '@/lib/api/types';

import { countDaysBetween, listDates } from './calendarDate';
import { getWorkDay, type MySchedule } from './workCalendar';

export type LeaveRequest = Schema<'LeaveRequest'>;
export type LeaveKind = Schema<'LeaveKind'>;
export type LeaveStatus = Schema<'LeaveStatus'>;

export const LEAVE_KINDS: LeaveKind[] = ['vacation', 'sick', 'other'];
const MAX_LEAVE_DAY_COUNT = 366;

export function isLeaveTooLong(startDate: string, endDate: string): boolean {
  return countDaysBetween(startDate, endDate) + 1 > MAX_LEAVE_DAY_COUNT;
}

/** Counts the dates of the inclusive range that are working days without leave. */
export function countWorkingDays(schedule: MySchedule, startDate: string, endDate: string): number {
  const scheduleWithoutLeave = { ...schedule, leave: [] };
  return listDates(startDate, endDate).filter(
    (date) => getWorkDay(scheduleWithoutLeave, date).nonWorkingReason === null,
  ).length;
}
