import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';

import { RowSection } from './RowSection';

type Props = { people: Schema<'ClientTimesheetPerson'>[]; currency: string };

export function PeopleSection({ people, currency }: Props): ReactElement {
  const { t } = useTranslation('billing');
  const { formatHours, formatMoney } = useFormat();
  return (
    <RowSection
      title={t('byPerson')}
      items={people}
      renderRow={({ employeeId, employeeName, hours, hourlyRate, amount }) => (
        <ListRow
          key={`${employeeId} ${hourlyRate}`}
          left={<Avatar name={employeeName} size={38} />}
          title={employeeName}
          subtitle={
            hourlyRate === null
              ? t('noRate')
              : `${formatHours(hours)} × ${formatMoney(hourlyRate, currency)}`
          }
          right={
            <Text variant="cardTitle">
              {amount === null ? formatHours(hours) : formatMoney(amount, currency)}
            </Text>
          }
        />
      )}
    />
  );
}
