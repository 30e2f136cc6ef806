import { page } from '../replies';
import type { TestServer } from '../server';

/** Default answers for the requests that this area makes whenever it is mounted. */
export function registerBillingHandlers(server: TestServer): void {
  server
    .on('get', '/unbilled-hours', () => ({ items: [], nextCursor: null, currency: 'EUR' }))
    .on('get', '/client-timesheets', () => page([]));
}
