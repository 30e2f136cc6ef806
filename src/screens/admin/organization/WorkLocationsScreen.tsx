import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkLocationCard } from '@/components/organization/WorkLocationCard';
import { RecordList } from '@/components/organization/RecordList';
import { useWorkLocations } from '@/hooks/organization/records';
import { useSearchText } from '@/hooks/useSearchText';
import { useAppNavigation } from '@/navigation/hooks';

export function WorkLocationsScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const search = useSearchText();
  const openEditor = (workLocationId?: string): void =>
    navigation.navigate('WorkLocationEditor', { workLocationId });

  return (
    <RecordList
      title={t('locations.title')}
      list={useWorkLocations({ search: search.parameter })}
      search={search}
      searchPlaceholder={t('locations.search')}
      empty={{
        icon: Location01Icon,
        title: t('locations.emptyTitle'),
        message: t('locations.emptyMessage'),
      }}
      addAction={{ label: t('locations.add'), onPress: () => openEditor() }}
      renderItem={(location) => (
        <WorkLocationCard location={location} onPress={() => openEditor(location.id)} />
      )}
    />
  );
}
