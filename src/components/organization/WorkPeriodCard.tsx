import Moon02Icon from '@hugeicons/core-free-icons/Moon02Icon';
import Sun03Icon from '@hugeicons/core-free-icons/Sun03Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Divider, IconTile, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';
import { isOvernight } from '@/utils/workCalendar';
import { formatWeekdays } from '@/utils/workPeriod';

type Props = { period: Schema<'WorkPeriod'>; onPress(): void };

export function WorkPeriodCard({ period, onPress }: Props): ReactElement {
  const { t } = useTranslation('organization');
  const { formatHours, formatTimeRange, formatWeekday } = useFormat();
  const isNight = isOvernight(period);
  return (
    <Card onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={isNight ? Moon02Icon : Sun03Icon}
          tone={isNight ? 'brand' : 'warning'}
          size={44}
        />
        <View className="flex-1">
          <Text variant="cardTitle">{period.name}</Text>
          <Text variant="secondary">{formatTimeRange(period.startTime, period.endTime)}</Text>
        </View>
        <View className="items-end">
          <Text variant="cardTitle">{formatHours(period.dailyTargetHours)}</Text>
          <Text variant="caption" color="muted">
            {t('periods.perDay')}
          </Text>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-1.5">
        <Badge tone="success" label={formatWeekdays(period.weekdays, formatWeekday)} />
        {period.breakMinutes > 0 && (
          <Badge label={t('periods.breakValue', { minutes: period.breakMinutes })} />
        )}
        {isNight && <Badge tone="brand" label={t('periods.overnight')} />}
      </View>
    </Card>
  );
}
