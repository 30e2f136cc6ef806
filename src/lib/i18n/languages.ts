import { getLocales } from 'expo-localization';

export const LANGUAGES = ['en', 'pt-BR', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'pt-BR': 'Português (Brasil)',
  es: 'Español',
};

/** Returns the first of the phone's preferred languages that the app has, else English. */
export function getDeviceLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const match = LANGUAGES.find((language) => language.split('-')[0] === languageCode);
    if (match) return match;
  }
  return 'en';
}
