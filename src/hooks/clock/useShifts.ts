import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useQueueItems } from '@/hooks/sync/useQueueItems';
import { useMe } from '@/hooks/useMe';
import { api, type Page, type Schema } from '@/lib/api';
import type { QueuedShift } from '@/types/sync';
import { isDateInRange } from '@/utils/calendarDate';
import { applyQueuedShifts } from '@/utils/queuedShifts';

const RECENT_SHIFT_COUNT = 30;

type ShiftsQuery = UseQueryResult<Page<Schema<'Shift'>>>;

type ShiftsResult = {
  /** Oldest first, with the queue applied. Without an answer of the server, the queue alone. */
  shifts: QueuedShift[];
  query: ShiftsQuery;
};

/** Its key has no date, so that the cache still answers after a week offline. */
function useRecentShiftsQuery(): ShiftsQuery {
  return useQuery({
    queryKey: ['shifts', 'recent'],
    queryFn: ({ signal }) => api.get('/shifts', { query: { limit: RECENT_SHIFT_COUNT }, signal }),
    meta: { persist: true },
  });
}

function useQueuedShifts({ data, dataUpdatedAt }: ShiftsQuery): QueuedShift[] {
  const { id } = useMe();
  const items = useQueueItems();
  return useMemo(
    () => applyQueuedShifts([...(data?.items ?? [])].reverse(), items, dataUpdatedAt, id),
    [data, items, dataUpdatedAt, id],
  );
}

/** The employee's latest shifts, which include the open one. */
export function useRecentShifts(): ShiftsResult {
  const query = useRecentShiftsQuery();
  return { shifts: useQueuedShifts(query), query };
}

/** The employee's shifts with a work date in the inclusive range. */
export function useShifts(from: string, to: string): ShiftsResult {
  const recentQuery = useRecentShiftsQuery();
  const oldestRecentShift = recentQuery.data?.nextCursor && recentQuery.data.items.at(-1);
  const needsOlderShifts = oldestRecentShift ? oldestRecentShift.workDate >= from : false;
  const rangeQuery: ShiftsQuery = useQuery({
    queryKey: ['shifts', { from, to }],
    queryFn: async ({ signal }) => ({
      items: await api.getAll('/shifts', { query: { from, to }, signal }),
    }),
    enabled: needsOlderShifts,
    meta: { persist: true },
  });

  const allShifts = useQueuedShifts(needsOlderShifts && rangeQuery.data ? rangeQuery : recentQuery);
  const shifts = useMemo(
    () => allShifts.filter(({ workDate }) => isDateInRange(workDate, from, to)),
    [allShifts, from, to],
  );
  return { shifts, query: needsOlderShifts ? rangeQuery : recentQuery };
}
