import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { fillClassNames } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';

type Props = { holiday: Schema<'Holiday'>; isPast: boolean; onPress(): void };

export function HolidayCard({ holiday, isPast, onPress }: Props): ReactElement {
  const { t } = useTranslation('organization');
  const { formatDate } = useFormat();
  const upcomingTone = holiday.workLocationId ? 'info' : 'success';
  const tone = isPast ? 'neutral' : upcomingTone;
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <View className={`min-w-12 items-center rounded-[14px] px-1.5 py-1 ${fillClassNames[tone]}`}>
        <Text variant="section" color={tone}>
          {formatDate(holiday.date, 'day')}
        </Text>
        <Text variant="badge" color={tone}>
          {formatDate(holiday.date, 'shortMonth')}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="cardTitle">{holiday.name}</Text>
        <Text variant="secondary">
          {`${formatDate(holiday.date, 'weekday')} · ${holiday.workLocationName ?? t('holidays.wholeFirm')}`}
        </Text>
      </View>
    </Card>
  );
}
