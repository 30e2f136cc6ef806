import type { EntryValues } from '@/types/sync';
import type { WeekStatus } from '@/types/timesheet';

import { addDays, countDaysBetween, getWeekStart } from '../calendarDate';
import { getShiftInterval, hasWorkingDay, listWorkWeek, type MySchedule } from '../workCalendar';
import { isLocked, type TimeReport } from './entryRules';

export type WeekSummary = { weekStart: string; status: WeekStatus; totalHours: number };

type ProjectRow = Pick<EntryValues, 'projectId' | 'projectCode' | 'projectName'> & {
  entries: EntryValues[];
};

/** A week without hours is overdue for this many days; one with hours, until it is submitted. */
const MISSING_OVERDUE_DAY_COUNT = 28;

/** Groups entries into the rows of the week table, by project code. */
export function groupByProject(entries: EntryValues[]): ProjectRow[] {
  const lastEntriesByProject = new Map(entries.map((entry) => [entry.projectId, entry]));
  return [...lastEntriesByProject.values()]
    .map(({ projectId, projectCode, projectName }) => ({
      projectId,
      projectCode,
      projectName,
      entries: entries.filter((entry) => entry.projectId === projectId),
    }))
    .sort((a, b) => a.projectCode.localeCompare(b.projectCode));
}

/**
 * Lists the weeks from that of `lastDate` back to that of `firstDate`. `pendingTotalsByWeek` replaces
 * the totals of editable weeks.
 */
export function summarizeWeeks(
  schedule: MySchedule,
  reports: TimeReport[],
  firstDate: string,
  lastDate: string,
  pendingTotalsByWeek = new Map<string, number>(),
): WeekSummary[] {
  const reportsByWeek = new Map(reports.map((report) => [report.weekStart, report]));
  const lastWeekStart = getWeekStart(lastDate);
  const weekCount = countDaysBetween(getWeekStart(firstDate), lastWeekStart) / 7 + 1;
  return Array.from({ length: weekCount }, (_, index): WeekSummary => {
    const weekStart = addDays(lastWeekStart, -7 * index);
    const report = reportsByWeek.get(weekStart) ?? null;
    const pendingTotal = isLocked(report) ? undefined : pendingTotalsByWeek.get(weekStart);
    const totalHours = pendingTotal ?? report?.totalHours ?? 0;
    if (totalHours > 0) return { weekStart, status: report?.status ?? 'draft', totalHours };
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
    countDaysBetween(weekStart, thisWeekStart) <= MISSING_OVERDUE_DAY_COUNT &&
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
