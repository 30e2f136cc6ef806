import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

import { repositoryRoot } from './config';

/** Returns the app's text for `key` (`namespace:path.to.text`). Throws when the key is missing. */
export type Translate = (key: string, values?: Record<string, unknown>) => string;

export function getLanguage(locale: string): string {
  return locale.startsWith('en') ? 'en' : locale;
}

export function createTranslate(locale: string): Translate {
  const language = getLanguage(locale);
  const directory = path.join(repositoryRoot, 'src/locales', language);
  const namespaces = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);

  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: (key) => {
      throw new Error(`src/locales/${language} has no text for key "${key}"`);
    },
  });
  return i18n.t as unknown as Translate;
}
