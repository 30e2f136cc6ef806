import { buildSchedule, buildScheduleAssignment, DAY_SHIFT } from '@dev/testing/scheduleFixtures';

import cases from '../../server/internal/workcalendar/testdata/days.json';

import {
  getNonWorkingReason,
  getShiftInterval,
  getWeekTargetHours,
  getWorkDay,
  hasWorkingDay,
} from './workCalendar';

function getPeriod(name) {
  return { ...DAY_SHIFT, ...cases.workPeriods[name] };
}

test.each(cases.days)('$name', (day) => {
  const schedule = buildSchedule({
    hireDate: day.hireDate ?? '2026-01-05',
    defaultWorkPeriod: day.defaultPeriod ? getPeriod(day.defaultPeriod) : null,
    assignments: (day.assignments ?? []).map(({ period, ...assignment }) =>
      buildScheduleAssignment({ ...assignment, workPeriod: getPeriod(period) }),
    ),
    holidays: day.holidays ?? [],
    leave: day.leave ?? [],
  });

  const { nonWorkingReason, targetHours, shifts, holiday } = getWorkDay(schedule, day.date);

  expect({
    reason: nonWorkingReason,
    targetHours,
    shifts: shifts.map((shift) => shift.projectCode),
    holiday: holiday?.name,
  }).toEqual(day.expected);
});

test.each(cases.intervals)('the interval of $name', ({ period, timeZone, date, start, end }) => {
  const assignment = buildScheduleAssignment({ workPeriod: getPeriod(period), timeZone });

  expect(getShiftInterval(assignment, date)).toEqual({
    start: new Date(start),
    end: new Date(end),
  });
});

test("a week's target leaves out its holidays", () => {
  const holidays = [{ date: '2027-01-01', name: 'New Year', workLocationId: null }];

  expect(getWeekTargetHours(buildSchedule({ holidays }), '2026-12-28')).toBe(32);
});

test('a week of approved leave has no working day', () => {
  const leave = [{ status: 'approved', startDate: '2027-01-11', endDate: '2027-01-15' }];

  expect(hasWorkingDay(buildSchedule({ leave }), '2027-01-11')).toBe(false);
});

test("a location's holiday counts only for the project at that location", () => {
  const schedule = buildSchedule({
    assignments: [
      buildScheduleAssignment(),
      buildScheduleAssignment({ projectId: 'project-2', workLocationId: null }),
    ],
    holidays: [{ date: '2027-01-06', name: 'Epiphany', workLocationId: 'location-1' }],
  });

  expect(getNonWorkingReason(schedule, '2027-01-06', 'project-1')).toBe('holiday');
  expect(getNonWorkingReason(schedule, '2027-01-06', 'project-2')).toBeNull();
});
