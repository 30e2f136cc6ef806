import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Divider, IconButton, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/hooks';
import type { QueuedShift } from '@/types/sync';

import { ShiftTimeline } from './ShiftTimeline';

type Props = { shift: QueuedShift; isLocked: boolean; showsDate?: boolean };

/** One of the employee's own shifts, with the way to correct it. */
export function ShiftCard({ shift, isLocked, showsDate = false }: Props): ReactElement {
  const { t } = useTranslation('clock');
  const { formatDate, formatHours, formatTime } = useFormat();
  const navigation = useAppNavigation();
  const date = formatDate(shift.workDate, 'weekdayDay');
  const time = formatTime(shift.startedAt, shift.timeZone);

  return (
    <Card className="gap-2 pb-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="cardTitle">{showsDate ? date : shift.projectName}</Text>
          <Text variant="secondary">{showsDate ? shift.projectName : shift.projectCode}</Text>
        </View>
        {shift.endedAt ? (
          <Text variant="section">{formatHours(shift.clockedHours)}</Text>
        ) : (
          <Badge tone="success" label={t('shifts.open')} />
        )}
        {(!isLocked || !shift.endedAt) && (
          <View className="-my-1 -mr-2.5">
            <IconButton
              icon={PencilEdit02Icon}
              size={20}
              label={t('shifts.correctLabel', { date, time })}
              onPress={() =>
                navigation.navigate('ShiftEditor', { date: shift.workDate, shiftId: shift.id })
              }
            />
          </View>
        )}
      </View>
      <Divider />
      <ShiftTimeline shift={shift} />
    </Card>
  );
}
