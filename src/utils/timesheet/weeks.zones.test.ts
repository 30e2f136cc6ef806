import { buildSchedule } from '@dev/testing/scheduleFixtures';
import { buildTimeReport } from '@dev/testing/timesheetFixtures';

import { listUpcomingShiftDates, selectWeeksToSubmit, summarizeWeeks } from './weeks';

const TODAY = '2027-01-14';

function listWeeksToSubmit(reports, firstDate, schedule = buildSchedule()) {
  const weeks = summarizeWeeks(schedule, reports, firstDate, TODAY);
  return selectWeeksToSubmit(weeks, schedule, TODAY).map(({ weekStart }) => weekStart);
}

test('weeks are listed across a year boundary, and one of leave needs no report', () => {
  const leave = [{ status: 'approved', startDate: '2026-12-28', endDate: '2027-01-01' }];
  const reports = [buildTimeReport({ weekStart: '2026-12-21', status: 'approved' })];

  expect(summarizeWeeks(buildSchedule({ leave }), reports, '2026-12-23', '2027-01-10')).toEqual([
    { weekStart: '2027-01-04', status: 'missing', totalHours: 0 },
    { weekStart: '2026-12-28', status: 'not_required', totalHours: 0 },
    { weekStart: '2026-12-21', status: 'approved', totalHours: 8 },
  ]);
});

test("a rejected week comes first, and this week's draft is not overdue", () => {
  const reports = [
    buildTimeReport(),
    buildTimeReport({ weekStart: '2027-01-04' }),
    buildTimeReport({ weekStart: '2026-12-28', status: 'rejected' }),
    buildTimeReport({ weekStart: '2026-12-21', status: 'submitted' }),
  ];

  expect(listWeeksToSubmit(reports, '2026-12-21')).toEqual(['2026-12-28', '2027-01-04']);
});

test('a week without hours is overdue for four weeks, a draft indefinitely', () => {
  expect(listWeeksToSubmit([buildTimeReport({ weekStart: '2026-10-05' })], '2026-10-05')).toEqual([
    '2027-01-04',
    '2026-12-28',
    '2026-12-21',
    '2026-12-14',
    '2026-10-05',
  ]);
});

test('a week without an assignment is not overdue', () => {
  expect(listWeeksToSubmit([], '2027-01-04', buildSchedule({ assignments: [] }))).toEqual([]);
});

test.each([
  ['2027-01-14T15:59:00Z', [], ['2027-01-14', '2027-01-15']],
  ['2027-01-14T16:00:00Z', [], ['2027-01-15']],
  ['2027-01-15T14:00:00Z', [{ workDate: '2027-01-15', projectId: 'project-1' }], []],
])('at %s with the clocked shifts %j, shifts remain on %j', (now, clockedShifts, expected) => {
  expect(
    listUpcomingShiftDates(buildSchedule(), '2027-01-11', clockedShifts, new Date(now)),
  ).toEqual(expected);
});
