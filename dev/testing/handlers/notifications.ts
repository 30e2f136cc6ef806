import { page } from '../replies';
import type { TestServer } from '../server';

/** Default answers for the requests that this area makes whenever it is mounted. */
export function registerNotificationsHandlers(server: TestServer): void {
  server
    .on('get', '/notifications', () => page([]))
    .on('get', '/notifications/unread-count', () => ({ unreadCount: 0 }))
    .on('get', '/notification-preferences', () => ({ preferences: [] }))
    .on('post', '/push-tokens', () => undefined);
}
