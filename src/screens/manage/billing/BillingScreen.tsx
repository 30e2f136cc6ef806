import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TIMESHEET_STATUSES } from '@/components/billing/timesheetAppearance';
import { TimesheetList } from '@/components/billing/TimesheetList';
import { UnbilledList } from '@/components/billing/UnbilledList';
import { Chips } from '@/components/ui';
import type { TimesheetStatus } from '@/utils/billing';

export function BillingScreen(): ReactElement {
  const { t } = useTranslation('billing');
  const [filter, setFilter] = useState<'unbilled' | 'all' | TimesheetStatus>('unbilled');

  return (
    <>
      <View className="px-4 pt-3">
        <Chips
          label={t('list.filter')}
          options={[
            { value: 'unbilled', label: t('unbilled.filter') },
            { value: 'all', label: t('list.all') },
            ...TIMESHEET_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {filter === 'unbilled' ? (
        <UnbilledList onShowTimesheets={() => setFilter('all')} />
      ) : (
        <TimesheetList
          status={filter === 'all' ? undefined : filter}
          onShowAll={() => setFilter('all')}
          onShowUnbilled={() => setFilter('unbilled')}
        />
      )}
    </>
  );
}
