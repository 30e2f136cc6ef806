import { buildShift } from '@dev/testing/clockFixtures';

import cases from '../../server/internal/clock/testdata/sequences.json';
import {
  findOpenShift,
  findSequenceError,
  getClockStatus,
  isForgotten,
  sumWorkedSeconds,
} from './clockSequence';
import { buildLaterEvent } from './clockTaps';

test.each(cases)('$name', ({ events: [clockIn, ...laterEvents], ...expected }) => {
  const taps = laterEvents.map(({ type, at }) => [type, at]);

  const codes = laterEvents.map((event, index) =>
    findSequenceError(buildShift(clockIn.at, ...taps.slice(0, index)), event),
  );
  const shift = buildShift(clockIn.at, ...taps);

  expect(codes).toEqual(laterEvents.map(({ code }) => code ?? null));
  expect(getClockStatus(findOpenShift([shift]))).toBe(expected.status);
  expect(shift.breakSeconds).toBe(expected.breakSeconds);
  expect(shift.workedSeconds).toBe(expected.workedSeconds);
});

test('the running total is constant during a break', () => {
  const shift = buildShift('2027-01-14T08:00:00Z', ['break_start', '2027-01-14T10:00:00Z']);

  expect(sumWorkedSeconds([shift], Date.parse('2027-01-14T11:00:00Z'))).toBe(7200);
});

test('a shift that is open for over 16 h is forgotten and counts 0 h', () => {
  const shift = buildShift('2027-01-14T08:00:00Z');
  const limit = Date.parse('2027-01-15T00:00:00Z');

  expect([isForgotten(shift, limit), isForgotten(shift, limit + 1)]).toEqual([false, true]);
  expect(sumWorkedSeconds([shift], limit + 1)).toBe(0);
});

test('a tap after the system time was set back is not before the last event', () => {
  const shift = buildShift('2027-01-14T08:00:00Z');

  const event = buildLaterEvent('id', shift, 'out', Date.parse('2027-01-14T07:00:00Z'));

  expect(event.at).toBe('2027-01-14T08:00:00.000Z');
});
