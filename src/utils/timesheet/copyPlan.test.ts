import { buildSchedule, buildScheduleAssignment } from '@dev/testing/scheduleFixtures';
import { buildTimeEntry, buildTimesheetWeek, TIMESHEET_NOW } from '@dev/testing/timesheetFixtures';

import { findPreviousEntryDate, planCopy } from './copyPlan';

beforeEach(() => jest.useFakeTimers({ now: TIMESHEET_NOW }));
afterEach(() => jest.useRealTimers());

const lastMonday = buildTimeEntry({ workDate: '2027-01-04' });
const lastTuesday = buildTimeEntry({ workDate: '2027-01-05' });

test('a copy past the end of the assignment is refused, also when selected', () => {
  const assignments = [buildScheduleAssignment({ endDate: '2027-01-11' })];
  const week = buildTimesheetWeek({ schedule: buildSchedule({ assignments }) });

  expect(planCopy(week, [lastMonday, lastTuesday], 7, { [lastTuesday.id]: true })).toMatchObject([
    { entry: { workDate: '2027-01-11' }, refusalCode: null, isSelected: true },
    { entry: { workDate: '2027-01-12' }, refusalCode: 'not_assigned', isSelected: false },
  ]);
});

test('a copy onto a holiday is made only when selected', () => {
  const holidays = [{ date: '2027-01-11', name: 'Founders Day', workLocationId: null }];
  const week = buildTimesheetWeek({ schedule: buildSchedule({ holidays }) });

  expect(planCopy(week, [lastMonday], 7)).toMatchObject([
    { warning: 'holiday', isSelected: false },
  ]);
  expect(planCopy(week, [lastMonday], 7, { [lastMonday.id]: true })[0].isSelected).toBe(true);
});

test('copying twice selects nothing the second time', () => {
  const week = buildTimesheetWeek({ entries: [buildTimeEntry({ workDate: '2027-01-11' })] });

  expect(planCopy(week, [lastMonday], 7)).toMatchObject([
    { warning: 'already_entered', isSelected: false },
  ]);
});

test('the selected copies count towards the 24 h cap', () => {
  const existing = buildTimeEntry({ workDate: '2027-01-11', projectId: 'other', hours: 10 });
  const week = buildTimesheetWeek({ entries: [existing] });
  const sources = [lastMonday, buildTimeEntry({ workDate: '2027-01-04' })];

  expect(planCopy(week, sources, 7).map((item) => item.refusalCode)).toEqual([
    null,
    'daily_hours_exceeded',
  ]);
});

test('the day to copy onto a Monday is the Friday before', () => {
  const entries = [lastTuesday, buildTimeEntry({ workDate: '2027-01-08' }), buildTimeEntry()];

  expect(findPreviousEntryDate(entries, '2027-01-11')).toBe('2027-01-08');
});
