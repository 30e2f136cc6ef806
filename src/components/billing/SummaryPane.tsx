import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Banner, ListRow, ScreenContent, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { hasAmounts, type ClientTimesheet } from '@/utils/billing';

import { ContactsSection } from './ContactsSection';
import { PeopleSection } from './PeopleSection';
import { RowSection } from './RowSection';
import { StatusNotice } from './StatusNotice';
import { TotalsStrip } from './TotalsStrip';

type Props = { timesheet: ClientTimesheet; onRefresh(): unknown };

export function SummaryPane({ timesheet, onRefresh }: Props): ReactElement {
  const { t } = useTranslation('billing');
  const { formatDateRange, formatHours } = useFormat();
  const showsAmount = hasAmounts(timesheet);

  return (
    <ScreenContent onRefresh={onRefresh}>
      <View className="flex-row items-center gap-3">
        <Avatar name={timesheet.clientName} size={52} />
        <View className="flex-1">
          <Text variant="section">{timesheet.clientName}</Text>
          <Text variant="secondary">{formatDateRange(timesheet.from, timesheet.to)}</Text>
        </View>
      </View>
      <TotalsStrip totals={timesheet} showsAmount={showsAmount} />
      <StatusNotice timesheet={timesheet} />
      {showsAmount && timesheet.unratedHours > 0 && (
        <Banner
          tone="warning"
          message={t('notice.unrated', { hours: formatHours(timesheet.unratedHours) })}
        />
      )}
      {timesheet.status !== 'void' && <ContactsSection contacts={timesheet.contacts} />}
      <RowSection
        title={t('projects')}
        items={timesheet.projects}
        renderRow={({ projectId, name, code, purchaseOrderNumber }) => (
          <ListRow
            key={projectId}
            icon={Briefcase01Icon}
            title={name}
            subtitle={
              purchaseOrderNumber
                ? `${code} · ${t('orderNumber', { number: purchaseOrderNumber })}`
                : code
            }
          />
        )}
      />
      <PeopleSection people={timesheet.people} currency={timesheet.currency} />
    </ScreenContent>
  );
}
