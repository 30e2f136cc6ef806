import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader, Text } from '@/components/ui';
import { useShifts } from '@/hooks/clock/useShifts';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import { getWeekEnd, getWeekStart } from '@/utils/calendarDate';

import { ShiftCard } from './ShiftCard';

type Props = {
  date: string;
  /** The date's week is submitted or approved. */
  isLocked?: boolean;
};

/** The shifts of one date, with the ways to correct one and to add one. */
export function DayShifts({ date, isLocked = false }: Props): ReactElement | null {
  const { t } = useTranslation('clock');
  const navigation = useAppNavigation();
  const canAdd = date <= useToday() && !isLocked;
  const week = useShifts(getWeekStart(date), getWeekEnd(date));
  const shifts = week.shifts.filter(({ workDate }) => workDate === date);
  if (shifts.length === 0 && (!canAdd || !week.query.data)) return null;

  const onPress = (): void => navigation.navigate('ShiftEditor', { date });
  return (
    <>
      <SectionHeader
        title={t('shifts.dayTitle')}
        action={canAdd ? { label: t('shifts.add'), onPress } : undefined}
      />
      {shifts.length === 0 && <Text variant="secondary">{t('shifts.noneOnDay')}</Text>}
      {shifts.map((shift) => (
        <ShiftCard key={shift.id} shift={shift} isLocked={isLocked} />
      ))}
    </>
  );
}
