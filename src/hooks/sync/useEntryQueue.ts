import { useMemo } from 'react';

import { useMe } from '@/hooks/useMe';
import { enqueueEntryCreates, enqueueEntryDelete, enqueueEntryUpdate } from '@/lib/sync/actions';
import type { EntryValues } from '@/types/sync';

/** Each action resolves once its change is on the phone's disk. */
type EntryQueue = {
  createEntries(entries: EntryValues[]): Promise<void>;
  updateEntry(previous: EntryValues, entry: EntryValues): Promise<void>;
  deleteEntry(entry: EntryValues): Promise<void>;
};

export function useEntryQueue(): EntryQueue {
  const { id } = useMe();
  return useMemo(
    () => ({
      createEntries: (entries) => enqueueEntryCreates(id, entries),
      updateEntry: (previous, entry) => enqueueEntryUpdate(id, previous, entry),
      deleteEntry: (entry) => enqueueEntryDelete(id, entry),
    }),
    [id],
  );
}
