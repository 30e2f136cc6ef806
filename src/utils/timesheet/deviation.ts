import { selectByDate } from './entryRules';
import { sumHours } from './hours';

type Entry = { workDate: string; hours: number };
type Shift = { workDate: string; endedAt: string | null; workedSeconds: number };

/** The server's tolerance for the approver's deviation warning. */
const TOLERANCE_SECONDS = 1800;

/**
 * Whether the entries of `date` differ from its clocked time by more than 0.5 h. It is false for a
 * date without shifts or with an open one, which has no final clocked time.
 */
export function hasDeviation(date: string, entries: Entry[], shifts: Shift[]): boolean {
  const dayShifts = selectByDate(shifts, date);
  if (dayShifts.length === 0 || dayShifts.some(({ endedAt }) => !endedAt)) return false;
  const clockedSeconds = dayShifts.reduce((total, shift) => total + shift.workedSeconds, 0);
  const enteredSeconds = sumHours(selectByDate(entries, date)) * 3600;
  return Math.abs(enteredSeconds - clockedSeconds) > TOLERANCE_SECONDS;
}
