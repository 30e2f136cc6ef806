import { getLocales } from 'expo-localization';

import type { Schema } from '@/lib/api';

/** A spreadsheet reads CSV by the phone's region, which can differ from the app's language. */
export function getDecimalMark(): Schema<'DecimalMark'> {
  return getLocales()[0].decimalSeparator === ',' ? 'comma' : 'point';
}
