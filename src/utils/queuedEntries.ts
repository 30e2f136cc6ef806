import type { EntryValues, QueueItem } from '@/types/sync';

import { isEntryChange, isMissingFromFetch, isPending } from './queueItems';

export type QueuedEntry = EntryValues & { isPending: boolean };

/** Returns the fields of `entry` that differ from `previous`. */
export function getChangedFields(previous: EntryValues, entry: EntryValues): Partial<EntryValues> {
  return Object.fromEntries(
    Object.entries(entry).filter(
      ([field, value]) => previous[field as keyof EntryValues] !== value,
    ),
  );
}

/** Returns the server's entries as they will be once the queue has been uploaded. */
export function applyQueuedEntries(
  serverRows: EntryValues[],
  items: QueueItem[],
  fetchedAt: number,
): QueuedEntry[] {
  const entries = new Map(serverRows.map((row) => [row.id, { ...row, isPending: false }]));
  for (const item of items.filter(isEntryChange)) {
    if (!isMissingFromFetch(item, fetchedAt)) continue;
    const { id } = item.entry;
    if (item.kind === 'entryDelete') {
      entries.delete(id);
      continue;
    }
    const changes = item.kind === 'entryUpdate' && getChangedFields(item.previous, item.entry);
    entries.set(id, { ...(entries.get(id) ?? item.entry), ...changes, isPending: isPending(item) });
  }
  return [...entries.values()];
}
