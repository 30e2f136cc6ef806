import { buildSummary } from '../approvalFixtures';
import { page } from '../replies';
import type { TestServer } from '../server';

/** Default answers for the requests that this area makes whenever it is mounted. */
export function registerApprovalsHandlers(server: TestServer): void {
  server
    .on('get', '/approvals/waiting', () => page([]))
    .on('get', '/approvals/summary', () => buildSummary([]))
    .on('get', '/approvals/missing', () => page([]))
    .on('get', '/time-reports/{id}/non-working-days', () => ({ days: [] }));
}
