import type { EntryValues } from '@/types/sync';

import type { ScheduleAssignment } from '../workCalendar';
import { MAX_DAILY_HOURS, roundToStep, sumClockedHours, sumHours } from './hours';

export type EntryProposal = { projectId: string; projectCode: string; hours: number };

type ClockedShift = { projectId: string; projectCode: string; workedSeconds: number };

const MAX_RECENT_DESCRIPTIONS = 6;

/**
 * Lists, for one day, each project's clocked hours to the nearest 0.25 h that are not entered yet.
 * Clocked time that was entered on another project is not proposed again.
 */
export function listProposals(shifts: ClockedShift[], entries: EntryValues[]): EntryProposal[] {
  const projectCodesById = new Map(shifts.map((shift) => [shift.projectId, shift.projectCode]));
  const clockedProjects = [...projectCodesById].map(([projectId, projectCode]) => ({
    projectId,
    projectCode,
    hours: roundToStep(sumClockedHours(shifts.filter((shift) => shift.projectId === projectId))),
  }));

  const proposals: EntryProposal[] = [];
  let remainingHours = Math.min(sumHours(clockedProjects), MAX_DAILY_HOURS) - sumHours(entries);
  for (const project of clockedProjects) {
    const enteredHours = sumHours(entries.filter((entry) => entry.projectId === project.projectId));
    const hours = Math.min(project.hours - enteredHours, remainingHours);
    if (hours <= 0) continue;
    proposals.push({ ...project, hours });
    remainingHours -= hours;
  }
  return proposals;
}

/** Lists distinct descriptions, newest first, with those of `projectId` before the others. */
export function listRecentDescriptions(newestFirst: EntryValues[], projectId: string): string[] {
  const ordered = [...newestFirst.filter((entry) => entry.projectId === projectId), ...newestFirst];
  const descriptions = new Set(ordered.map(({ description }) => description));
  return [...descriptions].slice(0, MAX_RECENT_DESCRIPTIONS);
}

/** Returns the most recently used eligible project, else the only one, else `''`. */
export function getDefaultProjectId(
  newestFirst: EntryValues[],
  eligibleProjects: ScheduleAssignment[],
): string {
  const eligibleIds = eligibleProjects.map(({ projectId }) => projectId);
  const lastUsed = newestFirst.find(({ projectId }) => eligibleIds.includes(projectId));
  return lastUsed?.projectId ?? (eligibleIds.length === 1 ? eligibleIds[0] : undefined) ?? '';
}

export function getDefaultBillable(newestFirst: EntryValues[], projectId: string): boolean {
  return newestFirst.find((entry) => entry.projectId === projectId)?.billable ?? true;
}
