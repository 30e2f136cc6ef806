import WorkHistoryIcon from '@hugeicons/core-free-icons/WorkHistoryIcon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { DayHeading } from '@/components/notifications/DayHeading';
import { AuditEventCard } from '@/components/privacy/AuditEventCard';
import { HistoryFilters, NO_FILTERS } from '@/components/privacy/HistoryFilters';
import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useAuditEvents } from '@/hooks/privacy/useAuditEvents';
import { useMe } from '@/hooks/useMe';
import type { Schema } from '@/lib/api';
import { getDateInZone } from '@/utils/zonedTime';

export function ChangeHistoryScreen(): ReactElement {
  const { t } = useTranslation(['privacy', 'organization']);
  const { timeZone } = useMe().firm;
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = {
    employeeId: filters.person?.value,
    from: filters.from || undefined,
    to: filters.to || undefined,
    entity: filters.entity === 'all' ? undefined : filters.entity,
  };
  const list = useAuditEvents(query);
  const isFiltered = Object.values(query).some(Boolean);

  function renderEvent(event: Schema<'AuditEvent'>, index: number): ReactElement {
    const date = getDateInZone(event.createdAt, timeZone);
    const previous = list.items?.[index - 1];
    const startsDay = !previous || getDateInZone(previous.createdAt, timeZone) !== date;
    return (
      <>
        {startsDay && <DayHeading date={date} />}
        <AuditEventCard event={event} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('organization:home.changeHistory')} />
      <QueryList
        list={list}
        header={<HistoryFilters filters={filters} onChange={setFilters} />}
        getKey={(event) => event.id}
        renderItem={renderEvent}
        empty={
          <EmptyState
            icon={WorkHistoryIcon}
            title={t('history.emptyTitle')}
            message={t(isFiltered ? 'history.noMatchMessage' : 'history.emptyMessage')}
            action={
              isFiltered
                ? { label: t('history.clearFilters'), onPress: () => setFilters(NO_FILTERS) }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}
