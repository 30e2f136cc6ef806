import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useMySchedule } from '@/hooks/schedule/useMySchedule';
import { useMe } from '@/hooks/useMe';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { useToday } from '@/hooks/useToday';
import { api, type Schema } from '@/lib/api';
import type { TimeReport } from '@/utils/timesheet/entryRules';
import { summarizeWeeks, type WeekSummary } from '@/utils/timesheet/weeks';
import { getDateInZone } from '@/utils/zonedTime';

import type { QueryState } from './queryState';
import { usePendingWeekTotals } from './useEntries';

export async function fetchWeekReport(
  employeeId: string,
  weekStart: string,
  signal?: AbortSignal,
): Promise<TimeReport | null> {
  const { items } = await api.get('/time-reports', { query: { employeeId, weekStart }, signal });
  return items[0] ?? null;
}

/** The user's reports, newest first. Available offline. */
export function useMyReports(): PagedList<TimeReport> {
  const { id: employeeId } = useMe();
  return usePagedList('/time-reports', { query: { employeeId }, meta: { persist: true } });
}

/** The user's report of one week, or null. Only a week beyond the loaded pages costs a request. */
export function useWeekReport(weekStart: string): QueryState<TimeReport | null> {
  const { id: employeeId } = useMe();
  const { items, hasMore, error, isFetching, refetch } = useMyReports();
  const isBeyondPages = hasMore && weekStart < (items?.at(-1)?.weekStart ?? '');
  const weekQuery = useQuery({
    queryKey: ['time-reports', 'week', employeeId, weekStart],
    queryFn: ({ signal }) => fetchWeekReport(employeeId, weekStart, signal),
    enabled: isBeyondPages,
  });
  if (isBeyondPages) return weekQuery;
  const data = items && (items.find((report) => report.weekStart === weekStart) ?? null);
  return { data, error, isFetching, refetch };
}

/** The user's weeks with their status, from this one back to the first on this server. */
export function useWeekSummaries(): PagedList<WeekSummary> {
  const { firm, hireDate } = useMe();
  const today = useToday();
  const scheduleQuery = useMySchedule();
  const reports = useMyReports();
  const pendingTotals = usePendingWeekTotals();
  const { items: reportItems, hasMore } = reports;
  const schedule = scheduleQuery.data;

  const items = useMemo(() => {
    if (!schedule || !reportItems) return undefined;
    const firmStart = getDateInZone(firm.createdAt, firm.timeZone);
    const startDate = hireDate > firmStart ? hireDate : firmStart;
    const oldestWeek = reportItems.at(-1)?.weekStart ?? startDate;
    const firstDate = hasMore || oldestWeek < startDate ? oldestWeek : startDate;
    return summarizeWeeks(schedule, reportItems, firstDate, today, pendingTotals);
  }, [schedule, reportItems, hasMore, firm, hireDate, today, pendingTotals]);

  return {
    ...reports,
    items,
    error: reports.error ?? scheduleQuery.error,
    refetch: () => Promise.all([reports.refetch(), scheduleQuery.refetch()]),
  };
}

export function useMyApprover(): UseQueryResult<Schema<'MyApprover'>> {
  return useQuery({
    queryKey: ['employees', 'my-approver'],
    queryFn: ({ signal }) => api.get('/me/approver', { signal }),
    meta: { persist: true },
  });
}
