import { useMemo } from 'react';

import type { EntryValues } from '@/types/sync';
import { isDateInRange } from '@/utils/calendarDate';
import { applyQueuedEntries, type QueuedEntry } from '@/utils/queuedEntries';

import { useQueueItems } from './useQueueItems';

/** The entries of a date range with the queue applied. `fetchedAt` is the query's `dataUpdatedAt`. */
export function useQueuedEntries(
  serverRows: EntryValues[] | undefined,
  fetchedAt: number,
  from: string,
  to: string,
): QueuedEntry[] {
  const items = useQueueItems();
  return useMemo(
    () =>
      applyQueuedEntries(serverRows ?? [], items, fetchedAt).filter(({ workDate }) =>
        isDateInRange(workDate, from, to),
      ),
    [serverRows, items, fetchedAt, from, to],
  );
}
