import fc from 'fast-check';

import cases from '../../../server/internal/timesheet/testdata/entry_cases.json';
import { parseEntryHours, stepEntryHours } from './hours';

const PROPERTY_OPTIONS = { seed: 20270114 };

test.each(['7.5', '7,5', '7:30', '7h30', '7H30', '7h 30m', ' 7.50 ', '7.5h', '07:30'])(
  '%p is 7.5 hours',
  (text) => expect(parseEntryHours(text)).toBe(7.5),
);

test.each(['7.30', '7:20', '0.1', '7:5', '7:75', '7.2500000000000001', '1e1', '0x8', 'h', ''])(
  '%p is refused, not rounded',
  (text) => expect(parseEntryHours(text)).toBeNull(),
);

test.each(cases.hours)('$hours has the same outcome as on the server', ({ hours, error }) => {
  expect(parseEntryHours(String(hours))).toBe(error ? null : hours);
});

test('every notation of a quarter hour gives that number', () => {
  const property = fc.property(fc.integer({ min: 1, max: 96 }), (quarterCount) => {
    const hours = quarterCount / 4;
    const minutes = String((quarterCount % 4) * 15).padStart(2, '0');
    const notations = [
      String(hours),
      hours.toFixed(2).replace('.', ','),
      `${Math.floor(hours)}:${minutes}`,
      `${Math.floor(hours)}h${minutes}`,
    ];
    expect(notations.map(parseEntryHours)).toEqual([hours, hours, hours, hours]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a decimal is read exactly or refused', () => {
  const property = fc.property(fc.integer({ min: 0, max: 3000 }), (hundredths) => {
    const isValid = hundredths % 25 === 0 && hundredths >= 25 && hundredths <= 2400;
    const hours = hundredths / 100;
    expect(parseEntryHours(hours.toFixed(2))).toBe(isValid ? hours : null);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
});

test('no text gives hours that the server would refuse', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123457.,:h -'), maxLength: 5 });
  const validResults = [null, ...Array.from({ length: 96 }, (_, index) => (index + 1) / 4)];
  const property = fc.property(text, (typed) => {
    expect(validResults).toContain(parseEntryHours(typed));
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
});

test.each([
  ['7:30', 1, 7.75],
  ['7.3', 1, 7.5],
  ['7.3', -1, 7.25],
  ['', 1, 0.25],
  ['0.25', -1, 0.25],
  ['24', 1, 24],
])('a step from %p by %i gives %p', (text, direction, expected) => {
  expect(stepEntryHours(text, direction)).toBe(expected);
});
