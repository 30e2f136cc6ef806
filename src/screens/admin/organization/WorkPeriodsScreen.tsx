import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkPeriodCard } from '@/components/organization/WorkPeriodCard';
import { RecordList } from '@/components/organization/RecordList';
import { useWorkPeriods } from '@/hooks/organization/records';
import { useSearchText } from '@/hooks/useSearchText';
import { useAppNavigation } from '@/navigation/hooks';

export function WorkPeriodsScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const search = useSearchText();
  const openEditor = (workPeriodId?: string): void =>
    navigation.navigate('WorkPeriodEditor', { workPeriodId });

  return (
    <RecordList
      title={t('periods.title')}
      list={useWorkPeriods({ search: search.parameter })}
      search={search}
      searchPlaceholder={t('periods.search')}
      empty={{
        icon: Clock01Icon,
        title: t('periods.emptyTitle'),
        message: t('periods.emptyMessage'),
      }}
      addAction={{ label: t('periods.add'), onPress: () => openEditor() }}
      renderItem={(period) => (
        <WorkPeriodCard period={period} onPress={() => openEditor(period.id)} />
      )}
    />
  );
}
