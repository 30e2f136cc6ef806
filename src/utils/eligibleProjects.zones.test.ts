import { buildSchedule, buildScheduleAssignment } from '@dev/testing/scheduleFixtures';

import {
  getIneligibilityCode,
  listEligibleProjects,
  listEligibleProjectsAt,
} from './eligibleProjects';

function buildWith(...assignments) {
  return buildSchedule({ assignments: assignments.map(buildScheduleAssignment) });
}

test('assignments that end and start during a week are honoured', () => {
  const schedule = buildWith(
    { projectId: 'ending', endDate: '2027-01-12' },
    { projectId: 'starting', startDate: '2027-01-13' },
  );

  expect(listEligibleProjects(schedule, '2027-01-12')).toMatchObject([{ projectId: 'ending' }]);
  expect(listEligibleProjects(schedule, '2027-01-13')).toMatchObject([{ projectId: 'starting' }]);
});

test.each(['planned', 'on_hold', 'closed'])('a %s project is not eligible', (projectStatus) => {
  const schedule = buildWith({ projectStatus });

  expect(listEligibleProjects(schedule, '2027-01-14')).toEqual([]);
  expect(getIneligibilityCode(schedule, 'project-1', '2027-01-14')).toBe('project_not_active');
});

test('a project with two assignments is listed once', () => {
  expect(listEligibleProjects(buildWith({ id: 'a' }, { id: 'b' }), '2027-01-14')).toHaveLength(1);
});

test("a clock-in is judged by the date in the project's time zone", () => {
  const schedule = buildWith(
    { projectId: 'brisbane', startDate: '2027-03-01', timeZone: 'Australia/Brisbane' },
    { projectId: 'berlin', startDate: '2027-03-01' },
  );

  expect(listEligibleProjectsAt(schedule, '2027-02-28T21:30:00Z')).toMatchObject([
    { projectId: 'brisbane' },
  ]);
});

test('a date outside every assignment is not assigned', () => {
  const schedule = buildWith({ endDate: '2027-01-13' });

  expect(getIneligibilityCode(schedule, 'project-1', '2027-01-14')).toBe('not_assigned');
});
