import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { addDays, getDateParts } from '@/utils/calendarDate';

export function DayHeading({ date }: { date: string }): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatDate } = useFormat();
  const today = useToday();

  function getTitle(): string {
    if (date === today) return t('list.today');
    if (date === addDays(today, -1)) return t('list.yesterday');
    return formatDate(date, getDateParts(date).year === getDateParts(today).year ? 'full' : 'long');
  }

  return <SectionHeader title={getTitle()} className="mb-2 mt-1" />;
}
