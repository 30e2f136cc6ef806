import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import TickDouble02Icon from '@hugeicons/core-free-icons/TickDouble02Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList, showErrorToast } from '@/components/common';
import { DayHeading } from '@/components/notifications/DayHeading';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { Chips, EmptyState, IconButton, Screen, ScreenHeader } from '@/components/ui';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  useUnreadCount,
} from '@/hooks/notifications/useNotifications';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import { useMe } from '@/hooks/useMe';
import type { Schema } from '@/lib/api';
import { useAppNavigation } from '@/navigation/hooks';
import { getDateInZone } from '@/utils/zonedTime';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const { firm } = useMe();
  const [filter, setFilter] = useState<'all' | 'unread'>('all');
  const list = useNotifications(filter === 'unread');
  const unreadCount = useUnreadCount();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();
  const openPreferences = (): void => navigation.navigate('NotificationPreferences');

  function renderNotification(notification: Schema<'Notification'>, index: number): ReactElement {
    const date = getDateInZone(notification.createdAt, firm.timeZone);
    const previous = list.items?.[index - 1];
    const startsDay = !previous || getDateInZone(previous.createdAt, firm.timeZone) !== date;
    return (
      <>
        {startsDay && <DayHeading date={date} />}
        <NotificationCard
          notification={notification}
          onPress={() => {
            if (!notification.readAt) markRead.mutate(notification.id);
            openNotification(notification);
          }}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        right={
          <>
            {unreadCount > 0 && (
              <IconButton
                icon={TickDouble02Icon}
                label={t('list.markAllRead')}
                onPress={() => markAllRead.mutate(undefined, { onError: showErrorToast })}
              />
            )}
            <IconButton
              icon={Settings01Icon}
              label={t('preferences.title')}
              onPress={openPreferences}
              className="-mr-2.5"
            />
          </>
        }
      />
      <QueryList
        list={list}
        gap={8}
        getKey={(notification) => notification.id}
        renderItem={renderNotification}
        header={
          <>
            <PermissionBanner />
            <Chips
              value={filter}
              onChange={setFilter}
              options={[
                { value: 'all', label: t('list.all') },
                { value: 'unread', label: t('list.unread'), count: unreadCount || undefined },
              ]}
            />
          </>
        }
        empty={
          filter === 'unread' ? (
            <EmptyState
              icon={CheckmarkCircle02Icon}
              tone="success"
              title={t('list.noUnreadTitle')}
              message={t('list.noUnreadMessage')}
              action={{ label: t('list.showAll'), onPress: () => setFilter('all') }}
            />
          ) : (
            <EmptyState
              icon={Notification01Icon}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={{ label: t('list.emptyAction'), onPress: openPreferences }}
            />
          )
        }
      />
    </Screen>
  );
}
