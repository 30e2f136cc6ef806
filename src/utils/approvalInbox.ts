import type { Schema } from '@/lib/api';

type WaitingReport = Schema<'WaitingReport'>;
type Summary = Schema<'ApprovalSummary'>;

export type InboxGroup = keyof Summary;

export type ApprovalBatch = { reports: Schema<'BulkApprovalItem'>[]; hours: number };

export type InboxRow = { key: string } & (
  | { type: 'group'; group: InboxGroup; count: number }
  | { type: 'section'; section: 'warnings' | 'clean'; hasSelectAction: boolean }
  | { type: 'approveClean'; batch: ApprovalBatch; placement: 'inbox' | 'group' | 'section' }
  | { type: 'report'; report: WaitingReport }
);

/** More reports with warnings than this push the clean section's button off the first screen. */
const MAX_WARNED_WITHOUT_SHORTCUT = 3;

const MAX_BATCH_SIZE = 500;

/** A clean report has no warnings. */
export function isClean(report: WaitingReport): boolean {
  return report.warnings.length === 0;
}

export function countWaitingReports({ ownPeople, others }: Summary): number {
  return ownPeople.waitingCount + others.waitingCount;
}

/** A report that was clean when selected must still be clean when the server approves it. */
export function createBatch(reports: WaitingReport[]): ApprovalBatch {
  return {
    reports: reports.map((report) => ({
      id: report.id,
      version: report.version,
      requireNoWarnings: isClean(report),
    })),
    hours: reports.reduce((total, report) => total + report.totalHours, 0),
  };
}

function toReportRow(report: WaitingReport): InboxRow {
  return { type: 'report', key: report.id, report };
}

function buildGroupRows(
  group: InboxGroup,
  reports: WaitingReport[],
  summary: Summary,
  isSelecting: boolean,
): InboxRow[] {
  if (reports.length === 0) return [];
  const warned = reports.filter((report) => !isClean(report));
  const clean = reports.filter(isClean);
  const { waitingCount, cleanReports, cleanHours } = summary[group];
  const batch = { reports: cleanReports, hours: cleanHours };
  const canApproveClean = !isSelecting && cleanReports.length > 0;
  const hasManyWarned = warned.length > MAX_WARNED_WITHOUT_SHORTCUT;

  const rows: InboxRow[] = [];
  if (summary.ownPeople.waitingCount > 0 && summary.others.waitingCount > 0) {
    rows.push({ type: 'group', key: group, group, count: waitingCount });
  }
  if (canApproveClean && hasManyWarned) {
    rows.push({ type: 'approveClean', key: `${group}-shortcut`, batch, placement: 'group' });
  }
  if (warned.length > 0) {
    const hasSelectAction = !isSelecting && (clean.length === 0 || hasManyWarned);
    rows.push({ type: 'section', key: `${group}-warnings`, section: 'warnings', hasSelectAction });
    rows.push(...warned.map(toReportRow));
  }
  if (clean.length > 0) {
    const hasSelectAction = !isSelecting;
    rows.push({ type: 'section', key: `${group}-clean`, section: 'clean', hasSelectAction });
    if (canApproveClean) {
      rows.push({ type: 'approveClean', key: `${group}-approve`, batch, placement: 'section' });
    }
    rows.push(...clean.map(toReportRow));
  }
  return rows;
}

/** One button for both groups' clean reports, when each has some and they fit one request. */
function buildApproveAllRows({ ownPeople, others }: Summary): InboxRow[] {
  const reports = [...ownPeople.cleanReports, ...others.cleanReports];
  const spansGroups = ownPeople.cleanReports.length > 0 && others.cleanReports.length > 0;
  if (!spansGroups || reports.length > MAX_BATCH_SIZE) return [];
  const batch = { reports, hours: ownPeople.cleanHours + others.cleanHours };
  return [{ type: 'approveClean', key: 'approve-all', batch, placement: 'inbox' }];
}

/** Adds headings and buttons to the loaded `reports`, which are in the server's order. */
export function buildInboxRows(
  reports: WaitingReport[],
  summary: Summary,
  isSelecting: boolean,
): InboxRow[] {
  const ownReports = reports.filter((report) => report.isOwnPeople);
  const otherReports = reports.filter((report) => !report.isOwnPeople);
  return [
    ...(isSelecting ? [] : buildApproveAllRows(summary)),
    ...buildGroupRows('ownPeople', ownReports, summary, isSelecting),
    ...buildGroupRows('others', otherReports, summary, isSelecting),
  ];
}

/** Returns the first report after `currentId` that is still waiting, continuing from the top. */
export function findNextReportId(
  reports: { id: string }[],
  currentId: string,
  decidedIds: string[],
): string | undefined {
  const ids = reports.map(({ id }) => id);
  const laterIds = ids.slice(ids.indexOf(currentId) + 1);
  return [...laterIds, ...ids].find((id) => id !== currentId && !decidedIds.includes(id));
}
