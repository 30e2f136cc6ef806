import AlarmClockIcon from '@hugeicons/core-free-icons/AlarmClockIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/hooks';
import type { QueuedShift } from '@/types/sync';
import { getWallTime } from '@/utils/zonedTime';

/** Asks for the real end of a shift that has been open for too long. */
export function ForgottenShift({ shift }: { shift: QueuedShift }): ReactElement {
  const { t } = useTranslation('clock');
  const { formatDate } = useFormat();
  const navigation = useAppNavigation();
  const { date, time } = getWallTime(shift.startedAt, shift.timeZone);
  const values = { project: shift.projectName, date: formatDate(date, 'dayMonth'), time };
  return (
    <EmptyState
      icon={AlarmClockIcon}
      tone="warning"
      title={t('forgotten.title')}
      message={t('forgotten.message', values)}
      action={{
        label: t('forgotten.action'),
        onPress: () =>
          navigation.navigate('ShiftEditor', { date: shift.workDate, shiftId: shift.id }),
      }}
    />
  );
}
