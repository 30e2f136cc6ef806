import type { Schema } from '@/lib/api/types';

import { addDays } from './calendarDate';
import { getShiftInterval, getWorkDay, type MySchedule } from './workCalendar';

/** How long a shift may run past its scheduled end before its owner is reminded. */
export const OVERRUN_DELAY_MS = 3_600_000;
/** A clock-in earlier than this before a scheduled start is not for that shift. */
const MAX_EARLY_START_MS = 4 * 3_600_000;

type ClockedShift = Pick<Schema<'Shift'>, 'projectId' | 'workDate' | 'startedAt'>;
type ScheduledEnd = { instant: Date; timeZone: string };

/**
 * Returns the end of the scheduled shift that `shift` is worked for, or null for unscheduled work.
 * The days around the work date count, since a night shift can be joined after midnight.
 */
export function findScheduledEnd(schedule: MySchedule, shift: ClockedShift): ScheduledEnd | null {
  const startedAt = Date.parse(shift.startedAt);
  const candidates = [-1, 0, 1]
    .map((offset) => addDays(shift.workDate, offset))
    .flatMap((date) =>
      getWorkDay(schedule, date).shifts.map((assignment) => ({
        ...assignment,
        ...getShiftInterval(assignment, date),
      })),
    )
    .filter(({ start }) => startedAt >= start.getTime() - MAX_EARLY_START_MS)
    .filter(({ end }) => startedAt < end.getTime() + OVERRUN_DELAY_MS);

  const unfinished = candidates.filter(({ end }) => startedAt < end.getTime());
  const scheduled =
    unfinished.find(({ projectId }) => projectId === shift.projectId) ??
    unfinished[0] ??
    candidates.at(-1);
  return scheduled ? { instant: scheduled.end, timeZone: scheduled.timeZone } : null;
}
