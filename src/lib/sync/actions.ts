// The one write path for clock events, corrections and entries. Each action resolves once its
// change is on the phone's disk, and starts an upload that it does not await.

import { createId } from '@/lib/ids';
import { updateQueue } from '@/store/queue';
import type {
  Change,
  ClockEventChange,
  CorrectionChange,
  EntryValues,
  EventPosition,
  QueueItem,
} from '@/types/sync';
import { getChangedFields } from '@/utils/queuedEntries';
import { getSubjectId, groupBySubject, isRefused, removeRefused } from '@/utils/queueItems';

import { trackPositionWrite } from './positionWrites';
import { uploadQueue } from './upload';

type EntryUpdate = Extract<Change, { kind: 'entryUpdate' }>;

function toPendingItem(change: Change): QueueItem {
  return { ...change, delivery: { status: 'pending' } };
}

async function updateQueueAndUpload(
  accountId: string,
  update: (items: QueueItem[]) => QueueItem[],
): Promise<void> {
  await updateQueue(accountId, update);
  void uploadQueue(accountId);
}

type LocateEvent = (event: ClockEventChange) => Promise<EventPosition | null>;

async function storePositions(
  accountId: string,
  events: ClockEventChange[],
  locateEvent: LocateEvent,
): Promise<void> {
  const positionsById = new Map<string, EventPosition | null>();
  for (const event of events) positionsById.set(event.id, await locateEvent(event));
  await updateQueue(accountId, (items) =>
    items.map((item) => {
      const position = positionsById.get(item.id);
      return position === undefined ? item : { ...item, position, isLocating: false };
    }),
  );
}

/** Queues the events of one tap at once. Their upload awaits the positions from `locateEvent`. */
export function enqueueClockEvents(
  accountId: string,
  events: ClockEventChange[],
  locateEvent: LocateEvent,
): Promise<void> {
  const newItems = events.map((event) => toPendingItem({ ...event, isLocating: true }));
  const eventWrite = updateQueueAndUpload(accountId, (items) => [...items, ...newItems]);
  trackPositionWrite(storePositions(accountId, events, locateEvent));
  return eventWrite;
}

/** Queues `correction` in place of the refused changes of the shift `repairedShiftId`. */
export function enqueueCorrection(
  accountId: string,
  correction: CorrectionChange,
  repairedShiftId = correction.shiftId,
): Promise<void> {
  return updateQueueAndUpload(accountId, (items) => [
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
  return updateQueueAndUpload(accountId, (items) => entries.reduce(appendEntryCreate, items));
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
  return updateQueueAndUpload(accountId, (items) => {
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
  return updateQueueAndUpload(accountId, (items) => [...items, toPendingItem(change)]);
}

/** Moves the refused changes of a shift or an entry to the end of the queue, unchanged. */
export function retryRefused(accountId: string, subjectId: string): Promise<void> {
  return updateQueueAndUpload(accountId, (items) => [
    ...removeRefused(items, subjectId),
    ...items
      .filter((item) => isRefused(item) && getSubjectId(item) === subjectId)
      .map(toPendingItem),
  ]);
}

export function discardRefused(accountId: string, subjectId: string): Promise<void> {
  return updateQueue(accountId, (items) => removeRefused(items, subjectId));
}
