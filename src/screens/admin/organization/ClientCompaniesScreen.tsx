import Building03Icon from '@hugeicons/core-free-icons/Building03Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientCompanyCard } from '@/components/organization/ClientCompanyCard';
import { RecordList } from '@/components/organization/RecordList';
import { useClientCompanies } from '@/hooks/organization/records';
import { useSearchText } from '@/hooks/useSearchText';
import { useAppNavigation } from '@/navigation/hooks';

export function ClientCompaniesScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const search = useSearchText();
  const openEditor = (clientCompanyId?: string): void =>
    navigation.navigate('ClientCompanyEditor', { clientCompanyId });

  return (
    <RecordList
      title={t('clients.title')}
      list={useClientCompanies({ search: search.parameter })}
      search={search}
      searchPlaceholder={t('clients.search')}
      empty={{
        icon: Building03Icon,
        title: t('clients.emptyTitle'),
        message: t('clients.emptyMessage'),
      }}
      addAction={{ label: t('clients.add'), onPress: () => openEditor() }}
      renderItem={(client) => (
        <ClientCompanyCard client={client} onPress={() => openEditor(client.id)} />
      )}
    />
  );
}
