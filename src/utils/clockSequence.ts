// The offline implementation of the server's clock sequence. Both are tested with its file of cases.

import type { Schema } from '@/lib/api/types';

type Shift = Schema<'Shift'>;

type ClockStatus = 'off' | 'working' | 'onBreak';
type SequenceCode = 'shift_closed' | 'event_out_of_order' | 'break_open' | 'no_open_break';
type Tap = Pick<Schema<'ClockEvent'>, 'type' | 'at'>;

/** After this long, an open shift counts 0 h until its owner states the real end. */
const MAX_OPEN_SHIFT_MS = 16 * 3_600_000;

/** Subtracts whole seconds, as the server does. */
export function countSeconds(start: string, end: string | number): number {
  return Math.floor(new Date(end).getTime() / 1000) - Math.floor(Date.parse(start) / 1000);
}

export function getLastEventTime(shift: Shift): number {
  return Date.parse(shift.endedAt ?? shift.events.at(-1)?.at ?? shift.startedAt);
}

/** Returns why a break or a clock-out cannot follow the shift's events, or null when it can. */
export function findSequenceError(shift: Shift, { type, at }: Tap): SequenceCode | null {
  if (shift.endedAt) return 'shift_closed';
  if (Date.parse(at) < getLastEventTime(shift)) return 'event_out_of_order';
  if (shift.breakStartedAt) return type === 'break_end' ? null : 'break_open';
  return type === 'break_end' ? 'no_open_break' : null;
}

export function endShift<S extends Shift>(shift: S, endedAt: string): S {
  const workedSeconds = countSeconds(shift.startedAt, endedAt) - shift.breakSeconds;
  return { ...shift, endedAt, workedSeconds, clockedHours: Math.round(workedSeconds / 36) / 100 };
}

/** Applies the times of an event for which `findSequenceError` is null. */
export function advanceShift<S extends Shift>(shift: S, { type, at }: Tap): S {
  if (type === 'out') return endShift(shift, at);
  if (!shift.breakStartedAt) return { ...shift, breakStartedAt: at };
  const breakSeconds = shift.breakSeconds + countSeconds(shift.breakStartedAt, at);
  return { ...shift, breakStartedAt: null, breakSeconds };
}

export function findOpenShift<S extends Shift>(shifts: S[]): S | undefined {
  return shifts.filter((shift) => !shift.endedAt).at(-1);
}

export function getClockStatus(openShift: Shift | undefined): ClockStatus {
  if (!openShift) return 'off';
  return openShift.breakStartedAt ? 'onBreak' : 'working';
}

export function isForgotten(shift: Shift, now: number): boolean {
  return !shift.endedAt && now - Date.parse(shift.startedAt) > MAX_OPEN_SHIFT_MS;
}

/** Sums the clocked time of `shifts`, with an open one counted up to `now` unless it is forgotten. */
export function sumWorkedSeconds(shifts: Shift[], now: number): number {
  return shifts.reduce((total, shift) => {
    if (shift.endedAt || isForgotten(shift, now)) return total + shift.workedSeconds;
    const elapsedSeconds = countSeconds(shift.startedAt, shift.breakStartedAt ?? now);
    return total + Math.max(0, elapsedSeconds - shift.breakSeconds);
  }, 0);
}
