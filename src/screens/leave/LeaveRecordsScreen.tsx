import BeachIcon from '@hugeicons/core-free-icons/BeachIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { LeaveCard } from '@/components/leave/LeaveCard';
import {
  Chips,
  EmptyState,
  FloatingAddButton,
  Screen,
  ScreenHeader,
  SearchField,
} from '@/components/ui';
import { useLeaveRequests } from '@/hooks/leave/useLeaveRequests';
import { useSearchText } from '@/hooks/useSearchText';
import { useToday } from '@/hooks/useToday';
import type { QueryOf } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/hooks';

const FILTERS = ['all', 'today', 'pending', 'approved'] as const;

type Filter = (typeof FILTERS)[number];

function getFilterQuery(filter: Filter, today: string): QueryOf<'/leave-requests'> {
  if (filter === 'all') return {};
  return filter === 'today' ? { status: 'approved', from: today, to: today } : { status: filter };
}

/** The firm's leave, for HR. */
export function LeaveRecordsScreen(): ReactElement {
  const { t } = useTranslation(['leave', 'common']);
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<Filter>('all');
  const { text: searchText, setText: setSearchText, parameter: search } = useSearchText();
  const list = useLeaveRequests({ ...getFilterQuery(filter, useToday()), search });
  const isFiltered = filter !== 'all' || search !== undefined;
  const openEditor = (): void => navigation.navigate('LeaveRecordEditor');

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <QueryList
        list={list}
        hasAddButton
        header={
          <>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('records.search')}
            />
            <Chips
              options={FILTERS.map((value) => ({ value, label: t(`records.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        getKey={(leave) => leave.id}
        renderItem={(leave) => <LeaveCard leave={leave} employeeName={leave.employeeName} />}
        empty={
          isFiltered ? (
            <EmptyState
              icon={Search01Icon}
              title={t('records.noMatchTitle')}
              message={t('records.noMatchMessage')}
            />
          ) : (
            <EmptyState
              icon={BeachIcon}
              title={t('records.emptyTitle')}
              message={t('records.emptyMessage')}
              action={{ label: t('common:actions.addFirst'), onPress: openEditor }}
            />
          )
        }
      />
      <FloatingAddButton label={t('record.action')} onPress={openEditor} />
    </Screen>
  );
}
