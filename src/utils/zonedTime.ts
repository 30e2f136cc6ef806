import { tzOffset } from '@date-fns/tz/tzOffset';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
const MAX_CACHED_OFFSETS = 5000;

/** By zone and minute. On a phone, each `tzOffset` call formats a date through the Intl polyfill. */
const offsetCache = new Map<string, number>();

/** An RFC 3339 string, a Date, or milliseconds since the epoch. */
export type Instant = string | Date | number;

/** A `YYYY-MM-DD` date and an `HH:mm` time, as a clock in some zone shows them. */
export type WallTime = { date: string; time: string };

/** Returns the UTC offset of `timeZone` at `instant`, in minutes east of Greenwich. */
function getUtcOffsetMinutes(instant: Instant, timeZone: string): number {
  const date = new Date(instant);
  const cacheKey = `${timeZone} ${Math.floor(date.getTime() / MS_PER_MINUTE)}`;
  const offset = offsetCache.get(cacheKey) ?? tzOffset(timeZone, date);
  if (Number.isNaN(offset)) {
    throw new RangeError(`No UTC offset for timeZone "${timeZone}" at instant ${String(instant)}`);
  }
  if (offsetCache.size >= MAX_CACHED_OFFSETS) offsetCache.clear();
  offsetCache.set(cacheKey, offset);
  return offset;
}

export function getWallTime(instant: Instant, timeZone: string): WallTime {
  const offsetMs = getUtcOffsetMinutes(instant, timeZone) * MS_PER_MINUTE;
  const text = new Date(new Date(instant).getTime() + offsetMs).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function getDateInZone(instant: Instant, timeZone: string): string {
  return getWallTime(instant, timeZone).date;
}

export function getToday(timeZone: string): string {
  return getDateInZone(Date.now(), timeZone);
}

/**
 * Returns the instant at which clocks in `timeZone` show `wallTime`. In the hour that repeats when
 * daylight saving ends, `occurrence` selects the instant. A time in the hour that is skipped when
 * it starts moves forward by the gap: 02:30 becomes 03:30.
 */
export function toInstant(
  { date, time }: WallTime,
  timeZone: string,
  occurrence: 'earlier' | 'later' = 'earlier',
): Date {
  const wallMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getUtcOffsetMinutes(wallMs - MS_PER_DAY, timeZone);
  const offsetAfter = getUtcOffsetMinutes(wallMs + MS_PER_DAY, timeZone);
  const offsets =
    occurrence === 'earlier' ? [offsetBefore, offsetAfter] : [offsetAfter, offsetBefore];
  const matchingOffset = offsets.find(
    (offset) => getUtcOffsetMinutes(wallMs - offset * MS_PER_MINUTE, timeZone) === offset,
  );
  return new Date(wallMs - (matchingOffset ?? offsetBefore) * MS_PER_MINUTE);
}

/** `America/Sao_Paulo` gives `Sao Paulo`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
