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
