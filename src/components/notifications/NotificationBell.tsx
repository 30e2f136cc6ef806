import type { ReactElement } from 'react';

/** The tab header's button to the notification list. */
export function NotificationBell(): ReactElement | null {
  return null;
}
