import { useState } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useToday } from '@/hooks/useToday';
import type { QueuedShift } from '@/types/sync';
import { findOpenShift, isForgotten } from '@/utils/clockSequence';
import { listEligibleProjects, listEligibleProjectsAt } from '@/utils/eligibleProjects';
import {
  getWorkDay,
  type MySchedule,
  type ScheduleAssignment,
  type WorkDay,
} from '@/utils/workCalendar';

const POLL_INTERVAL_MS = 30_000;

type ClockDay = {
  today: string;
  /** The date of the open shift, else today. */
  workDay: WorkDay;
  dayShifts: QueuedShift[];
  openShift: QueuedShift | undefined;
  isOpenShiftForgotten: boolean;
  /** What can be clocked in to, or switched to while a shift is open. */
  projects: ScheduleAssignment[];
  /** The choice for the next clock-in: at first the project of the last shift. */
  selectedProject: ScheduleAssignment | undefined;
  selectProject(projectId: string): void;
};

/** Renders again when an assignment starts or ends, which follows each project's own midnight. */
function useProjectsForClockIn(schedule: MySchedule): ScheduleAssignment[] {
  const assignmentIds = useCurrentTime(
    (now) => String(listEligibleProjectsAt(schedule, now).map(({ id }) => id)),
    POLL_INTERVAL_MS,
  ).split(',');
  return assignmentIds.flatMap((id) => schedule.assignments.filter((other) => other.id === id));
}

/** Derives what the Clock screen shows from the schedule and the recent shifts, oldest first. */
export function useClockDay(schedule: MySchedule, shifts: QueuedShift[]): ClockDay {
  const openShift = findOpenShift(shifts);
  const isOpenShiftForgotten = useCurrentTime(
    (now) => openShift !== undefined && isForgotten(openShift, now),
    POLL_INTERVAL_MS,
  );

  const projectsForClockIn = useProjectsForClockIn(schedule);
  const [chosenProjectId, selectProject] = useState<string>();
  const preferredIds = [chosenProjectId, ...shifts.map(({ projectId }) => projectId).reverse()];
  const selectedProject =
    preferredIds
      .map((id) => projectsForClockIn.find(({ projectId }) => projectId === id))
      .find(Boolean) ?? projectsForClockIn[0];

  const today = useToday((openShift ?? selectedProject)?.timeZone);
  const workDate = openShift?.workDate ?? today;
  return {
    today,
    workDay: getWorkDay(schedule, workDate),
    dayShifts: shifts.filter((shift) => shift.workDate === workDate),
    openShift,
    isOpenShiftForgotten,
    projects: openShift ? listEligibleProjects(schedule, workDate) : projectsForClockIn,
    selectedProject,
    selectProject,
  };
}
