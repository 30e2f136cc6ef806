import { shiftPeriod } from './payrollPeriod';

test.each([
  ['a calendar month', '2027-01-01', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['a month across the year', '2026-12-01', '2026-12-31', '2027-01-01', '2027-01-31'],
  ['the 26th to the 25th', '2027-01-26', '2027-02-25', '2027-02-26', '2027-03-25'],
  ['a fortnight', '2027-01-04', '2027-01-17', '2027-01-18', '2027-01-31'],
  ['one day', '2027-02-28', '2027-02-28', '2027-03-01', '2027-03-01'],
])('%s steps to the adjacent period and back', (_name, from, to, nextFrom, nextTo) => {
  const next = { from: nextFrom, to: nextTo };

  expect(shiftPeriod({ from, to }, 1)).toEqual(next);
  expect(shiftPeriod(next, -1)).toEqual({ from, to });
});
