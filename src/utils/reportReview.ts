import type { Schema } from '@/lib/api';

export type ReportReview = Schema<'TimeReportDetail'> & {
  nonWorkingDays: Schema<'ReportNonWorkingDay'>[];
};

export type ReviewDay = Schema<'TimeReportDay'> & {
  entries: Schema<'TimeEntry'>[];
  shifts: Schema<'Shift'>[];
  nonWorkingReason: Schema<'ReportNonWorkingDay'>['reason'] | undefined;
  hasOpenShift: boolean;
  /** True for any warning but a flag of the location or of the phone's clock. */
  hasHoursWarning: boolean;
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
      const flags = shifts.flatMap((shift) => shift.flags);
      const hasHoursWarning =
        day.deviationWarning ||
        hasOpenShift ||
        flags.includes('corrected') ||
        nonWorkingReason !== undefined;
      const hasWarning = hasHoursWarning || flags.length > 0;
      return {
        ...day,
        entries,
        shifts,
        nonWorkingReason,
        hasOpenShift,
        hasHoursWarning,
        hasWarning,
      };
    })
    .filter(({ entries, shifts }) => entries.length > 0 || shifts.length > 0);
}

/**
 * Days with a warning start expanded. When any has a warning about its hours, only those do, so that
 * a location flag on every day does not push them off the screen.
 */
export function isInitiallyExpanded(day: ReviewDay, days: ReviewDay[]): boolean {
  return days.some(({ hasHoursWarning }) => hasHoursWarning) ? day.hasHoursWarning : day.hasWarning;
}
