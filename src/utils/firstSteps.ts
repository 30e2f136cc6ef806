import type { Schema } from '@/lib/api';

export const FIRST_STEPS = ['workPeriod', 'client', 'people', 'project', 'assignment'] as const;

export type FirstStep = (typeof FIRST_STEPS)[number];

/** Returns the steps that a new firm still has to take, in order; none once anyone is assigned. */
export function listOpenFirstSteps(summary: Schema<'AdminSummary'>): FirstStep[] {
  if (summary.assignmentCount > 0) return [];
  const isDone: Record<FirstStep, boolean> = {
    workPeriod: summary.workPeriodCount > 0,
    client: summary.clientCompanyCount > 0,
    people: summary.employeeCount > 1,
    project: summary.projectCount > 0,
    assignment: false,
  };
  return FIRST_STEPS.filter((step) => !isDone[step]);
}

const PREREQUISITES: Partial<Record<FirstStep, FirstStep[]>> = {
  project: ['client'],
  assignment: ['project', 'workPeriod'],
};

/** Returns an open step whose record the form of `step` needs. */
export function findOpenPrerequisite(
  step: FirstStep,
  openSteps: FirstStep[],
): FirstStep | undefined {
  return PREREQUISITES[step]?.find((prerequisite) => openSteps.includes(prerequisite));
}
