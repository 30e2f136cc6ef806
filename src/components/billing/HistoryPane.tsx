import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, List, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import type { ClientTimesheet } from '@/utils/billing';

import { statusAppearances } from './timesheetAppearance';

type Props = { timesheet: ClientTimesheet; onRefresh(): unknown };

export function HistoryPane({ timesheet, onRefresh }: Props): ReactElement {
  const { t } = useTranslation('billing');
  const { formatInstant } = useFormat();
  const { firm } = useMe();
  return (
    <List
      items={[...timesheet.events].reverse()}
      getKey={(event) => event.id}
      onRefresh={onRefresh}
      renderItem={({ status, actorName, contactEmail, createdAt, comment }) => (
        <Card accessible className="flex-row gap-3">
          <IconTile {...statusAppearances[status]} />
          <View className="flex-1">
            <Text variant="cardTitle">{t(`history.${status}`, { name: actorName })}</Text>
            <Text variant="secondary">{formatInstant(createdAt, firm.timeZone)}</Text>
            {status === 'signed' && <Text variant="secondary">{contactEmail}</Text>}
            {comment !== null && (
              <Text className="mt-1">
                {status === 'invoiced' ? t('history.invoiceNumber', { number: comment }) : comment}
              </Text>
            )}
          </View>
        </Card>
      )}
    />
  );
}
