import type { BodyOf } from '@/lib/api';

import { pickChangedFields } from './changedFields';
import { normalizeDecimal, parseDecimal } from './decimal';

export type AssignmentFormValues = {
  projectId: string;
  employeeIds: string[];
  role: string;
  workPeriodId: string;
  startDate: string;
  endDate: string;
  hourlyRate: string;
  /** The first day of a changed rate. Empty for all of the assignment's days. */
  effectiveDate: string;
};

type Terms = Required<BodyOf<'patch', '/assignments/{id}'>>;

export type AssignmentUpdate = Partial<Terms> | BodyOf<'post', '/assignments/{id}/change-rate'>;

export function getTerms(values: AssignmentFormValues): Terms {
  const { role, workPeriodId, startDate, endDate, hourlyRate } = values;
  return {
    role,
    workPeriodId,
    startDate,
    endDate: endDate || null,
    hourlyRate: normalizeDecimal(hourlyRate),
  };
}

export function hasRateChanged(before: AssignmentFormValues, after: AssignmentFormValues): boolean {
  return parseDecimal(before.hourlyRate) !== parseDecimal(after.hourlyRate);
}

export function hasScheduleChanged(
  before: AssignmentFormValues,
  after: AssignmentFormValues,
): boolean {
  return (['startDate', 'endDate', 'workPeriodId'] as const).some(
    (field) => before[field] !== after[field],
  );
}

/** Returns the request body of an edit: a rate with an `effectiveDate` splits the assignment. */
export function getUpdate(
  before: AssignmentFormValues,
  after: AssignmentFormValues,
): AssignmentUpdate {
  const { hourlyRate = null, ...changes } = pickChangedFields(getTerms(before), getTerms(after));
  if (!hasRateChanged(before, after)) return changes;
  if (!after.effectiveDate) return { ...changes, hourlyRate };
  return { ...changes, hourlyRate, effectiveDate: after.effectiveDate };
}

/** Returns the body of the warnings request, or null while the form lacks a part of it. */
export function getPlan(
  values: AssignmentFormValues,
  assignmentId: string | undefined,
): BodyOf<'post', '/assignments/check'> | null {
  const { projectId, employeeIds, workPeriodId, startDate, endDate } = values;
  const isComplete = projectId && employeeIds.length > 0 && workPeriodId && startDate;
  if (!isComplete || (endDate && endDate < startDate)) return null;
  return {
    assignmentId,
    projectId,
    employeeIds,
    workPeriodId,
    startDate,
    endDate: endDate || null,
  };
}
