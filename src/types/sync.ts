// These types are the queue's stored format. An incompatible change needs a migration in
// src/lib/sync/storage.ts.

import type { Schema } from '@/lib/api/types';

import type { Position } from './services';

export type EntryValues = {
  id: string;
  projectId: string;
  projectCode: string;
  projectName: string;
  workDate: string;
  hours: number;
  description: string;
  billable: boolean;
};

/** What a shift shows of its project before the server knows the shift. */
export type ShiftProject = Pick<
  Schema<'Shift'>,
  'projectId' | 'projectCode' | 'projectName' | 'workLocationName' | 'timeZone'
>;

export type EventPosition = Position & { distanceM: number | null; isOutsideLocation: boolean };

type ShiftChangeBase = { id: string; shiftId: string; workDate: string; project: ShiftProject };

export type ClockEventChange = ShiftChangeBase & {
  kind: 'clockEvent';
  type: Schema<'ClockEventType'>;
  at: string;
  position: EventPosition | null;
  /** The position may still arrive. */
  isLocating?: boolean;
};

export type ShiftTimes = { startedAt: string; endedAt: string; breakMinutes: number };

/** It adds a shift when `shiftId` is its own `id`. */
export type CorrectionChange = ShiftChangeBase &
  ShiftTimes & { kind: 'correction'; reason: string; createdAt: string };

/** The `id` of an update is its `mutationId`. */
export type EntryChange = { id: string; entry: EntryValues } & (
  { kind: 'entryCreate' } | { kind: 'entryUpdate'; previous: EntryValues } | { kind: 'entryDelete' }
);

export type ShiftChange = ClockEventChange | CorrectionChange;
export type Change = ShiftChange | EntryChange;

export type Delivery =
  | { status: 'pending' }
  | { status: 'refused'; code: string }
  /** Kept for a while, because cached server rows can be older than `uploadedAt`. */
  | { status: 'uploaded'; uploadedAt: number };

export type QueueItem<C extends Change = Change> = C & { delivery: Delivery };

/** `pendingIds` names the shift's events and corrections that the server does not have yet. */
export type QueuedShift = Schema<'Shift'> & { pendingIds?: string[] };
