export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const MINUTES_PER_DAY = 24 * 60;
const MIN_RANGE_LENGTH = 3;

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** An end that is not after the start is on the next day. */
export function countShiftMinutes(startTime: string, endTime: string): number {
  const minutes = getMinuteOfDay(endTime) - getMinuteOfDay(startTime);
  return minutes > 0 ? minutes : minutes + MINUTES_PER_DAY;
}

/** `Mon – Fri` for consecutive days, else `Mon, Wed, Fri`. `weekdays` is sorted. */
export function formatWeekdays(
  weekdays: number[],
  formatWeekday: (weekday: number, style: 'shortWeekday') => string,
): string {
  const names = weekdays.map((weekday) => formatWeekday(weekday, 'shortWeekday'));
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  return isConsecutive && names.length >= MIN_RANGE_LENGTH
    ? `${names[0]} – ${names.at(-1)}`
    : names.join(', ');
}
