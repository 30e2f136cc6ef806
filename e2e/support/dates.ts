import { TZDate } from '@date-fns/tz';

// At most four hours apart, so it is always between 10:00 and 14:00 in one of them.
const TIME_ZONES = [
  'Pacific/Honolulu',
  'America/Phoenix',
  'America/Sao_Paulo',
  'Africa/Abidjan',
  'Africa/Nairobi',
  'Asia/Bangkok',
  'Australia/Brisbane',
  'Pacific/Tarawa',
];

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns a zone where it is about noon, so that a test's date cannot change while it runs. */
export function findMiddayTimeZone(): string {
  const getHoursFromNoon = (timeZone: string): number =>
    Math.abs(Number(new Date().toLocaleString('en-GB', { timeZone, hour: 'numeric' })) - 12);
  return TIME_ZONES.toSorted((a, b) => getHoursFromNoon(a) - getHoursFromNoon(b))[0]!;
}

/** Returns today's date in `timeZone` as YYYY-MM-DD. */
export function getToday(timeZone: string): string {
  return new Date().toLocaleDateString('sv-SE', { timeZone });
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

/** Returns the instant of `timeOfDay` (HH:MM) on `date` in `timeZone`. */
export function getInstant(date: string, timeOfDay: string, timeZone: string): Date {
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  const [hour, minute] = timeOfDay.split(':').map(Number) as [number, number];
  return new Date(new TZDate(year, month - 1, day, hour, minute, timeZone).getTime());
}
