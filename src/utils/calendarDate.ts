// Calendar dates are `YYYY-MM-DD` strings, so `<` and `===` compare them. The arithmetic counts
// days since 1970-01-01 and involves no time zone.

const MS_PER_DAY = 86_400_000;

export type DateParts = { year: number; month: number; day: number };

/** Splits `date` into numbers; `month` is 1 to 12. */
export function getDateParts(date: string): DateParts {
  const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
  return { year, month, day };
}

/** Builds a date; a `month` or `day` out of range carries into the next unit. */
export function createDate({ year, month, day }: DateParts): string {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

function toEpochDay(date: string): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && createDate(getDateParts(text)) === text;
}

export function addDays(date: string, dayCount: number): string {
  const parts = getDateParts(date);
  return createDate({ ...parts, day: parts.day + dayCount });
}

/** Returns `to` minus `from` in days. */
export function countDaysBetween(from: string, to: string): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(toEpochDay(date) * MS_PER_DAY).getUTCDay() || 7;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, 1 - getWeekday(date));
}

/** Returns the Sunday of the week that contains `date`. */
export function getWeekEnd(date: string): string {
  return addDays(date, 7 - getWeekday(date));
}

/** Lists the dates from `from` to `to`, both inclusive. */
export function listDates(from: string, to: string): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** Lists Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  return listDates(getWeekStart(date), getWeekEnd(date));
}

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const { year, month } = getDateParts(date);
  return createDate({ year, month: month + monthOffset, day: 1 });
}

export function getMonthEnd(date: string): string {
  return addDays(getMonthStart(date, 1), -1);
}

/** Both bounds are inclusive; a missing `to` is open-ended. */
export function isDateInRange(date: string, from: string, to?: string | null): boolean {
  return date >= from && (!to || date <= to);
}

/** Returns noon of `date` in the phone's zone, for libraries that read a Date's local fields. */
export function toLocalNoon(date: string): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 12);
}

export function clampDate(date: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}
