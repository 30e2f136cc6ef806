import { page } from '../replies';
import type { TestServer } from '../server';

/** Default answers for the requests that this area makes whenever it is mounted. */
export function registerPrivacyHandlers(server: TestServer): void {
  server.on('get', '/deletion-requests', () => page([]));
}
