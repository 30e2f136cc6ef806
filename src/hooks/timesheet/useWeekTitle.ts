import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween } from '@/utils/calendarDate';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** `4 – 10 Jan`, short enough to fit beside a status badge. Only a distant week has its year. */
export function useWeekTitle(weekStart: string): string {
  const { formatWeek } = useFormat();
  const distanceInDays = Math.abs(countDaysBetween(weekStart, useToday()));
  return formatWeek(weekStart, distanceInDays > MAX_DAYS_WITHOUT_YEAR ? 'medium' : 'short');
}
