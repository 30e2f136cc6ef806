import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Card, Divider, Icon, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';

type Props = { unbilled: Schema<'UnbilledHours'>; currency: string; onPress(): void };

export function UnbilledCard({ unbilled, currency, onPress }: Props): ReactElement {
  const { t } = useTranslation('billing');
  const { formatDateRange, formatHours, formatMoney } = useFormat();
  const { clientName, hours, unratedHours } = unbilled;

  return (
    <Card onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={clientName} size={44} />
        <View className="flex-1">
          <Text variant="cardTitle">{clientName}</Text>
          <Text variant="secondary">{formatDateRange(unbilled.firstDate, unbilled.lastDate)}</Text>
        </View>
        <Icon icon={ArrowRight01Icon} size={18} />
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="figure">{formatHours(hours)}</Text>
        {unratedHours < hours && (
          <Text variant="section" color="brand">
            {formatMoney(unbilled.amount, currency)}
          </Text>
        )}
      </View>
      {unratedHours > 0 && (
        <Badge
          tone="warning"
          icon={Alert02Icon}
          label={t('unratedHours', { hours: formatHours(unratedHours) })}
          className="self-start"
        />
      )}
    </Card>
  );
}
