// The server's rules for an entry, applied before it is queued so that a refusal shows at once.

import type { Schema } from '@/lib/api/types';
import type { EntryValues } from '@/types/sync';

import { getWeekEnd } from '../calendarDate';
import { findProject, getIneligibilityCode, type IneligibilityCode } from '../eligibleProjects';
import type { QueuedEntry } from '../queuedEntries';
import type { MySchedule } from '../workCalendar';
import { getToday } from '../zonedTime';
import { MAX_DAILY_HOURS, sumHours } from './hours';

export type TimeReport = Schema<'TimeReport'>;

/** One of the user's weeks, with the queued changes applied. */
export type TimesheetWeek = {
  weekStart: string;
  schedule: MySchedule;
  entries: QueuedEntry[];
  /** Null until the server has the week's first entry. */
  report: TimeReport | null;
};

export type EntryRefusalCode =
  IneligibilityCode | 'report_locked' | 'date_too_far_ahead' | 'daily_hours_exceeded';

type RuleContext = { schedule: MySchedule; entries: EntryValues[]; report: TimeReport | null };

export function isLocked(report: TimeReport | null): boolean {
  return report?.status === 'submitted' || report?.status === 'approved';
}

export function selectByDate<Row extends { workDate: string }>(rows: Row[], date: string): Row[] {
  return rows.filter(({ workDate }) => workDate === date);
}

/** Returns the last date on which any of the user's projects takes an entry now. */
export function getLatestEntryDate(schedule: MySchedule): string {
  const timeZones = new Set(schedule.assignments.map(({ timeZone }) => timeZone));
  return [...timeZones]
    .map((timeZone) => getWeekEnd(getToday(timeZone)))
    .reduce((a, b) => (a > b ? a : b), getWeekEnd(getToday(schedule.timeZone)));
}

export function isMoved(entry: EntryValues, previous?: EntryValues): boolean {
  return entry.projectId !== previous?.projectId || entry.workDate !== previous.workDate;
}

/** Returns the code with which the server would refuse `entry`, an edit of `previous`, or null. */
export function findEntryRefusal(
  { schedule, entries, report }: RuleContext,
  entry: EntryValues,
  previous?: EntryValues,
): EntryRefusalCode | null {
  if (isLocked(report)) return 'report_locked';
  // An entry on a project that was closed later can still be reduced or reworded.
  if (previous && !isMoved(entry, previous) && entry.hours <= previous.hours) return null;

  const ineligibilityCode = getIneligibilityCode(schedule, entry.projectId, entry.workDate);
  if (ineligibilityCode) return ineligibilityCode;
  const { timeZone } = findProject(schedule, entry.projectId) ?? schedule;
  if (entry.workDate > getWeekEnd(getToday(timeZone))) return 'date_too_far_ahead';
  const otherEntries = selectByDate(entries, entry.workDate).filter(({ id }) => id !== entry.id);
  return sumHours(otherEntries) + entry.hours > MAX_DAILY_HOURS ? 'daily_hours_exceeded' : null;
}
