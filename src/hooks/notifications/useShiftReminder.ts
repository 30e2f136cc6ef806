import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services';
import { useRecentShifts } from '@/hooks/clock/useShifts';
import { useMySchedule } from '@/hooks/schedule/useMySchedule';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { findOpenShift } from '@/utils/clockSequence';
import { findScheduledEnd, OVERRUN_DELAY_MS } from '@/utils/scheduledEnd';

import { useNotificationPermission } from './useNotificationPermission';
import { useNotificationPreferences } from './useNotificationPreferences';

const REMINDER_ID = 'shift-overrun';

/** Keeps one local notification scheduled for an hour past the open shift's scheduled end. */
export function useShiftReminder(): void {
  const { t } = useTranslation('notifications');
  const { formatTime } = useFormat();
  const { notifications } = useServices();
  const { id: recipientId } = useMe();
  const { permission } = useNotificationPermission();
  const { data: schedule } = useMySchedule();
  const { data: preferences } = useNotificationPreferences();
  const openShift = findOpenShift(useRecentShifts().shifts);

  const isEnabled = preferences?.find(({ kind }) => kind === 'shift_overrun')?.enabled ?? true;
  const scheduledEnd = useMemo(
    () => (isEnabled && schedule && openShift ? findScheduledEnd(schedule, openShift) : null),
    [isEnabled, schedule, openShift],
  );
  const endTime = scheduledEnd?.instant.getTime();
  const timeZone = scheduledEnd?.timeZone;

  useEffect(() => {
    if (permission !== 'granted') return;
    if (endTime === undefined || timeZone === undefined) {
      void notifications.cancel(REMINDER_ID);
      return;
    }
    const at = new Date(endTime + OVERRUN_DELAY_MS);
    // A reminder whose time has passed was shown already, and a restart must not repeat it.
    if (at.getTime() <= Date.now()) return;
    void notifications.schedule({
      id: REMINDER_ID,
      title: t('shiftReminder.title'),
      body: t('shiftReminder.body', { time: formatTime(endTime, timeZone) }),
      at,
      data: { kind: 'shift_overrun', recipientId },
    });
  }, [notifications, permission, endTime, timeZone, recipientId, t, formatTime]);
}
