import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, SectionHeader, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTab } from '@/navigation/hooks';
import type { QueuedShift } from '@/types/sync';
import { sumClockedHours } from '@/utils/timesheet/hours';

import { ShiftTimeline } from './ShiftTimeline';

type Props = { date: string; isToday: boolean; shifts: QueuedShift[] };

/** The events of the clock's work date, and their total once no shift is open. */
export function ClockHistory({ date, isToday, shifts }: Props): ReactElement {
  const { t } = useTranslation('clock');
  const { formatDate, formatHours } = useFormat();
  const openTab = useOpenTab();

  return (
    <View>
      <SectionHeader
        title={isToday ? t('today') : formatDate(date, 'weekdayDay')}
        action={{ label: t('dayEntry'), onPress: () => openTab('Time', { tab: 'day', date }) }}
      />
      {shifts.length === 0 && <Text variant="secondary">{t('shifts.noneYet')}</Text>}
      {shifts.map((shift) => (
        <ShiftTimeline key={shift.id} shift={shift} showsProject={shifts.length > 1} />
      ))}
      {shifts.length > 0 && shifts.every(({ endedAt }) => endedAt) && (
        <View className="mt-1.5 gap-3">
          <Divider />
          <View className="flex-row items-center justify-between gap-3">
            <Text color="secondary">{t('clockedTime')}</Text>
            <Text variant="section">{formatHours(sumClockedHours(shifts))}</Text>
          </View>
        </View>
      )}
    </View>
  );
}
