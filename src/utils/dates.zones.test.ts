import { fromPickerDate, toPickerDate } from '@/lib/device/pickerValue';
import { getFormatters } from '@/lib/i18n/formatters';

import {
  addDays,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  isCalendarDate,
  listWeekDates,
} from './calendarDate';
import { getDateInZone, toInstant } from './zonedTime';

const BERLIN = 'Europe/Berlin';

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekStart('2027-02-07')).toBe('2027-02-01');
});

test('the week after 21 December 2026 crosses the year', () => {
  const dates = listWeekDates(addDays('2026-12-21', 7));
  expect([dates.length, dates[0], dates[6]]).toEqual([7, '2026-12-28', '2027-01-03']);
});

test('month bounds follow leap years and year ends', () => {
  expect(getMonthEnd('2028-02-10')).toBe('2028-02-29');
  expect(getMonthStart('2027-01-31', -1)).toBe('2026-12-01');
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', 'today'])('%s is not a date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

test('2027-02-28T21:30Z is 1 March in Brisbane', () => {
  expect(getDateInZone('2027-02-28T21:30:00Z', 'Australia/Brisbane')).toBe('2027-03-01');
});

test.each([
  ['2026-10-24', 9],
  ['2027-03-27', 7],
])('22:00 to 06:00 in Berlin from %s is %d hours', (date, expectedHours) => {
  const start = toInstant({ date, time: '22:00' }, BERLIN);
  const end = toInstant({ date: addDays(date, 1), time: '06:00' }, BERLIN);
  expect((end - start) / 3_600_000).toBe(expectedHours);
});

test.each([
  ['2026-10-25', 'earlier', '2026-10-25T00:30:00.000Z'],
  ['2026-10-25', 'later', '2026-10-25T01:30:00.000Z'],
  ['2027-03-28', 'earlier', '2027-03-28T01:30:00.000Z'],
  ['2027-03-28', 'later', '2027-03-28T01:30:00.000Z'],
])('02:30 in Berlin on %s, %s occurrence, is %s', (date, occurrence, expectedInstant) => {
  expect(toInstant({ date, time: '02:30' }, BERLIN, occurrence).toISOString()).toBe(
    expectedInstant,
  );
});

test('an unknown time zone is an error that names it', () => {
  expect(() => getDateInZone(0, 'Mars/Olympus')).toThrow('Mars/Olympus');
});

test.each([
  ['date', '2027-03-14'],
  ['time', '02:30'],
])('the native %s picker returns %s unchanged', (mode, value) => {
  expect(fromPickerDate(mode, toPickerDate(mode, value))).toBe(value);
});

test("an instant is formatted in the given zone, not the phone's", () => {
  expect(getFormatters('en').formatInstant('2027-01-14T23:30:00Z', BERLIN)).toBe(
    '15 Jan 2027, 00:30',
  );
});

test.each([
  ['en', 'Thursday, 14 January', 'Thu 14', '4 – 10 January'],
  ['pt-BR', 'Quinta-feira, 14 de janeiro', 'Qui 14', '4 – 10 de janeiro'],
  ['es', 'Jueves, 14 de enero', 'Jue 14', '4 – 10 de enero'],
])('%s dates read day-first', (language, expectedFull, expectedShort, expectedWeek) => {
  const { formatDate, formatWeek } = getFormatters(language);
  expect(formatDate('2027-01-14', 'full')).toBe(expectedFull);
  expect(formatDate('2027-01-14', 'shortWeekdayDay')).toBe(expectedShort);
  expect(formatWeek('2027-01-04')).toBe(expectedWeek);
});

test.each([
  ['2027-01-25', '2027-02-07', '25 Jan – 7 Feb 2027'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('the range %s to %s reads %s', (from, to, expectedText) => {
  expect(getFormatters('en').formatDateRange(from, to)).toBe(expectedText);
});
