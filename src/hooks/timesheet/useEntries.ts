import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useQueuedEntries } from '@/hooks/sync/useQueuedEntries';
import { useQueueItems } from '@/hooks/sync/useQueueItems';
import { useMe } from '@/hooks/useMe';
import { useToday } from '@/hooks/useToday';
import { api, type Schema } from '@/lib/api';
import { addDays, getWeekEnd, getWeekStart, isDateInRange } from '@/utils/calendarDate';
import type { QueuedEntry } from '@/utils/queuedEntries';
import { isEntryChange, isPending, listWeekStarts } from '@/utils/queueItems';
import { sumHours } from '@/utils/timesheet/hours';
import { getToday } from '@/utils/zonedTime';

import type { QueryState } from './queryState';

type EntryRange = { from: string; items: Schema<'TimeEntry'>[] };

const RECENT_DAY_COUNT = 21;

function getRecentStart(today: string): string {
  return addDays(getWeekStart(today), -RECENT_DAY_COUNT);
}

/**
 * The user's entries from three weeks before this one. The key has no date and the range no end, so
 * the cached answer also covers a week that begins while the phone is offline.
 */
export function useRecentEntriesQuery(): UseQueryResult<EntryRange> {
  const { id: employeeId, firm } = useMe();
  return useQuery({
    queryKey: ['time-entries', 'recent', employeeId],
    async queryFn({ signal }) {
      const from = getRecentStart(getToday(firm.timeZone));
      const items = await api.getAll('/time-entries', { query: { employeeId, from }, signal });
      return { from, items };
    },
    meta: { persist: true },
  });
}

/** The user's entries of one week, with the queued changes applied. */
export function useWeekEntries(weekStart: string): QueryState<QueuedEntry[]> {
  const { id: employeeId } = useMe();
  const today = useToday();
  const weekEnd = getWeekEnd(weekStart);
  const recentQuery = useRecentEntriesQuery();
  const isRecent = weekStart >= (recentQuery.data?.from ?? getRecentStart(today));
  const weekQuery = useQuery({
    queryKey: ['time-entries', 'week', employeeId, weekStart],
    async queryFn({ signal }): Promise<EntryRange> {
      const query = { employeeId, from: weekStart, to: weekEnd };
      return { from: weekStart, items: await api.getAll('/time-entries', { query, signal }) };
    },
    enabled: !isRecent,
    meta: { persist: true },
  });

  const { data, dataUpdatedAt, error, isFetching, refetch } = isRecent ? recentQuery : weekQuery;
  const rows = useMemo(
    () => data?.items.filter(({ workDate }) => isDateInRange(workDate, weekStart, weekEnd)),
    [data, weekStart, weekEnd],
  );
  const entries = useQueuedEntries(rows, dataUpdatedAt, weekStart, weekEnd);
  return { data: rows && entries, error, isFetching, refetch };
}

/** The user's recent entries, newest first, with the queued changes applied. */
export function useRecentEntries(): QueuedEntry[] {
  const today = useToday();
  const { data, dataUpdatedAt } = useRecentEntriesQuery();
  // A project's time zone can already be in the next week.
  const to = addDays(getWeekEnd(today), 7);
  const entries = useQueuedEntries(data?.items, dataUpdatedAt, getRecentStart(today), to);
  return useMemo(
    () => [...entries].reverse().sort((a, b) => b.workDate.localeCompare(a.workDate)),
    [entries],
  );
}

/** The total hours of each recent week that has pending entry changes, by the week's start. */
export function usePendingWeekTotals(): Map<string, number> {
  const recentStart = getRecentStart(useToday());
  const entries = useRecentEntries();
  const items = useQueueItems();
  return useMemo(() => {
    const weekStarts = items.filter(isPending).filter(isEntryChange).flatMap(listWeekStarts);
    const totalsByWeek = new Map<string, number>();
    for (const weekStart of new Set(weekStarts)) {
      if (weekStart < recentStart) continue;
      const weekEntries = entries.filter(({ workDate }) => getWeekStart(workDate) === weekStart);
      totalsByWeek.set(weekStart, sumHours(weekEntries));
    }
    return totalsByWeek;
  }, [entries, items, recentStart]);
}
