import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { getDateParts } from '@/utils/calendarDate';
import { isOverdue, type Task } from '@/utils/tasks';

/** Describes the due date relative to today in the project's time zone. */
export function useDueLabel(task: Task): { text: string; tone: Tone } {
  const { t } = useTranslation('tasks');
  const { formatDate } = useFormat();
  const today = useToday(task.timeZone);
  const { dueDate, status } = task;
  if (!dueDate) return { text: t('due.none'), tone: 'neutral' };

  const isThisYear = getDateParts(dueDate).year === getDateParts(today).year;
  const date = formatDate(dueDate, isThisYear ? 'short' : 'medium');
  if (isOverdue(task, today)) return { text: t('due.overdue', { date }), tone: 'danger' };
  if (status !== 'done' && dueDate === today) return { text: t('due.today'), tone: 'brand' };
  return { text: date, tone: 'neutral' };
}
