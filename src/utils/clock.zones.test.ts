import { buildShift } from '@dev/testing/clockFixtures';
import { buildScheduleAssignment } from '@dev/testing/scheduleFixtures';

import { buildClockIn, buildProjectSwitch } from './clockTaps';
import {
  countWorkedSeconds,
  getCorrectedWorkDate,
  toShiftFormValues,
  toShiftTimes,
} from './shiftForm';

const BERLIN = 'Europe/Berlin';

test('Sunday 22:00 to Monday 06:00 is 8 h on Sunday', () => {
  const shift = buildShift('2027-02-07T21:00:00Z', ['out', '2027-02-08T05:00:00Z']);

  expect(shift).toMatchObject({ workDate: '2027-02-07', clockedHours: 8 });
});

test('a clock-in at 2027-02-28T21:30Z on a Brisbane site is on 1 March', () => {
  const project = buildScheduleAssignment({ timeZone: 'Australia/Brisbane' });

  expect(buildClockIn('id', project, Date.parse('2027-02-28T21:30Z')).workDate).toBe('2027-03-01');
});

test.each([
  ['2026-10-24', 9],
  ['2027-03-27', 7],
])('in Berlin, 22:00 to 06:00 from %s is %d h', (date, expectedHours) => {
  const values = { date, startTime: '22:00', endTime: '06:00', breakMinutes: '0' };

  const times = toShiftTimes(values, BERLIN, undefined, []);

  expect(countWorkedSeconds(times) / 3600).toBe(expectedHours);
  expect(buildShift(times.startedAt, ['out', times.endedAt]).clockedHours).toBe(expectedHours);
});

test('a project switch after midnight keeps the date and shares one instant', () => {
  const shift = buildShift('2027-02-07T21:00:00Z', ['break_start', '2027-02-08T00:30:00Z']);
  const project = buildScheduleAssignment({ projectId: 'project-2' });
  const at = '2027-02-08T01:00:00.000Z';

  const events = buildProjectSwitch(() => 'id', shift, project, Date.parse(at));

  expect(events).toMatchObject(
    ['break_end', 'out', 'in'].map((type) => ({ type, at, workDate: '2027-02-07' })),
  );
});

test('an unchanged time keeps its seconds and its side of the repeated hour', () => {
  const shift = buildShift('2026-10-24T20:00:12Z', ['out', '2026-10-25T01:30:45Z']);

  const times = toShiftTimes(toShiftFormValues(shift), BERLIN, shift, []);

  expect(times).toMatchObject({ startedAt: shift.startedAt, endedAt: shift.endedAt });
});

test('a start in the minute in which another shift ended touches that shift', () => {
  const morning = buildShift('2027-01-14T07:00:00Z', ['out', '2027-01-14T11:00:40Z']);
  const values = { date: '2027-01-14', startTime: '12:00', endTime: '17:00', breakMinutes: '0' };

  expect(toShiftTimes(values, BERLIN, undefined, [morning]).startedAt).toBe(morning.endedAt);
});

test('a correction keeps an inherited date until the start moves to another day', () => {
  const switched = { ...buildShift('2027-02-08T01:00:00Z'), workDate: '2027-02-07' };

  expect(getCorrectedWorkDate(switched, '2027-02-08T01:30:00Z', BERLIN)).toBe('2027-02-07');
  expect(getCorrectedWorkDate(switched, '2027-02-09T01:30:00Z', BERLIN)).toBe('2027-02-09');
});
