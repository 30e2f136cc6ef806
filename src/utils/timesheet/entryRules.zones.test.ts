import { buildSchedule, buildScheduleAssignment } from '@dev/testing/scheduleFixtures';
import {
  buildTimeEntry,
  buildTimeReport,
  buildTimesheetWeek,
  TIMESHEET_NOW,
} from '@dev/testing/timesheetFixtures';

import cases from '../../../server/internal/timesheet/testdata/entry_cases.json';
import { addDays } from '../calendarDate';
import { findEntryRefusal, getLatestEntryDate } from './entryRules';

beforeEach(() => jest.useFakeTimers({ now: TIMESHEET_NOW }));
afterEach(() => jest.useRealTimers());

function buildWeekWithAssignment(overrides) {
  const assignments = [buildScheduleAssignment(overrides)];
  return buildTimesheetWeek({ schedule: buildSchedule({ assignments }) });
}

test.each(cases.dailyTotals)('$hours h beside $otherHours h: allowed is $isAllowed', (sample) => {
  const week = buildTimesheetWeek({ entries: [buildTimeEntry({ hours: sample.otherHours })] });

  expect(findEntryRefusal(week, buildTimeEntry({ hours: sample.hours }))).toBe(
    sample.isAllowed ? null : 'daily_hours_exceeded',
  );
});

test.each(cases.latestDates)('at $now in $timeZone entries end on $latestDate', (sample) => {
  jest.setSystemTime(new Date(sample.now));
  const week = buildWeekWithAssignment({ timeZone: sample.timeZone });
  const findRefusalOn = (workDate) => findEntryRefusal(week, buildTimeEntry({ workDate }));

  expect(getLatestEntryDate(week.schedule)).toBe(sample.latestDate);
  expect(findRefusalOn(sample.latestDate)).toBeNull();
  expect(findRefusalOn(addDays(sample.latestDate, 1))).toBe('date_too_far_ahead');
});

test('an edit does not count its own previous hours', () => {
  const previous = buildTimeEntry({ hours: 20 });
  const week = buildTimesheetWeek({ entries: [previous] });

  expect(findEntryRefusal(week, { ...previous, hours: 24 }, previous)).toBeNull();
});

test.each([
  [{ hours: 6 }, null],
  [{ description: 'Handover' }, null],
  [{ hours: 8.25 }, 'project_not_active'],
  [{ workDate: '2027-01-13' }, 'project_not_active'],
])('on a closed project the edit %p gives %p', (changes, expected) => {
  const week = buildWeekWithAssignment({ projectStatus: 'closed' });
  const previous = buildTimeEntry();

  expect(findEntryRefusal(week, { ...previous, ...changes }, previous)).toBe(expected);
});

test.each([
  ['draft', null],
  ['rejected', null],
  ['submitted', 'report_locked'],
  ['approved', 'report_locked'],
])('a %s week gives %p', (status, expected) => {
  const week = buildTimesheetWeek({ report: buildTimeReport({ status }) });

  expect(findEntryRefusal(week, buildTimeEntry())).toBe(expected);
});
