// Node has these natively. Without them, the polyfills run as they do on Hermes.
beforeAll(() => {
  for (const name of ['Locale', 'PluralRules', 'ListFormat', 'DisplayNames', 'supportedValuesOf']) {
    delete Intl[name];
  }
  jest.isolateModules(() => jest.requireActual('./intlPolyfills'));
});

test.each([
  ['en-GB', 'A, B and C', 'Brazilian Real'],
  ['pt-BR', 'A, B e C', 'Real brasileiro'],
  ['es', 'A, B y C', 'real brasileño'],
])('%s has list, currency and plural data', (locale, expectedList, expectedCurrency) => {
  expect(new Intl.ListFormat(locale).format(['A', 'B', 'C'])).toBe(expectedList);
  expect(new Intl.DisplayNames(locale, { type: 'currency' }).of('BRL')).toBe(expectedCurrency);
  expect(new Intl.PluralRules(locale).select(1)).toBe('one');
});

test('the time zones can be listed', () => {
  expect(Intl.supportedValuesOf('timeZone')).toContain('Australia/Brisbane');
});
