import { isValidPeriod, listPeriodPresets, splitAddresses } from './billing';

const TODAY = '2027-01-14';

test('last month is the default when the unbilled hours begin in it', () => {
  const [preset] = listPeriodPresets(TODAY, { from: '2026-12-07', to: '2027-01-08' });

  expect(preset).toEqual({ name: 'lastMonth', from: '2026-12-01', to: '2026-12-31' });
});

test('older unbilled hours are in the default period, up to its limit', () => {
  const [preset] = listPeriodPresets(TODAY, { from: '2025-06-02', to: '2027-01-08' });

  expect(preset).toEqual({ name: 'unbilled', from: '2025-06-02', to: '2026-06-02' });
});

test.each([
  ['2027-01-01', true],
  ['2028-01-01', true],
  ['2028-01-02', false],
  ['2026-12-31', false],
  ['', false],
])('a period from 1 January 2027 to "%s" is valid: %s', (to, expected) => {
  expect(isValidPeriod({ from: '2027-01-01', to })).toBe(expected);
});

test('addresses are split at any usual separator, without repeats', () => {
  expect(splitAddresses(' a@x.example; B@x.example,\nb@x.example ')).toEqual([
    'a@x.example',
    'b@x.example',
  ]);
});
