import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodStepper, TextLink } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { addDays, getDateParts, getWeekStart } from '@/utils/calendarDate';

type Props = { date: string; onChange: (date: string) => void };

/** Moves `date` by weeks, and offers the way back to today from any other week. */
export function WeekStepper({ date, onChange }: Props): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatWeek } = useFormat();
  const today = useToday();
  const weekStart = getWeekStart(date);
  const isThisWeek = weekStart === getWeekStart(today);
  const isThisYear = getDateParts(date).year === getDateParts(today).year;
  const otherWeekStyle = isThisYear ? 'short' : 'medium';

  return (
    <PeriodStepper
      unit="week"
      title={formatWeek(weekStart, isThisWeek ? 'dayMonth' : otherWeekStyle)}
      badge={
        !isThisWeek && (
          <TextLink variant="smallLabel" label={t('today')} onPress={() => onChange(today)} />
        )
      }
      onPrevious={() => onChange(addDays(date, -7))}
      onNext={() => onChange(addDays(date, 7))}
    />
  );
}
