// The one write path for clock events, corrections and entries. Each action resolves once its
// change is on the phone's disk, and starts an upload that it does not await.

import { createId } from '@/lib/ids';
import { updateQueue, useQueueStore } from '@/store/queue';
import type {
  Change,
  ClockEventChange,
  CorrectionChange,
  EntryValues,
  EventPosition,
  QueueItem,
} from '@/types/sync';
import { getChangedFields } from '@/utils/queuedEntries';
import {
  getSubjectId,
  groupBySubject,
  isInWeek,
  isPending,
  isRefused,
  removeRefused,
} from '@/utils/queueItems';

import { holdClockUpload } from './position';
import { uploadQueue } from './upload';

type EntryUpdate = Extract<Change, { kind: 'entryUpdate' }>;
export type WeekUploadResult = 'uploaded' | 'refused' | 'offline';

function toPendingItem(change: Change): QueueItem {
  return { ...change, delivery: { status: 'pending' } };
}

async function changeQueue(
  accountId: string,
  update: (items: QueueItem[]) => QueueItem[],
): Promise<void> {
  await updateQueue(accountId, update);
  void uploadQueue(accountId);
}

/** Queues the events of one tap. Their upload waits for `locate`, which gives each its position. */
export function enqueueClockEvents(
  accountId: string,
  events: ClockEventChange[],
  locate: (event: ClockEventChange) => Promise<EventPosition | null>,
): Promise<void> {
  const added = events.map((event) => toPendingItem({ ...event, isLocating: true }));
  const write = changeQueue(accountId, (items) => [...items, ...added]);

  async function storePositions(): Promise<void> {
    const positions = new Map<string, EventPosition | null>();
    for (const event of events) positions.set(event.id, await locate(event));
    await updateQueue(accountId, (items) =>
      items.map((item) => {
        const position = positions.get(item.id);
        return position === undefined ? item : { ...item, position, isLocating: false };
      }),
    );
  }
  holdClockUpload(storePositions());
  return write;
}

/** Queues `correction` in place of whatever was refused of the shift `repairedShiftId`. */
export function enqueueCorrection(
  accountId: string,
  correction: CorrectionChange,
  repairedShiftId = correction.shiftId,
): Promise<void> {
  return changeQueue(accountId, (items) => [
    ...removeRefused(items, repairedShiftId),
    toPendingItem(correction),
  ]);
}

/** Keeps a caller's other fields out of the stored format. */
function toEntryValues(entry: EntryValues): EntryValues {
  const { id, projectId, projectCode, projectName, workDate, hours, description, billable } = entry;
  return { id, projectId, projectCode, projectName, workDate, hours, description, billable };
}

/** Creating the id of a refused entry again is its repair, and replaces its refused changes. */
function appendEntryCreate(items: QueueItem[], entry: EntryValues): QueueItem[] {
  const change: Change = { kind: 'entryCreate', id: createId(), entry: toEntryValues(entry) };
  return [...removeRefused(items, entry.id), toPendingItem(change)];
}

export function enqueueEntryCreates(accountId: string, entries: EntryValues[]): Promise<void> {
  return changeQueue(accountId, (items) => entries.reduce(appendEntryCreate, items));
}

/** An edit repairs a refused one only if it sets each field that the refused one changed. */
function isRepairedBy(item: QueueItem, update: EntryUpdate): boolean {
  if (!isRefused(item) || getSubjectId(item) !== update.entry.id) return false;
  const editedFields = getChangedFields(update.previous, update.entry);
  return (
    item.kind === 'entryUpdate' &&
    Object.keys(getChangedFields(item.previous, item.entry)).every((name) => name in editedFields)
  );
}

export function enqueueEntryUpdate(
  accountId: string,
  previous: EntryValues,
  entry: EntryValues,
): Promise<void> {
  const update: EntryUpdate = {
    kind: 'entryUpdate',
    id: createId(),
    entry: toEntryValues(entry),
    previous: toEntryValues(previous),
  };
  return changeQueue(accountId, (items) => {
    const refusal = groupBySubject(items.filter(isRefused)).find(
      ({ subjectId }) => subjectId === entry.id,
    );
    if (refusal?.items[0].kind === 'entryCreate') return appendEntryCreate(items, entry);
    // The entry was deleted elsewhere, and creating its id again would change nothing.
    if (refusal?.code === 'not_found') {
      return appendEntryCreate(removeRefused(items, entry.id), { ...entry, id: createId() });
    }
    return [...items.filter((item) => !isRepairedBy(item, update)), toPendingItem(update)];
  });
}

export function enqueueEntryDelete(accountId: string, entry: EntryValues): Promise<void> {
  const change: Change = { kind: 'entryDelete', id: createId(), entry: toEntryValues(entry) };
  return changeQueue(accountId, (items) => [...items, toPendingItem(change)]);
}

/** Moves the refused changes of a shift or an entry to the end of the queue, unchanged. */
export function retryRefused(accountId: string, subjectId: string): Promise<void> {
  return changeQueue(accountId, (items) => [
    ...removeRefused(items, subjectId),
    ...items
      .filter((item) => isRefused(item) && getSubjectId(item) === subjectId)
      .map(toPendingItem),
  ]);
}

export function discardRefused(accountId: string, subjectId: string): Promise<void> {
  return updateQueue(accountId, (items) => removeRefused(items, subjectId));
}

/** Uploads the queue and reports what became of the week's items. */
export async function uploadWeek(accountId: string, weekStart: string): Promise<WeekUploadResult> {
  await uploadQueue(accountId);
  const weekItems = useQueueStore.getState().items.filter((item) => isInWeek(item, weekStart));
  if (weekItems.some(isRefused)) return 'refused';
  return weekItems.some(isPending) ? 'offline' : 'uploaded';
}
