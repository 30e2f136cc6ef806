import type { Schema } from '@/lib/api';
import { createId } from '@/lib/ids';
import { writeQueue } from '@/lib/sync/storage';
import type { Change, ClockEventChange, EntryValues, QueuedShift, QueueItem } from '@/types/sync';
import { buildClockIn } from '@/utils/clockTaps';
import { applyShiftChanges } from '@/utils/queuedShifts';

import { buildMe } from './fixtures';
import { buildScheduleAssignment } from './scheduleFixtures';
import type { TestServer } from './server';

type Tap = [type: Schema<'ClockEventType'>, at: string];

/** The queued events of one shift on the default project. */
export function buildShiftEvents(startedAt: string, ...laterTaps: Tap[]): ClockEventChange[] {
  const clockIn = buildClockIn(createId(), buildScheduleAssignment(), Date.parse(startedAt));
  return [clockIn, ...laterTaps.map(([type, at]) => ({ ...clockIn, id: createId(), type, at }))];
}

/** A shift on the default project as the server returns it. */
export function buildShift(startedAt: string, ...laterTaps: Tap[]): QueuedShift {
  const items = buildShiftEvents(startedAt, ...laterTaps).map((event): QueueItem => {
    return { ...event, delivery: { status: 'uploaded', uploadedAt: 0 } };
  });
  return applyShiftChanges([], items, buildMe().id)[0]!;
}

export function buildEntryValues(overrides: Partial<EntryValues> = {}): EntryValues {
  const { projectId, projectCode, projectName } = buildScheduleAssignment();
  const fields = { workDate: '2027-01-14', hours: 8, description: 'Valve tests', billable: true };
  return { id: createId(), projectId, projectCode, projectName, ...fields, ...overrides };
}

/** Pending items, or items that were refused with `code`. */
export function toQueueItems(changes: Change[], code?: string): QueueItem[] {
  const delivery = code ? { status: 'refused' as const, code } : { status: 'pending' as const };
  return changes.map((change) => ({ ...change, delivery }));
}

/** Leaves `items` on the phone for the default employee. Call it before rendering. */
export function storeQueue(items: QueueItem[]): Promise<void> {
  return writeQueue(buildMe().id, items);
}

/** Makes the server reject every clock event with `code`, or accept them all without it. */
export function answerClockEvents(server: TestServer, code?: string): TestServer {
  const status = code ? ('rejected' as const) : ('created' as const);
  return server.on('post', '/clock-events', ({ body }) => ({
    results: body.events.map(({ id }) => ({ id, status, code })),
  }));
}

export function listSentEvents(server: TestServer): Schema<'ClockEventInput'>[] {
  return server.getRequests('post', '/clock-events').flatMap(({ body }) => body.events);
}
