import NotificationOff01Icon from '@hugeicons/core-free-icons/NotificationOff01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useServices } from '@/context/services';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';

/** Shown while the phone does not let the app show alerts. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { notifications } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'blocked'
      ? { label: t('permission.openSettings'), onPress: () => notifications.openSettings() }
      : { label: t('permission.allow'), onPress: requestPermission };
  return (
    <Banner
      tone="warning"
      icon={NotificationOff01Icon}
      message={t('permission.message')}
      action={action}
    />
  );
}
