export type DateSpan = { startDate: string; endDate: string | null };

type AssignmentPhase = 'upcoming' | 'current' | 'ended';

export function clampDateToSpan(date: string, { startDate, endDate }: DateSpan): string {
  if (date < startDate) return startDate;
  return endDate && date > endDate ? endDate : date;
}

/** Returns the days on which `assignment` applies: it stops when its project ends. */
export function getEffectiveSpan(assignment: DateSpan, project: DateSpan): DateSpan {
  const [endDate = null] = [assignment.endDate, project.endDate].filter(Boolean).sort();
  return { startDate: assignment.startDate, endDate };
}

export function getPhase({ startDate, endDate }: DateSpan, today: string): AssignmentPhase {
  if (startDate > today) return 'upcoming';
  return endDate && endDate < today ? 'ended' : 'current';
}
