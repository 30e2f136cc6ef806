import type { Schema } from '@/lib/api';

import { addDays } from './calendarDate';

export type WeekHours = Schema<'ProjectWeekHours'>;

const MAX_PAGE_SIZE = 8;
const MIN_COLUMN_WIDTH = 44;
/** The page's gutters, the card's padding and the axis labels. */
const CHART_INSET = 100;

const THRESHOLD_PERCENTS = [80, 100];
const TICK_INTERVAL_COUNT = 3;

/** Rounds to a whole percent, except next to a threshold, where that would contradict the level. */
export function roundUsagePercent(percent: number): number {
  const rounded = Math.round(percent);
  return THRESHOLD_PERCENTS.includes(rounded) ? percent : rounded;
}

/** Returns how many weeks fit `windowWidth` with each column wide enough to tap. */
export function getChartPageSize(windowWidth: number): number {
  return Math.min(Math.floor((windowWidth - CHART_INSET) / MIN_COLUMN_WIDTH), MAX_PAGE_SIZE);
}

/** Returns `pageSize` consecutive weeks, with zeros for gaps. Page 0 ends with the last of `weeks`. */
export function listChartWeeks(
  weeks: WeekHours[],
  pageIndex: number,
  pageSize: number,
): WeekHours[] {
  const lastWeek = weeks.at(-1);
  if (!lastWeek) return [];
  return Array.from({ length: pageSize }, (_, index) => {
    const ageInWeeks = (pageIndex + 1) * pageSize - 1 - index;
    const weekStart = addDays(lastWeek.weekStart, -7 * ageInWeeks);
    const stored = weeks.find((week) => week.weekStart === weekStart);
    return stored ?? { weekStart, usedHours: 0, pendingHours: 0 };
  });
}

/** Returns evenly spaced round numbers from 0 to at least `maximum`. */
export function listAxisTicks(maximum: number): number[] {
  const minimumStep = Math.max(maximum / TICK_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const factor = [1, 1.5, 2, 3, 4, 5, 6, 8].find((value) => value * magnitude >= minimumStep) ?? 10;
  return Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) => index * factor * magnitude);
}
