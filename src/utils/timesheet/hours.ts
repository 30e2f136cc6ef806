// Entry hours are multiples of 0.25, which a double holds and adds exactly.

import { normalizeDecimal } from '../decimal';

const HOURS_STEP = 0.25;
export const MAX_DAILY_HOURS = 24;
const SECONDS_PER_HOUR = 3600;

const HOURS_AND_MINUTES_PATTERN = /^(\d+)\s*[:h]\s*(00|15|30|45)\s*(?:m|min)?$/i;
const HOUR_UNIT_PATTERN = /h$/i;
const QUARTER_DECIMAL_PATTERN = /^\d+(\.(0|25|5|75)0*)?$/;

function parseQuarterHours(text: string): number | null {
  const [, hours, minutes] = HOURS_AND_MINUTES_PATTERN.exec(text) ?? [];
  if (hours && minutes) return Number(hours) + Number(minutes) / 60;
  const decimal = normalizeDecimal(text.replace(HOUR_UNIT_PATTERN, ''));
  return decimal && QUARTER_DECIMAL_PATTERN.test(decimal) ? Number(decimal) : null;
}

/**
 * Reads `7.5`, `7,5`, `7:30` or `7h30` as 7.5. Returns null, and never rounds, unless the text is a
 * multiple of 0.25 from 0.25 to 24.
 */
export function parseEntryHours(text: string): number | null {
  const hours = parseQuarterHours(text.trim());
  return hours !== null && hours >= HOURS_STEP && hours <= MAX_DAILY_HOURS ? hours : null;
}

/** Returns the next valid value above (`direction` 1) or below (-1) the field's `text`. */
export function stepEntryHours(text: string, direction: 1 | -1): number {
  const stepCount = (parseEntryHours(text) ?? Number(normalizeDecimal(text))) / HOURS_STEP;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return Math.min(Math.max(nextStepCount * HOURS_STEP, HOURS_STEP), MAX_DAILY_HOURS);
}

export function sumHours(entries: readonly { hours: number }[]): number {
  return entries.reduce((total, { hours }) => total + hours, 0);
}

export function sumClockedHours(shifts: readonly { workedSeconds: number }[]): number {
  return shifts.reduce((total, { workedSeconds }) => total + workedSeconds, 0) / SECONDS_PER_HOUR;
}

export function roundToStep(hours: number): number {
  return Math.round(hours / HOURS_STEP) * HOURS_STEP;
}
