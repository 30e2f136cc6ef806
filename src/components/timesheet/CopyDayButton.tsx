import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWeekEntries } from '@/hooks/timesheet/useEntries';
import { useFormat } from '@/hooks/useFormat';
import { addDays, countDaysBetween } from '@/utils/calendarDate';
import { findPreviousEntryDate } from '@/utils/timesheet/copyPlan';
import { selectByDate, type TimesheetWeek } from '@/utils/timesheet/entryRules';

import { CopyEntriesButton } from './CopyEntriesButton';

type Props = { week: TimesheetWeek; date: string };

/** Copies yesterday onto `date` or, after days without entries, the last day that has some. */
export function CopyDayButton({ week, date }: Props): ReactElement | null {
  const { t } = useTranslation('timesheet');
  const { formatDate } = useFormat();
  const lastWeekEntries = useWeekEntries(addDays(week.weekStart, -7)).data ?? [];
  const entries = [...lastWeekEntries, ...week.entries];
  const sourceDate = findPreviousEntryDate(entries, date);
  if (!sourceDate) return null;

  const dayOffset = countDaysBetween(sourceDate, date);
  return (
    <CopyEntriesButton
      label={
        dayOffset === 1
          ? t('copy.yesterday')
          : t('copy.day', { date: formatDate(sourceDate, 'weekdayDate') })
      }
      week={week}
      sources={selectByDate(entries, sourceDate)}
      dayOffset={dayOffset}
    />
  );
}
