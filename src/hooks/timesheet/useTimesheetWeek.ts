import { useMySchedule } from '@/hooks/schedule/useMySchedule';
import type { TimesheetWeek } from '@/utils/timesheet/entryRules';

import type { QueryState } from './queryState';
import { useRecentEntriesQuery, useWeekEntries } from './useEntries';
import { useMyReports, useWeekReport } from './useReports';

export function useTimesheetWeek(weekStart: string): QueryState<TimesheetWeek> {
  const scheduleQuery = useMySchedule();
  const entriesQuery = useWeekEntries(weekStart);
  const reportQuery = useWeekReport(weekStart);
  const queries = [scheduleQuery, entriesQuery, reportQuery];

  const schedule = scheduleQuery.data;
  const entries = entriesQuery.data;
  const report = reportQuery.data;
  return {
    data:
      schedule && entries && report !== undefined
        ? { weekStart, schedule, entries, report }
        : undefined,
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

/** Keeps the recent weeks cached, so that Day and Week open offline without an earlier visit. */
export function useTimesheetCache(): void {
  useRecentEntriesQuery();
  useMyReports();
}
