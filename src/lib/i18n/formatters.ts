import { format } from 'date-fns/format';

import { addDays, getDateParts, toLocalNoon } from '@/utils/calendarDate';
import { countFractionDigits } from '@/utils/decimal';
import { getWallTime, type Instant } from '@/utils/zonedTime';

import { DATE_FORMATS, type DateStyle } from './datePatterns';
import type { Language } from './languages';

export type { DateStyle };
export type RangeStyle = 'short' | 'medium' | 'long' | 'dayMonth';

export type Formatters = {
  /** The BCP 47 tag for Intl APIs. */
  locale: string;
  /** Formats a `YYYY-MM-DD` date; the default style is `medium`. */
  formatDate(date: string, style?: DateStyle): string;
  /** `4 – 10 Jan`, `28 Dec – 3 Jan`; the default style is `medium`. */
  formatDateRange(from: string, to: string, style?: RangeStyle): string;
  /** `4 – 10 January`; the default style is `dayMonth`. */
  formatWeek(weekStart: string, style?: RangeStyle): string;
  /** Names a weekday from 1 (Monday) to 7. */
  formatWeekday(weekday: number, style?: 'weekday' | 'shortWeekday' | 'narrowWeekday'): string;
  /** `08:00`: times of day use the 24-hour clock in every language. */
  formatTimeOfDay(time: string): string;
  /** `08:00 – 17:00` */
  formatTimeRange(startTime: string, endTime: string): string;
  /** `08:00`, the time of `instant` in `timeZone`. */
  formatTime(instant: Instant, timeZone: string): string;
  /** `14 Jan 2027, 08:00`, the date and time of `instant` in `timeZone`. */
  formatInstant(instant: Instant, timeZone: string, style?: DateStyle): string;
  /** `1,020.5`, with at most two fraction digits. */
  formatNumber(value: number): string;
  /** `1020,5`: the text of an input field, with no grouping and no rounding. */
  formatDecimalInput(value: number | string): string;
  /** `7.5 h`, with a no-break space. */
  formatHours(hours: number): string;
  /** `85%` for 85. */
  formatPercent(percent: number): string;
  /** `€1,090.50` for `"1090.50"`, with exactly the fraction digits of `amount`. */
  formatMoney(amount: string, currency: string): string;
  /** `Ana, Jonas and Priya` */
  formatList(items: string[]): string;
};

const INTL_LOCALES: Record<Language, string> = { en: 'en-GB', 'pt-BR': 'pt-BR', es: 'es' };
const REFERENCE_MONDAY = '2024-01-01';

function createFormatters(language: Language): Formatters {
  const locale = INTL_LOCALES[language];
  const dateFormat = DATE_FORMATS[language];
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const decimalSeparator = numberFormat.format(1.5).charAt(1);

  function formatDate(date: string, style: DateStyle = 'medium'): string {
    const text = format(toLocalNoon(date), dateFormat.patterns[style], {
      locale: dateFormat.locale,
    });
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  function formatDateRange(from: string, to: string, style: RangeStyle = 'medium'): string {
    if (from === to) return formatDate(to, style);
    return `${formatDate(from, getRangeStartStyle(from, to, style))} – ${formatDate(to, style)}`;
  }

  return {
    locale,
    formatDate,
    formatDateRange,
    formatWeek: (weekStart, style = 'dayMonth') =>
      formatDateRange(weekStart, addDays(weekStart, 6), style),
    formatWeekday: (weekday, style = 'weekday') =>
      formatDate(addDays(REFERENCE_MONDAY, weekday - 1), style),
    formatTimeOfDay,
    formatTimeRange: (startTime, endTime) =>
      `${formatTimeOfDay(startTime)} – ${formatTimeOfDay(endTime)}`,
    formatTime: (instant, timeZone) => getWallTime(instant, timeZone).time,
    formatInstant(instant, timeZone, style) {
      const { date, time } = getWallTime(instant, timeZone);
      return `${formatDate(date, style)}, ${time}`;
    },
    formatNumber: (value) => numberFormat.format(value),
    formatDecimalInput: (value) => String(value).replace('.', decimalSeparator),
    formatHours: (hours) => `${numberFormat.format(hours)}\u00a0h`,
    formatPercent: (percent) => `${numberFormat.format(percent)}%`,
    formatMoney(amount, currency) {
      const fractionDigits = countFractionDigits(amount);
      // A double prints any decimal of up to 15 significant digits exactly.
      return new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }).format(Number(amount));
    },
    formatList: (items) => new Intl.ListFormat(locale).format(items),
  };
}

function formatTimeOfDay(time: string): string {
  return time.slice(0, 5);
}

/** Returns the style that omits from a range's start what its end repeats. */
function getRangeStartStyle(from: string, to: string, style: RangeStyle): DateStyle {
  const start = getDateParts(from);
  const end = getDateParts(to);
  if (start.year !== end.year) return style;
  if (start.month === end.month) return 'day';
  return style === 'short' || style === 'medium' ? 'short' : 'dayMonth';
}

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function getFormatters(language: Language): Formatters {
  formattersByLanguage[language] ??= createFormatters(language);
  return formattersByLanguage[language];
}
