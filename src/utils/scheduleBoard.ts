import type { Schema } from '@/lib/api/types';

import { isDateInRange } from './calendarDate';

export type BoardRow = Schema<'ScheduleBoardRow'>;
export type BoardDay = Schema<'ScheduleBoardDay'>;
export type BoardAssignment = Schema<'ScheduleBoardAssignment'>;

/** `Ana Maria Ribeiro` gives `Ana R.` */
export function abbreviateName(fullName: string): string {
  const [firstName = '', ...otherNames] = fullName.normalize().trim().split(/\s+/);
  const [initial] = otherNames.at(-1) ?? '';
  return initial ? `${firstName} ${initial}.` : firstName;
}

/** `08–17` for whole hours, otherwise `07:30–16:00`. */
export function abbreviateTimeRange(startTime: string, endTime: string): string {
  const times = [startTime, endTime];
  const isWholeHours = times.every((time) => time.endsWith(':00'));
  return times.map((time) => (isWholeHours ? time.slice(0, 2) : time)).join('–');
}

export function listAssignmentsOn(row: BoardRow, date: string): BoardAssignment[] {
  return row.assignments.filter(({ startDate, lastShiftDate }) =>
    isDateInRange(date, startDate, lastShiftDate),
  );
}
