import type { Period } from './billing';
import { addDays, countDaysBetween, getMonthEnd, getMonthStart } from './calendarDate';

export function getMonthPeriod(date: string, monthOffset = 0): Period {
  const from = getMonthStart(date, monthOffset);
  return { from, to: getMonthEnd(from) };
}

export function isCalendarMonth({ from, to }: Period): boolean {
  return from === getMonthStart(from) && to === getMonthEnd(from);
}

/**
 * Returns the adjacent period. One that runs for a month, such as the 26th to the 25th, moves by a
 * month, and any other by its number of days.
 */
export function shiftPeriod({ from, to }: Period, direction: 1 | -1): Period {
  const dayIndex = countDaysBetween(getMonthStart(from), from);
  const getStart = (monthOffset: number): string =>
    addDays(getMonthStart(from, monthOffset), dayIndex);
  if (addDays(to, 1) === getStart(1)) {
    return { from: getStart(direction), to: addDays(getStart(direction + 1), -1) };
  }
  const dayOffset = direction * (countDaysBetween(from, to) + 1);
  return { from: addDays(from, dayOffset), to: addDays(to, dayOffset) };
}
