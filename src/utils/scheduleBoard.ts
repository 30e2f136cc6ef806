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

/** Drops the minutes of whole hours: `08–17`, `07–15:30`. */
export function abbreviateTimeRange(startTime: string, endTime: string): string {
  return [startTime, endTime].map((time) => time.replace(':00', '')).join('–');
}

export function listAssignmentsOn(row: BoardRow, date: string): BoardAssignment[] {
  return row.assignments.filter(({ startDate, lastShiftDate }) =>
    isDateInRange(date, startDate, lastShiftDate),
  );
}
