import { hasDeviation } from './deviation';

const workDate = '2027-01-14';
const shift = { workDate, endedAt: '2027-01-14T15:00:00Z', workedSeconds: 8 * 3600 };

test.each([
  [7.25, true],
  [7.5, false],
  [8.5, false],
  [8.75, true],
])('%s h entered against 8 h clocked gives %s', (hours, expected) => {
  expect(hasDeviation(workDate, [{ workDate, hours }], [shift])).toBe(expected);
});

test.each([
  ['no shift', [{ ...shift, workDate: '2027-01-13' }]],
  ['an open shift', [shift, { workDate, endedAt: null, workedSeconds: 0 }]],
])('a date with %s has no deviation', (_name, shifts) => {
  expect(hasDeviation(workDate, [{ workDate, hours: 2 }], shifts)).toBe(false);
});
