import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionHeader } from '@/components/ui';
import { useWeekSummaries } from '@/hooks/timesheet/useReports';
import { useAppNavigation } from '@/navigation/hooks';

import { WeekRow } from './WeekRow';

const PREVIEW_WEEK_COUNT = 3;

export function EarlierWeeks({ before }: { before: string }): ReactElement | null {
  const { t } = useTranslation('timesheet');
  const navigation = useAppNavigation();
  const weeks = useWeekSummaries().items?.filter(({ weekStart }) => weekStart < before) ?? [];
  if (weeks.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('weeks.earlier')}
        action={{ label: t('weeks.seeAll'), onPress: () => navigation.navigate('Weeks') }}
        className="mt-1"
      />
      <RowGroup>
        {weeks.slice(0, PREVIEW_WEEK_COUNT).map((week) => (
          <WeekRow key={week.weekStart} week={week} />
        ))}
      </RowGroup>
    </>
  );
}
