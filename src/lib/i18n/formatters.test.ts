import { getFormatters } from './formatters';

test.each([
  ['en', '1,020.25\u00a0h'],
  ['pt-BR', '1.020,25\u00a0h'],
])('hours in %s read %s', (language, expectedText) => {
  expect(getFormatters(language).formatHours(1020.25)).toBe(expectedText);
});

test.each([
  ['1090.50', 'EUR', '€1,090.50'],
  ['9999999999.99', 'EUR', '€9,999,999,999.99'],
  ['1500.25', 'COP', 'COP\u00a01,500.25'],
])('the amount %s %s keeps its digits', (amount, currency, expectedText) => {
  expect(getFormatters('en').formatMoney(amount, currency)).toBe(expectedText);
});

test("input text has the language's decimal separator and no grouping", () => {
  expect(getFormatters('es').formatDecimalInput('12090.50')).toBe('12090,50');
});

test('Saturday keeps its accent when abbreviated in Portuguese', () => {
  expect(getFormatters('pt-BR').formatDate('2027-01-16', 'shortWeekday')).toBe('Sáb');
});
