import Invoice01Icon from '@hugeicons/core-free-icons/Invoice01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { EmptyState, ListSkeleton, SearchField } from '@/components/ui';
import { useTimesheets } from '@/hooks/billing/useTimesheets';
import { useSearchText } from '@/hooks/useSearchText';
import { useAppNavigation } from '@/navigation/hooks';
import type { TimesheetStatus } from '@/utils/billing';

import { NewTimesheetButton } from './NewTimesheetButton';
import { TimesheetCard } from './TimesheetCard';

type Props = { status?: TimesheetStatus; onShowAll(): void; onShowUnbilled(): void };

export function TimesheetList({ status, onShowAll, onShowUnbilled }: Props): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useAppNavigation();
  const search = useSearchText();
  const list = useTimesheets({ search: search.parameter, status });

  function clearFilters(): void {
    search.setText('');
    onShowAll();
  }

  return (
    <>
      <QueryList
        list={list}
        getKey={(timesheet) => timesheet.id}
        hasAddButton
        skeleton={<ListSkeleton shape="card" count={4} />}
        header={
          <SearchField
            value={search.text}
            onChangeText={search.setText}
            placeholder={t('list.search')}
          />
        }
        renderItem={(timesheet) => (
          <TimesheetCard
            timesheet={timesheet}
            onPress={() =>
              navigation.navigate('ClientTimesheetDetail', { timesheetId: timesheet.id })
            }
          />
        )}
        empty={
          search.parameter || status ? (
            <EmptyState
              icon={Search01Icon}
              title={t('list.noMatch')}
              action={{ label: t('list.showAll'), onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              icon={Invoice01Icon}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={{ label: t('list.showUnbilled'), onPress: onShowUnbilled }}
            />
          )
        }
      />
      {Boolean(list.items?.length) && <NewTimesheetButton />}
    </>
  );
}
