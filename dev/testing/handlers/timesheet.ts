import { page } from '../replies';
import type { TestServer } from '../server';

/** Default answers for the requests that this area makes whenever it is mounted. */
export function registerTimesheetHandlers(server: TestServer): void {
  server
    .on('get', '/time-entries', () => page([]))
    .on('get', '/time-reports', () => page([]))
    .on('get', '/me/approver', () => ({ approverName: null, hasDecider: true }));
}
