import { buildLeavePage } from '../leaveFixtures';
import type { TestServer } from '../server';

/** Default answers for the requests that this area makes whenever it is mounted. */
export function registerLeaveHandlers(server: TestServer): void {
  server.on('get', '/leave-requests', () => buildLeavePage([]));
}
