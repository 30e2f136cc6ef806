import type { Schema } from '@/lib/api/types';
import type {
  ClockEventChange,
  CorrectionChange,
  QueuedShift,
  QueueItem,
  ShiftChange,
} from '@/types/sync';

import { advanceShift, endShift, findSequenceError } from './clockSequence';
import { isMissingFromFetch, isPending, isShiftChange } from './queueItems';
import { listShiftProjects } from './shiftProjects';

type Flag = Schema<'ClockFlag'>;

function listFlags({ position, isLocating }: ClockEventChange): Flag[] {
  if (!position) return isLocating ? [] : ['no_location'];
  const flags: Flag[] = position.mocked ? ['mock_location'] : [];
  return position.isOutsideLocation ? [...flags, 'outside_location'] : flags;
}

function addFlags(shift: QueuedShift, flags: Flag[]): Flag[] {
  return [...new Set([...shift.flags, ...flags])];
}

function createShift(change: ShiftChange, employeeId: string): QueuedShift {
  return {
    ...change.project,
    id: change.shiftId,
    employeeId,
    workDate: change.workDate,
    startedAt: change.kind === 'clockEvent' ? change.at : change.startedAt,
    endedAt: null,
    breakStartedAt: null,
    breakSeconds: 0,
    workedSeconds: 0,
    clockedHours: 0,
    flags: [],
    events: [],
    corrections: [],
  };
}

function applyEvent(shift: QueuedShift, change: ClockEventChange): QueuedShift {
  const { id, shiftId, type, at, position } = change;
  if (type !== 'in' && findSequenceError(shift, change)) return shift;
  const flags = listFlags(change);
  const event: Schema<'ClockEvent'> = {
    id,
    shiftId,
    type,
    at,
    employeeId: shift.employeeId,
    projectId: shift.projectId,
    workDate: shift.workDate,
    latitude: position?.latitude ?? null,
    longitude: position?.longitude ?? null,
    distanceM: position?.distanceM ?? null,
    noLocation: !position,
    flags,
    syncedAt: at,
  };
  const advanced = type === 'in' ? shift : advanceShift(shift, change);
  return { ...advanced, events: [...shift.events, event], flags: addFlags(shift, flags) };
}

function applyCorrection(shift: QueuedShift, change: CorrectionChange): QueuedShift {
  const { id, shiftId, project, startedAt, endedAt, breakMinutes, reason, createdAt } = change;
  const { projectId } = project;
  const correction = {
    id,
    shiftId,
    projectId,
    startedAt,
    endedAt,
    breakMinutes,
    reason,
    createdAt,
  };
  const corrected = {
    ...shift,
    ...project,
    workDate: change.workDate,
    startedAt,
    breakStartedAt: null,
    breakSeconds: breakMinutes * 60,
    flags: addFlags(shift, ['corrected']),
    corrections: [...shift.corrections, correction],
    previousProjects: listShiftProjects(shift).filter((other) => other.projectId !== projectId),
  };
  return endShift(corrected, endedAt);
}

/**
 * Returns `serverShifts` with the changes of `items` applied, oldest first. A change that a shift
 * already has is skipped, and so is one whose shift is unknown.
 */
export function applyShiftChanges(
  serverShifts: QueuedShift[],
  items: QueueItem[],
  employeeId: string,
): QueuedShift[] {
  const shifts = new Map(serverShifts.map((shift) => [shift.id, shift]));
  for (const item of items.filter(isShiftChange)) {
    const startsShift = item.id === item.shiftId;
    const shift = shifts.get(item.shiftId) ?? (startsShift && createShift(item, employeeId));
    if (!shift || [...shift.events, ...shift.corrections].some(({ id }) => id === item.id))
      continue;
    const changed =
      item.kind === 'clockEvent' ? applyEvent(shift, item) : applyCorrection(shift, item);
    const pendingIds = [...(shift.pendingIds ?? []), ...(isPending(item) ? [item.id] : [])];
    shifts.set(shift.id, { ...changed, pendingIds });
  }
  return [...shifts.values()].sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
}

/** Returns the server's shifts as they will be once the queue has been uploaded. */
export function applyQueuedShifts(
  serverShifts: QueuedShift[],
  items: QueueItem[],
  fetchedAt: number,
  employeeId: string,
): QueuedShift[] {
  const missingItems = items.filter((item) => isMissingFromFetch(item, fetchedAt));
  return applyShiftChanges(serverShifts, missingItems, employeeId);
}
