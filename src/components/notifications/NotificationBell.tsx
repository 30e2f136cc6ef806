import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';
import { useAppNavigation } from '@/navigation/hooks';

/** The tab header's button to the notification list. */
export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon={Notification01Icon}
      label={count > 0 ? t('bell.unread', { count }) : t('bell.label')}
      count={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
