import type { Schema } from '@/lib/api';
import { getWeekStart, isDateInRange } from '@/utils/calendarDate';
import type { TimesheetWeek } from '@/utils/timesheet/entryRules';
import { sumHours } from '@/utils/timesheet/hours';

import { page } from './replies';
import { buildSchedule } from './scheduleFixtures';
import { createServer, type TestServer } from './server';

type TimeEntry = Schema<'TimeEntry'>;
type TimeReport = Schema<'TimeReport'>;

/** Thursday, 11:00 in Berlin. The builders' dates are in this week. */
export const TIMESHEET_NOW = Date.parse('2027-01-14T10:00:00Z');

let entryCount = 0;

export function buildTimeEntry(overrides: Partial<TimeEntry> = {}): TimeEntry {
  entryCount += 1;
  return {
    id: `entry-${entryCount}`,
    employeeId: 'employee-ana',
    projectId: 'project-1',
    projectCode: 'NE-204',
    projectName: 'Refinery turnaround',
    reportId: 'report-2027-01-11',
    workDate: '2027-01-14',
    hours: 8,
    description: 'Loop checks',
    billable: true,
    createdAt: '2027-01-14T09:00:00Z',
    ...overrides,
  };
}

export function buildTimeReport(overrides: Partial<TimeReport> = {}): TimeReport {
  const { weekStart = '2027-01-11' } = overrides;
  return {
    id: `report-${weekStart}`,
    employeeId: 'employee-ana',
    employeeName: 'Ana Ribeiro',
    weekStart,
    status: 'draft',
    version: 1,
    totalHours: 8,
    submittedAt: null,
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    comment: null,
    ...overrides,
  };
}

export function buildTimesheetWeek(overrides: Partial<TimesheetWeek> = {}): TimesheetWeek {
  const schedule = buildSchedule();
  return { weekStart: '2027-01-11', schedule, entries: [], report: null, ...overrides };
}

/** A server that stores entries and reports, and applies no rule. List `reports` newest first. */
export function createTimesheetServer(
  entries: TimeEntry[] = [],
  reports: TimeReport[] = [],
): TestServer {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const reportsById = new Map(reports.map((report) => [report.id, report]));

  function storeEntry(fields: Partial<TimeEntry>): TimeEntry {
    const entry = buildTimeEntry(fields);
    entriesById.set(entry.id, entry);
    const weekStart = getWeekStart(entry.workDate);
    const report = buildTimeReport({ weekStart, totalHours: sumHours([entry]) });
    if (!reportsById.has(report.id)) reportsById.set(report.id, report);
    return entry;
  }

  return createServer()
    .on('get', '/time-entries', ({ query }) => {
      const { from, to } = query as { from: string; to?: string };
      return page([...entriesById.values()].filter((row) => isDateInRange(row.workDate, from, to)));
    })
    .on('post', '/time-entries', ({ body }) => storeEntry(body))
    .on('patch', '/time-entries/{id}', ({ path, body }) =>
      storeEntry({ ...entriesById.get(String(path.id)), ...body }),
    )
    .on('delete', '/time-entries/{id}', ({ path }) => void entriesById.delete(String(path.id)))
    .on('get', '/time-reports', ({ query: { weekStart } }) =>
      page([...reportsById.values()].filter((row) => !weekStart || row.weekStart === weekStart)),
    )
    .on('post', '/time-reports/{id}/submit', ({ path }) => {
      const report = buildTimeReport({ ...reportsById.get(String(path.id)), status: 'submitted' });
      reportsById.set(report.id, report);
      return report;
    });
}
