import { getFormatters, type Formatters } from '@/lib/i18n/formatters';

import { useLanguage } from './useLanguage';

/** Returns the date, time and number formatters of the language in use. */
export function useFormat(): Formatters {
  return getFormatters(useLanguage());
}
