import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, Icon, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';
import { hasAmounts } from '@/utils/billing';

import { TimesheetStatusBadge } from './TimesheetStatusBadge';

type Props = { timesheet: Schema<'ClientTimesheetSummary'>; onPress(): void };

export function TimesheetCard({ timesheet, onPress }: Props): ReactElement {
  const { formatDateRange, formatHours, formatMoney } = useFormat();
  const isVoid = timesheet.status === 'void';
  return (
    <Card onPress={onPress} className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <TimesheetStatusBadge status={timesheet.status} />
          <Badge label={timesheet.number} />
        </View>
        <Icon icon={ArrowRight01Icon} size={18} />
      </View>
      <View>
        <Text variant="section">{timesheet.clientName}</Text>
        <Text variant="secondary">{formatDateRange(timesheet.from, timesheet.to)}</Text>
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="cardTitle" color={isVoid ? 'muted' : 'foreground'}>
          {formatHours(timesheet.totalHours)}
        </Text>
        {hasAmounts(timesheet) && (
          <Text variant="cardTitle" color={isVoid ? 'muted' : 'brand'}>
            {formatMoney(timesheet.totalAmount, timesheet.currency)}
          </Text>
        )}
      </View>
    </Card>
  );
}
