import type { QueuedShift, ShiftTimes } from '@/types/sync';

import { addDays } from './calendarDate';
import { countSeconds } from './clockSequence';
import { isOvernight } from './workCalendar';
import { getDateInZone, getWallTime, toInstant, type WallTime } from './zonedTime';

export type ShiftFormValues = {
  projectId: string;
  /** The date of the start, in the project's zone. */
  date: string;
  startTime: string;
  endTime: string;
  breakMinutes: string;
  reason: string;
};

type ShiftFormError = {
  field: keyof ShiftFormValues;
  code: 'end_not_after_start' | 'event_in_future' | 'breaks_exceed_shift' | 'shift_overlap';
};

export function toShiftFormValues(shift: QueuedShift): ShiftFormValues {
  const start = getWallTime(shift.startedAt, shift.timeZone);
  return {
    projectId: shift.projectId,
    date: start.date,
    startTime: start.time,
    endTime: shift.endedAt ? getWallTime(shift.endedAt, shift.timeZone).time : '',
    breakMinutes: String(Math.round(shift.breakSeconds / 60)),
    reason: '',
  };
}

/**
 * Prefers the first of `knownInstants` that shows as `wallTime`. An unchanged time so keeps its
 * seconds and its side of a daylight saving change, and adjacent shifts touch without overlapping.
 */
function resolveInstant(
  wallTime: WallTime,
  timeZone: string,
  knownInstants: (string | null | undefined)[],
): string {
  const match = knownInstants.find((instant) => {
    const known = instant && getWallTime(instant, timeZone);
    return known && known.date === wallTime.date && known.time === wallTime.time;
  });
  return match ?? toInstant(wallTime, timeZone).toISOString();
}

/** An end time that is not after the start time is on the next day. */
export function toShiftTimes(
  values: ShiftFormValues,
  timeZone: string,
  edited: QueuedShift | undefined,
  others: QueuedShift[],
): ShiftTimes {
  const start = { date: values.date, time: values.startTime };
  const end = { date: addDays(values.date, isOvernight(values) ? 1 : 0), time: values.endTime };
  const knownStarts = [edited?.startedAt, ...others.map((other) => other.endedAt)];
  const knownEnds = [edited?.endedAt, ...others.map((other) => other.startedAt)];
  return {
    startedAt: resolveInstant(start, timeZone, knownStarts),
    endedAt: resolveInstant(end, timeZone, knownEnds),
    breakMinutes: Number(values.breakMinutes),
  };
}

export function countWorkedSeconds({ startedAt, endedAt, breakMinutes }: ShiftTimes): number {
  return countSeconds(startedAt, endedAt) - breakMinutes * 60;
}

export function findShiftFormError(
  times: ShiftTimes,
  others: QueuedShift[],
  now: number,
): ShiftFormError | null {
  const [start, end] = [Date.parse(times.startedAt), Date.parse(times.endedAt)];
  if (end <= start) return { field: 'endTime', code: 'end_not_after_start' };
  if (end > now) return { field: 'endTime', code: 'event_in_future' };
  if (times.breakMinutes * 60_000 > end - start) {
    return { field: 'breakMinutes', code: 'breaks_exceed_shift' };
  }
  const overlapped = others.find(
    ({ startedAt, endedAt }) =>
      Date.parse(startedAt) < end && (!endedAt || start < Date.parse(endedAt)),
  );
  if (!overlapped) return null;
  const field = Date.parse(overlapped.startedAt) <= start ? 'startTime' : 'endTime';
  return { field, code: 'shift_overlap' };
}

/** A date inherited in a project switch stays while the start keeps its date, as on the server. */
export function getCorrectedWorkDate(
  original: QueuedShift | undefined,
  startedAt: string,
  timeZone: string,
): string {
  const startDate = getDateInZone(startedAt, timeZone);
  const keepsDate =
    original?.timeZone === timeZone && getDateInZone(original.startedAt, timeZone) === startDate;
  return keepsDate ? original.workDate : startDate;
}
