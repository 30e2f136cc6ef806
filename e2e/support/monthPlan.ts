import { addDays, getWeekStart } from './dates';

export const DAILY_HOURS = 8;

/** A week is its worked dates in the month: Monday to Friday, without the holiday and the leave. */
type MonthPlan = {
  firstDate: string;
  firstWeek: string[];
  /** Has five worked dates. */
  rejectedWeek: string[];
  otherWeeks: string[][];
  holidayDate: string;
  leaveDates: [string, string];
  workedHours: number;
};

/** Plans the month before `today`: a holiday in its second week, and leave in its third. */
export function planLastMonth(today: string): MonthPlan {
  const lastDate = addDays(`${today.slice(0, 7)}-01`, -1);
  const firstDate = `${lastDate.slice(0, 7)}-01`;
  const weekdays = Array.from({ length: Number(lastDate.slice(8)) }, (_, index) =>
    addDays(firstDate, index),
  ).filter((date) => date < addDays(getWeekStart(date), 5));
  const weeks = [...new Set(weekdays.map(getWeekStart))].map((weekStart) =>
    weekdays.filter((date) => getWeekStart(date) === weekStart),
  );

  // The second to the fourth week of any month have all five weekdays.
  const holidayDate = weeks[1]![2]!;
  const leaveDates: MonthPlan['leaveDates'] = [weeks[2]![3]!, weeks[2]![4]!];
  const workedWeeks = weeks.map((dates) =>
    dates.filter((date) => date !== holidayDate && !leaveDates.includes(date)),
  );
  return {
    firstDate,
    firstWeek: workedWeeks[0]!,
    rejectedWeek: workedWeeks[3]!,
    otherWeeks: workedWeeks.filter((_, index) => index !== 0 && index !== 3),
    holidayDate,
    leaveDates,
    workedHours: workedWeeks.flat().length * DAILY_HOURS,
  };
}
