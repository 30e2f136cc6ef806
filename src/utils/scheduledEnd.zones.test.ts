import { buildSchedule, buildScheduleAssignment, DAY_SHIFT } from '@dev/testing/scheduleFixtures';

import { findScheduledEnd } from './scheduledEnd';

function buildPeriods(...periods) {
  const assignments = periods.map(([startTime, endTime, projectId = 'project-1']) =>
    buildScheduleAssignment({ projectId, workPeriod: { ...DAY_SHIFT, startTime, endTime } }),
  );
  return buildSchedule({ assignments });
}

function getEnd(schedule, berlinStart, projectId = 'project-1') {
  const shift = {
    projectId,
    workDate: berlinStart.slice(0, 10),
    startedAt: `${berlinStart}:00+01:00`,
  };
  return findScheduledEnd(schedule, shift)?.instant.toISOString() ?? null;
}

test.each([
  ['a day shift', [['08:00', '17:00']], '2027-01-14T07:55', '2027-01-14T16:00:00.000Z'],
  ['a night shift', [['22:00', '06:00']], '2027-01-14T21:55', '2027-01-15T05:00:00.000Z'],
  [
    'a night shift joined after midnight',
    [['22:00', '06:00']],
    '2027-01-15T00:30',
    '2027-01-15T05:00:00.000Z',
  ],
  [
    'a shift begun early, before midnight',
    [['00:00', '08:00']],
    '2027-01-14T23:50',
    '2027-01-15T07:00:00.000Z',
  ],
  [
    'the second half of a split day',
    [
      ['06:00', '10:00'],
      ['10:30', '14:00'],
    ],
    '2027-01-14T10:25',
    '2027-01-14T13:00:00.000Z',
  ],
  [
    'a project switch just after the end',
    [['08:00', '17:00']],
    '2027-01-14T17:10',
    '2027-01-14T16:00:00.000Z',
  ],
])("%s ends at its scheduled time in the project's zone", (_name, periods, start, expected) => {
  expect(getEnd(buildPeriods(...periods), start)).toBe(expected);
});

test("the shift of the clocked project is preferred to another's", () => {
  const schedule = buildPeriods(['08:00', '12:00'], ['08:00', '17:00', 'project-2']);
  expect(getEnd(schedule, '2027-01-14T08:00', 'project-2')).toBe('2027-01-14T16:00:00.000Z');
});

test.each([
  ['on a Saturday', '2027-01-16T08:00'],
  ['in the evening', '2027-01-14T20:00'],
])('unscheduled work %s has no end', (_name, start) => {
  expect(getEnd(buildSchedule(), start)).toBeNull();
});
