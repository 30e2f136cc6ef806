import type { Schema } from '@/lib/api';

export type ReportReview = Schema<'TimeReportDetail'> & {
  nonWorkingDays: Schema<'ReportNonWorkingDay'>[];
};

export type ReviewDay = Schema<'TimeReportDay'> & {
  entries: Schema<'TimeEntry'>[];
  shifts: Schema<'Shift'>[];
  nonWorkingReason: Schema<'ReportNonWorkingDay'>['reason'] | undefined;
  hasOpenShift: boolean;
  hasWarning: boolean;
};

const SECONDS_PER_HOUR = 3600;

/** Lists the days that have an entry or a shift. */
export function listReviewDays(report: ReportReview): ReviewDay[] {
  return report.days
    .map((day) => {
      const entries = report.entries.filter(({ workDate }) => workDate === day.date);
      const shifts = report.shifts.filter(({ workDate }) => workDate === day.date);
      const nonWorkingReason = report.nonWorkingDays.find(({ date }) => date === day.date)?.reason;
      const hasOpenShift = shifts.some(({ endedAt }) => endedAt === null);
      const hasFlag = shifts.some(({ flags }) => flags.length > 0);
      const hasWarning =
        day.deviationWarning || hasOpenShift || hasFlag || nonWorkingReason !== undefined;
      return { ...day, entries, shifts, nonWorkingReason, hasOpenShift, hasWarning };
    })
    .filter(({ entries, shifts }) => entries.length > 0 || shifts.length > 0);
}

/** Sums seconds and rounds once, to the two decimals that are displayed. */
export function sumClockedHours(shifts: Schema<'Shift'>[]): number {
  const seconds = shifts.reduce((total, shift) => total + shift.workedSeconds, 0);
  return Math.round((seconds * 100) / SECONDS_PER_HOUR) / 100;
}
