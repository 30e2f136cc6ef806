import { useEffect } from 'react';

import { useServices } from '@/context/services';
import { useMe } from '@/hooks/useMe';
import { parseNotificationData } from '@/utils/notificationData';

import { useMarkNotificationRead } from './useNotifications';
import { useOpenNotification } from './useOpenNotification';

/** Opens the screen of a tapped alert, including the one that started the app. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const { id: accountId } = useMe();
  const openNotification = useOpenNotification();
  const { mutate: markRead } = useMarkNotificationRead();

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        const tapped = parseNotificationData(data);
        if (tapped?.recipientId !== accountId) return;
        if (tapped.id) markRead(tapped.id);
        openNotification(tapped);
      }),
    [notifications, accountId, markRead, openNotification],
  );
}
