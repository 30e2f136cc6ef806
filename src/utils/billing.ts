import type { Schema } from '@/lib/api';

import { addDays, countDaysBetween, getMonthEnd, getMonthStart } from './calendarDate';

export type ClientTimesheet = Schema<'ClientTimesheet'>;
export type TimesheetStatus = Schema<'ClientTimesheetStatus'>;
export type Period = { from: string; to: string };
export type PeriodPreset = Period & { name: 'unbilled' | 'lastMonth' | 'thisMonth' };

const MAX_PERIOD_DAYS = 366;
export const MAX_RECIPIENT_COUNT = 10;

export function isValidPeriod({ from, to }: Period): boolean {
  return from !== '' && from <= to && countDaysBetween(from, to) < MAX_PERIOD_DAYS;
}

function getMonth(today: string, monthOffset: number): Period {
  const from = getMonthStart(today, monthOffset);
  return { from, to: getMonthEnd(from) };
}

/**
 * Returns the periods to offer, the default first. That is last month when the client's unbilled
 * hours begin in it, and otherwise all of them, so that older hours are not overlooked.
 */
export function listPeriodPresets(
  today: string,
  unbilled?: Period,
): [PeriodPreset, ...PeriodPreset[]] {
  const lastMonth: PeriodPreset = { name: 'lastMonth', ...getMonth(today, -1) };
  const thisMonth: PeriodPreset = { name: 'thisMonth', ...getMonth(today, 0) };
  if (!unbilled) return [lastMonth, thisMonth];

  const to = isValidPeriod(unbilled) ? unbilled.to : addDays(unbilled.from, MAX_PERIOD_DAYS - 1);
  const allHours: PeriodPreset = { name: 'unbilled', from: unbilled.from, to };
  return getMonthStart(unbilled.from) === lastMonth.from
    ? [lastMonth, thisMonth, allHours]
    : [allHours, lastMonth, thisMonth];
}

/** Returns the distinct addresses in `text`, which commas, semicolons or white space separate. */
export function splitAddresses(text: string): string[] {
  return [
    ...new Set(
      text
        .toLowerCase()
        .split(/[\s,;]+/)
        .filter(Boolean),
    ),
  ];
}

/** False for a timesheet of hours alone. */
export function hasAmounts(timesheet: { totalHours: number; unratedHours: number }): boolean {
  return timesheet.unratedHours < timesheet.totalHours;
}

export function canSend(status: TimesheetStatus): boolean {
  return status === 'draft' || status === 'sent' || status === 'disputed';
}

export function canInvoice(status: TimesheetStatus): boolean {
  return status !== 'invoiced' && status !== 'void';
}

/** True when the total would look complete but leave some hours out. */
export function isPartlyRated(people: Schema<'ClientTimesheetPerson'>[]): boolean {
  const unratedCount = people.filter(({ amount }) => amount === null).length;
  return unratedCount > 0 && unratedCount < people.length;
}
