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
    const entries = await Promise.all(events.map(async (e) => [e.id, await locate(e)] as const));
    const positions = new Map(entries);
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

/** A new change of an entry is its repair, and replaces its refused changes. */
function appendEntryChange(items: QueueItem[], entryId: string, change: Change): QueueItem[] {
  return [...removeRefused(items, entryId), toPendingItem(change)];
}

export function enqueueEntryCreates(accountId: string, entries: EntryValues[]): Promise<void> {
  return changeQueue(accountId, (items) =>
    entries.map(toEntryValues).reduce((result, entry) => {
      return appendEntryChange(result, entry.id, { kind: 'entryCreate', id: createId(), entry });
    }, items),
  );
}

export function enqueueEntryUpdate(
  accountId: string,
  previous: EntryValues,
  edited: EntryValues,
): Promise<void> {
  return changeQueue(accountId, (items) => {
    const [id, entry] = [createId(), toEntryValues(edited)];
    const refusal = groupBySubject(items.filter(isRefused)).find((g) => g.subjectId === entry.id);
    let change: Change = { kind: 'entryUpdate', id, entry, previous: toEntryValues(previous) };
    if (refusal?.items[0].kind === 'entryCreate') {
      change = { kind: 'entryCreate', id, entry };
    } else if (refusal?.code === 'not_found') {
      // The entry was deleted elsewhere, and creating its id again would change nothing.
      change = { kind: 'entryCreate', id, entry: { ...entry, id: createId() } };
    }
    return appendEntryChange(items, entry.id, change);
  });
}

export function enqueueEntryDelete(accountId: string, entry: EntryValues): Promise<void> {
  const change: Change = { kind: 'entryDelete', id: createId(), entry: toEntryValues(entry) };
  return changeQueue(accountId, (items) => appendEntryChange(items, entry.id, change));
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
