import type { Schema } from '@/lib/api/types';
import type { NotificationData } from '@/types/services';

export type NotificationKind = Schema<'NotificationKind'>;

/** What decides the screen that a notification opens. */
export type NotificationTarget = Pick<Schema<'Notification'>, 'kind' | 'subjectId' | 'weekStart'>;

/** `id` is null for a local notification, which the server does not have. */
type TappedNotification = NotificationTarget & { id: string | null; recipientId: string };

/** Reads the data of a tapped alert. Returns null when it is not one of the app's. */
export function parseNotificationData(data: NotificationData): TappedNotification | null {
  function getText(key: string): string | null {
    const value = data[key];
    return typeof value === 'string' ? value : null;
  }

  const kind = getText('kind') as NotificationKind | null;
  const recipientId = getText('recipientId');
  if (!kind || !recipientId) return null;
  return {
    id: getText('id'),
    recipientId,
    kind,
    subjectId: getText('subjectId'),
    weekStart: getText('weekStart'),
  };
}
