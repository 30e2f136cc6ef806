import { en } from './en';
import { es } from './es';
import { ptBR } from './pt-BR';

/** Maps each dotted key to the sorted placeholders of its text. */
function listPlaceholders(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    // Portuguese and Spanish have a plural form for millions, which English lacks.
    if (key.endsWith('_many') && `${key.slice(0, -5)}_other` in texts) return [];
    const placeholders = [...new Set(value.match(/\{\{[^}]+\}\}/g))].sort();
    return [[prefix + key, value.trim() ? placeholders : 'empty text']];
  });
}

describe.each([
  ['pt-BR', ptBR],
  ['es', es],
])('%s', (_language, translation) => {
  test.each(Object.keys(en))('%s has the keys and placeholders of English', (area) => {
    expect(Object.fromEntries(listPlaceholders(translation[area]))).toEqual(
      Object.fromEntries(listPlaceholders(en[area])),
    );
  });
});
