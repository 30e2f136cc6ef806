import type { Schema } from '@/lib/api/types';
import type { ClockEventChange, QueuedShift, ShiftProject } from '@/types/sync';

import { getLastEventTime } from './clockSequence';
import { getDateInZone } from './zonedTime';

type LaterEventType = Exclude<Schema<'ClockEventType'>, 'in'>;

/** Keeps a source's other fields out of the queue's stored format. */
export function toShiftProject(source: ShiftProject): ShiftProject {
  const { projectId, projectCode, projectName, workLocationName, timeZone } = source;
  return { projectId, projectCode, projectName, workLocationName, timeZone };
}

export function buildClockIn(id: string, project: ShiftProject, now: number): ClockEventChange {
  return {
    kind: 'clockEvent',
    id,
    shiftId: id,
    type: 'in',
    at: new Date(now).toISOString(),
    workDate: getDateInZone(now, project.timeZone),
    project: toShiftProject(project),
    position: null,
  };
}

/** The event is never before the shift's last one, even if the phone's time was set back. */
export function buildLaterEvent(
  id: string,
  shift: QueuedShift,
  type: LaterEventType,
  now: number,
): ClockEventChange {
  return {
    kind: 'clockEvent',
    id,
    shiftId: shift.id,
    type,
    at: new Date(Math.max(now, getLastEventTime(shift))).toISOString(),
    workDate: shift.workDate,
    project: toShiftProject(shift),
    position: null,
  };
}

/** Ends any break and `shift`, and starts a shift on `project` with the same instant and date. */
export function buildProjectSwitch(
  createId: () => string,
  shift: QueuedShift,
  project: ShiftProject,
  now: number,
): ClockEventChange[] {
  const types: LaterEventType[] = shift.breakStartedAt ? ['break_end', 'out'] : ['out'];
  const instant = Math.max(now, getLastEventTime(shift));
  return [
    ...types.map((type) => buildLaterEvent(createId(), shift, type, instant)),
    { ...buildClockIn(createId(), project, instant), workDate: shift.workDate },
  ];
}
