import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';

import type { Language } from './languages';

const ENGLISH_PATTERNS = {
  /** 14 Jan */
  short: 'd MMM',
  /** 14 Jan 2027 */
  medium: 'd MMM yyyy',
  /** 14 January 2027 */
  long: 'd MMMM yyyy',
  /** Thursday, 14 January */
  full: 'EEEE, d MMMM',
  /** 14 January */
  dayMonth: 'd MMMM',
  /** Thu, 14 Jan */
  weekdayDate: 'EEE, d MMM',
  /** Thursday 14 */
  weekdayDay: 'EEEE d',
  /** Thu 14 */
  shortWeekdayDay: 'EEE d',
  /** Thursday */
  weekday: 'EEEE',
  /** Thu */
  shortWeekday: 'EEE',
  /** T */
  narrowWeekday: 'EEEEE',
  /** January 2027 */
  monthYear: 'MMMM yyyy',
  /** January */
  month: 'MMMM',
  /** Jan */
  shortMonth: 'MMM',
  /** 14 */
  day: 'd',
};

export type DateStyle = keyof typeof ENGLISH_PATTERNS;

const SPANISH_PATTERNS = {
  ...ENGLISH_PATTERNS,
  long: "d 'de' MMMM 'de' yyyy",
  full: "EEEE, d 'de' MMMM",
  dayMonth: "d 'de' MMMM",
  monthYear: "MMMM 'de' yyyy",
};

const PORTUGUESE_PATTERNS = { ...SPANISH_PATTERNS, weekdayDay: 'EEEE, d' };

// In pt-BR, date-fns abbreviates a weekday to a whole word, and its short Saturday lacks the accent.
const PORTUGUESE_LOCALE: Locale = {
  ...ptBR,
  localize: {
    ...ptBR.localize,
    day(day, options) {
      const name = ptBR.localize.day(day, options);
      return options?.width === 'abbreviated' ? name.slice(0, 3) : name;
    },
  },
};

export const DATE_FORMATS: Record<
  Language,
  { locale: Locale; patterns: Record<DateStyle, string> }
> = {
  en: { locale: enUS, patterns: ENGLISH_PATTERNS },
  'pt-BR': { locale: PORTUGUESE_LOCALE, patterns: PORTUGUESE_PATTERNS },
  es: { locale: es, patterns: SPANISH_PATTERNS },
};
