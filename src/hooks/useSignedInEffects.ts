import { useProfileRefresh } from './auth/useProfileRefresh';
import { useLiveUpdates } from './notifications/useLiveUpdates';
import { useNotificationTaps } from './notifications/useNotificationTaps';
import { usePushRegistration } from './notifications/usePushRegistration';
import { useShiftReminder } from './notifications/useShiftReminder';
import { useLanguageSync } from './profile/useLanguageSync';
import { useQueueSync } from './sync/useQueueSync';
import { useTimesheetCache } from './timesheet/useTimesheetWeek';

/** The background work of a signed-in employee. It stops at sign-out. */
export function useSignedInEffects(): void {
  useProfileRefresh();
  useQueueSync();
  useTimesheetCache();
  useLiveUpdates();
  usePushRegistration();
  useNotificationTaps();
  useShiftReminder();
  useLanguageSync();
}
