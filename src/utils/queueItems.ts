import type { Change, EntryChange, QueueItem, ShiftChange } from '@/types/sync';

import { getWeekStart } from './calendarDate';

const MAX_UPLOADED_COUNT = 200;
const MAX_UPLOADED_AGE_MS = 14 * 86_400_000;

/** The unsent changes of one shift or one entry, which the user sees and repairs as one item. */
export type ItemGroup = {
  subjectId: string;
  items: [QueueItem, ...QueueItem[]];
  /** The first refusal, from which later ones follow. Null while the group is pending. */
  code: string | null;
};

export function isShiftChange<C extends Change>(change: C): change is Extract<C, ShiftChange> {
  return change.kind === 'clockEvent' || change.kind === 'correction';
}

export function isEntryChange<C extends Change>(change: C): change is Extract<C, EntryChange> {
  return !isShiftChange(change);
}

export function isPending(item: QueueItem): boolean {
  return item.delivery.status === 'pending';
}

export function isRefused(item: QueueItem): boolean {
  return item.delivery.status === 'refused';
}

export function isUnsynced(item: QueueItem): boolean {
  return item.delivery.status !== 'uploaded';
}

/** Returns the id of the shift or the entry that `change` is about. */
export function getSubjectId(change: Change): string {
  return isShiftChange(change) ? change.shiftId : change.entry.id;
}

/** Lists the weeks that `change` affects: two for an entry that moves to another week. */
export function listWeekStarts(change: Change): string[] {
  const dates = [isShiftChange(change) ? change.workDate : change.entry.workDate];
  if (change.kind === 'entryUpdate') dates.push(change.previous.workDate);
  return dates.map(getWeekStart);
}

/** Whether server rows that were fetched at `fetchedAt` may lack the item's change. */
export function isMissingFromFetch({ delivery }: QueueItem, fetchedAt: number): boolean {
  return delivery.status === 'uploaded'
    ? delivery.uploadedAt >= fetchedAt
    : delivery.status === 'pending';
}

export function groupBySubject(items: QueueItem[]): ItemGroup[] {
  const groups = new Map<string, ItemGroup>();
  for (const item of items) {
    const subjectId = getSubjectId(item);
    const code = item.delivery.status === 'refused' ? item.delivery.code : null;
    const group = groups.get(subjectId);
    if (group) group.items.push(item);
    else groups.set(subjectId, { subjectId, items: [item], code });
  }
  return [...groups.values()];
}

export function removeRefused(items: QueueItem[], subjectId: string): QueueItem[] {
  return items.filter((item) => !isRefused(item) || getSubjectId(item) !== subjectId);
}

/** Drops all uploaded items but the recent ones. */
export function pruneUploaded(items: QueueItem[], now: number): QueueItem[] {
  const isRecent = ({ delivery }: QueueItem): boolean =>
    delivery.status === 'uploaded' && now - delivery.uploadedAt < MAX_UPLOADED_AGE_MS;
  const kept = new Set(items.filter(isRecent).slice(-MAX_UPLOADED_COUNT));
  return items.filter((item) => isUnsynced(item) || kept.has(item));
}
