import type { EntryValues } from '@/types/sync';
import type { WeekStatus } from '@/types/timesheet';

import { addDays, countDaysBetween, getWeekStart } from '../calendarDate';
import { getShiftInterval, hasWorkingDay, listWorkWeek, type MySchedule } from '../workCalendar';
import type { TimeReport } from './entryRules';

export type WeekSummary = { weekStart: string; status: WeekStatus; totalHours: number };

export type ProjectRow = { projectId: string; projectCode: string; entries: EntryValues[] };

/** A week without hours is called out for this long; one with hours, until it is submitted. */
const MISSING_CALLOUT_DAYS = 28;

/** Groups entries into the rows of the week table, by project code. */
export function groupByProject(entries: EntryValues[]): ProjectRow[] {
  const projectCodesById = new Map(entries.map((entry) => [entry.projectId, entry.projectCode]));
  return [...projectCodesById]
    .map(([projectId, projectCode]) => ({
      projectId,
      projectCode,
      entries: entries.filter((entry) => entry.projectId === projectId),
    }))
    .sort((a, b) => a.projectCode.localeCompare(b.projectCode));
}

/** Lists the weeks from that of `lastDate` back to that of `firstDate`. */
export function summarizeWeeks(
  schedule: MySchedule,
  reports: TimeReport[],
  firstDate: string,
  lastDate: string,
): WeekSummary[] {
  const reportsByWeek = new Map(reports.map((report) => [report.weekStart, report]));
  const lastWeekStart = getWeekStart(lastDate);
  const weekCount = countDaysBetween(getWeekStart(firstDate), lastWeekStart) / 7 + 1;
  return Array.from({ length: weekCount }, (_, index): WeekSummary => {
    const weekStart = addDays(lastWeekStart, -7 * index);
    const report = reportsByWeek.get(weekStart);
    if (report && report.totalHours > 0) {
      return { weekStart, status: report.status, totalHours: report.totalHours };
    }
    const status = hasWorkingDay(schedule, weekStart) ? 'missing' : 'not_required';
    return { weekStart, status, totalHours: 0 };
  });
}

/** Lists the rejected weeks, then the earlier ones that were never submitted. */
export function selectWeeksToSubmit(
  weeks: WeekSummary[],
  schedule: MySchedule,
  today: string,
): WeekSummary[] {
  const thisWeekStart = getWeekStart(today);
  const isRecentAndScheduled = (weekStart: string): boolean =>
    countDaysBetween(weekStart, thisWeekStart) <= MISSING_CALLOUT_DAYS &&
    listWorkWeek(schedule, weekStart).some(({ shifts }) => shifts.length > 0);
  const isOverdue = ({ weekStart, status }: WeekSummary): boolean =>
    weekStart < thisWeekStart &&
    (status === 'draft' || (status === 'missing' && isRecentAndScheduled(weekStart)));
  return [...weeks.filter(({ status }) => status === 'rejected'), ...weeks.filter(isOverdue)];
}

/** Lists the week's dates with a scheduled shift that has not ended at `now` and was not clocked. */
export function listUpcomingShiftDates(
  schedule: MySchedule,
  weekStart: string,
  clockedShifts: { workDate: string; projectId: string }[],
  now: Date,
): string[] {
  const isClocked = (date: string, projectId: string): boolean =>
    clockedShifts.some((shift) => shift.workDate === date && shift.projectId === projectId);
  return listWorkWeek(schedule, weekStart)
    .filter(({ date, shifts }) =>
      shifts.some(
        (shift) => getShiftInterval(shift, date).end > now && !isClocked(date, shift.projectId),
      ),
    )
    .map(({ date }) => date);
}
