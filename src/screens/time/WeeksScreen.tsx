import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { WeekRow } from '@/components/timesheet/WeekRow';
import { EmptyState, RowGroup, Screen, ScreenHeader } from '@/components/ui';
import { useWeekSummaries } from '@/hooks/timesheet/useReports';

export function WeeksScreen(): ReactElement {
  const { t } = useTranslation('timesheet');
  const list = useWeekSummaries();
  return (
    <Screen>
      <ScreenHeader title={t('weeks.title')} />
      <QueryList
        list={list}
        getKey={(week) => week.weekStart}
        renderItem={(week) => (
          <RowGroup>
            <WeekRow week={week} />
          </RowGroup>
        )}
        empty={<EmptyState icon={Calendar03Icon} title={t('weeks.empty')} />}
      />
    </Screen>
  );
}
