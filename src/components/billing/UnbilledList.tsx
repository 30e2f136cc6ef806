import Invoice01Icon from '@hugeicons/core-free-icons/Invoice01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { EmptyState, ListSkeleton, Text } from '@/components/ui';
import { useUnbilledHours } from '@/hooks/billing/useTimesheets';
import { useMe } from '@/hooks/useMe';
import { useAppNavigation } from '@/navigation/hooks';

import { NewTimesheetButton } from './NewTimesheetButton';
import { UnbilledCard } from './UnbilledCard';

export function UnbilledList({ onShowTimesheets }: { onShowTimesheets(): void }): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useAppNavigation();
  const { firm } = useMe();
  const list = useUnbilledHours();

  return (
    <>
      <QueryList
        list={list}
        getKey={(unbilled) => unbilled.clientCompanyId}
        hasAddButton
        skeleton={<ListSkeleton shape="card" count={4} />}
        header={
          Boolean(list.items?.length) && (
            <Text variant="secondary">{t('unbilled.explanation')}</Text>
          )
        }
        renderItem={(unbilled) => (
          <UnbilledCard
            unbilled={unbilled}
            currency={list.firstPage?.currency ?? firm.currency}
            onPress={() => {
              const { clientCompanyId, clientName, firstDate, lastDate } = unbilled;
              navigation.navigate('ClientTimesheetEditor', {
                clientCompanyId,
                clientName,
                firstDate,
                lastDate,
              });
            }}
          />
        )}
        empty={
          <EmptyState
            icon={Invoice01Icon}
            title={t('unbilled.emptyTitle')}
            message={t('unbilled.emptyMessage')}
            action={{ label: t('list.showAll'), onPress: onShowTimesheets }}
          />
        }
      />
      {Boolean(list.items?.length) && <NewTimesheetButton />}
    </>
  );
}
