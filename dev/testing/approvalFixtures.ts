import type { Schema } from '@/lib/api';
import { createBatch, isClean } from '@/utils/approvalInbox';
import { listWeekDates } from '@/utils/calendarDate';

type WaitingReport = Schema<'WaitingReport'>;
type ReportDetail = Schema<'TimeReportDetail'>;

export const REVIEWED_WEEK_START = '2027-01-04';

/** A clean report of the caller's own people. Its id is `employeeName`. */
export function buildWaitingReport(
  employeeName: string,
  overrides: Partial<WaitingReport> = {},
): WaitingReport {
  return {
    id: employeeName,
    employeeId: `employee-${employeeName}`,
    employeeName,
    weekStart: REVIEWED_WEEK_START,
    version: 6,
    totalHours: 40,
    isOwnPeople: true,
    warnings: [],
    overClockedHours: 0,
    underClockedHours: 0,
    ...overrides,
  };
}

export function buildSummary(reports: WaitingReport[]): Schema<'ApprovalSummary'> {
  function buildGroup(isOwnPeople: boolean): Schema<'ApprovalGroup'> {
    const members = reports.filter((report) => report.isOwnPeople === isOwnPeople);
    const batch = createBatch(members.filter(isClean));
    return { waitingCount: members.length, cleanReports: batch.reports, cleanHours: batch.hours };
  }
  return { ownPeople: buildGroup(true), others: buildGroup(false) };
}

/** A submitted report with 8 h entered on Monday, and a shift of `clockedHours`. Its id is `employeeName`. */
export function buildReviewedReport(
  employeeName: string,
  { clockedHours = 8, ...overrides }: Partial<ReportDetail> & { clockedHours?: number } = {},
): ReportDetail {
  const work = {
    employeeId: `employee-${employeeName}`,
    projectId: 'project-1',
    projectCode: 'NE-204',
    projectName: 'Compressor retrofit',
    workDate: REVIEWED_WEEK_START,
  };
  const startedAt = `${REVIEWED_WEEK_START}T07:00:00Z`;
  const workedSeconds = clockedHours * 3600;
  return {
    id: employeeName,
    employeeId: work.employeeId,
    employeeName,
    weekStart: REVIEWED_WEEK_START,
    status: 'submitted',
    version: 6,
    totalHours: 8,
    submittedAt: '2027-01-08T16:12:00Z',
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    comment: null,
    canDecide: true,
    entries: [
      {
        ...work,
        id: 'entry-1',
        reportId: employeeName,
        hours: 8,
        description: 'Valve stroke tests',
        billable: true,
        createdAt: startedAt,
      },
    ],
    shifts: [
      {
        ...work,
        id: 'shift-1',
        workLocationName: 'East refinery',
        timeZone: 'Europe/Berlin',
        startedAt,
        endedAt: new Date(Date.parse(startedAt) + workedSeconds * 1000).toISOString(),
        breakStartedAt: null,
        breakSeconds: 0,
        workedSeconds,
        clockedHours,
        flags: [],
        events: [],
        corrections: [],
      },
    ],
    clockEvents: [],
    days: listWeekDates(REVIEWED_WEEK_START).map((date) =>
      date === REVIEWED_WEEK_START
        ? { date, enteredHours: 8, clockedHours, deviationWarning: clockedHours !== 8 }
        : { date, enteredHours: 0, clockedHours: 0, deviationWarning: false },
    ),
    ...overrides,
  };
}
