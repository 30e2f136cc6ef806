import { useTranslation } from 'react-i18next';

import type { Language } from '@/lib/i18n/languages';

/** Returns the language in use: the user's setting, else the phone's. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
