import { isDateInRange } from './calendarDate';
import type { MySchedule, ScheduleAssignment } from './workCalendar';
import { getDateInZone, type Instant } from './zonedTime';

/** The server's codes for the same refusals. */
export type IneligibilityCode = 'project_not_active' | 'not_assigned';

function isEligible(assignment: ScheduleAssignment, date: string): boolean {
  return (
    assignment.projectStatus === 'active' &&
    isDateInRange(date, assignment.startDate, assignment.lastShiftDate)
  );
}

function selectOnePerProject(assignments: ScheduleAssignment[]): ScheduleAssignment[] {
  return assignments
    .filter(
      ({ projectId }, index) =>
        assignments.findIndex((other) => other.projectId === projectId) === index,
    )
    .sort((a, b) => a.projectCode.localeCompare(b.projectCode));
}

/** Lists one assignment per project that takes an entry on `date`, by project code. */
export function listEligibleProjects(schedule: MySchedule, date: string): ScheduleAssignment[] {
  return selectOnePerProject(
    schedule.assignments.filter((assignment) => isEligible(assignment, date)),
  );
}

/** The same for a clock-in at `instant`, whose date depends on each project's time zone. */
export function listEligibleProjectsAt(
  schedule: MySchedule,
  instant: Instant,
): ScheduleAssignment[] {
  return selectOnePerProject(
    schedule.assignments.filter(
      (assignment) =>
        assignment.projectStatus === 'active' &&
        isEligible(assignment, getDateInZone(instant, assignment.timeZone)),
    ),
  );
}

/** Returns an assignment of the project, past ones included, for its names and time zone. */
export function findProject(
  schedule: MySchedule,
  projectId: string,
): ScheduleAssignment | undefined {
  return schedule.assignments.find((assignment) => assignment.projectId === projectId);
}

/** Returns why the project takes no entry on `date`, or null when it does. */
export function getIneligibilityCode(
  schedule: MySchedule,
  projectId: string,
  date: string,
): IneligibilityCode | null {
  const project = findProject(schedule, projectId);
  if (project && project.projectStatus !== 'active') return 'project_not_active';
  const isAssigned = schedule.assignments.some(
    (assignment) => assignment.projectId === projectId && isEligible(assignment, date),
  );
  return isAssigned ? null : 'not_assigned';
}
