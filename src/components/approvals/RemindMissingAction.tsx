import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { Button, showToast } from '@/components/ui';
import { useRemindMissing, type ReminderOutcome } from '@/hooks/notifications/useRemindMissing';

/** The action above the people who have not submitted the week of `weekStart`. */
export function RemindMissingAction({ weekStart }: { weekStart: string }): ReactElement {
  const { t } = useTranslation('notifications');
  const remind = useRemindMissing();

  function describeOutcome({ missingCount, remindedCount }: ReminderOutcome): string {
    if (missingCount === 0) return t('remind.nobodyMissing');
    if (remindedCount === 0) return t('remind.alreadySent');
    if (remindedCount < missingCount)
      return t('remind.sentToSome', { missingCount, remindedCount });
    return t('remind.sent', { count: remindedCount });
  }

  function showOutcome(outcome: ReminderOutcome): void {
    showToast({
      message: describeOutcome(outcome),
      tone: outcome.remindedCount > 0 ? 'success' : 'info',
    });
  }

  return (
    <Button
      variant="tinted"
      icon={Notification01Icon}
      label={t('remind.action')}
      loading={remind.isPending}
      onPress={() => remind.mutate(weekStart, { onSuccess: showOutcome, onError: showErrorToast })}
    />
  );
}
