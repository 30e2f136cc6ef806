import { useMemo } from 'react';

import { useQueueStore } from '@/store/queue';
import type { QueueItem } from '@/types/sync';
import { groupBySubject, isPending, isRefused, type ItemGroup } from '@/utils/queueItems';

/** The signed-in employee's queue, oldest first. */
export function useQueueItems(): QueueItem[] {
  return useQueueStore((queue) => queue.items);
}

/** The shifts and entries that have changes which the server lacks. */
export function useUnsyncedGroups(): { pending: ItemGroup[]; refused: ItemGroup[] } {
  const items = useQueueItems();
  return useMemo(
    () => ({
      pending: groupBySubject(items.filter(isPending)),
      refused: groupBySubject(items.filter(isRefused)),
    }),
    [items],
  );
}
