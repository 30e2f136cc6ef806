import type { EntryValues } from '@/types/sync';

import { addDays } from '../calendarDate';
import { getNonWorkingReason, type NonWorkingReason } from '../workCalendar';
import {
  findEntryRefusal,
  selectByDate,
  type EntryRefusalCode,
  type TimesheetWeek,
} from './entryRules';

export type CopyItem = {
  /** The source entry on its new date. It still has the source's id. */
  entry: EntryValues;
  /** Why the entry cannot be copied. */
  refusalCode: EntryRefusalCode | null;
  /** Why the entry is copied only when the user selects it. */
  warning: NonWorkingReason | 'already_entered' | null;
  isSelected: boolean;
};

function findWarning(week: TimesheetWeek, entry: EntryValues): CopyItem['warning'] {
  const hasProjectHours = selectByDate(week.entries, entry.workDate).some(
    ({ projectId }) => projectId === entry.projectId,
  );
  if (hasProjectHours) return 'already_entered';
  return getNonWorkingReason(week.schedule, entry.workDate, entry.projectId);
}

/** Plans copying `sources` into `week`, `dayOffset` days later, with the user's choices by id. */
export function planCopy(
  week: TimesheetWeek,
  sources: EntryValues[],
  dayOffset: number,
  selectionsById: Record<string, boolean> = {},
): CopyItem[] {
  const entries: EntryValues[] = [...week.entries];
  return sources.map((source) => {
    const { id, projectId, projectCode, projectName, hours, description, billable } = source;
    const workDate = addDays(source.workDate, dayOffset);
    const entry = {
      id,
      projectId,
      projectCode,
      projectName,
      workDate,
      hours,
      description,
      billable,
    };
    const refusalCode = findEntryRefusal({ ...week, entries }, entry);
    const warning = findWarning(week, entry);
    const isSelected = !refusalCode && (selectionsById[id] ?? !warning);
    if (isSelected) entries.push(entry);
    return { entry, refusalCode, warning, isSelected };
  });
}

/** Returns the latest date with entries before `date`, such as Friday for a Monday. */
export function findPreviousEntryDate(entries: EntryValues[], date: string): string | undefined {
  const earlierDates = entries
    .map(({ workDate }) => workDate)
    .filter((workDate) => workDate < date && workDate > addDays(date, -7));
  return earlierDates.sort().at(-1);
}
