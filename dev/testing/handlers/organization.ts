import {
  buildAdminSummary,
  buildClientCompany,
  buildWorkLocation,
  buildWorkPeriod,
} from '../organizationFixtures';
import { page } from '../replies';
import type { TestServer } from '../server';

/** Default answers for the requests that this area makes whenever it is mounted. */
export function registerOrganizationHandlers(server: TestServer): void {
  server
    .on('get', '/admin-summary', () => buildAdminSummary())
    .on('get', '/client-companies', () => page([buildClientCompany()]))
    .on('get', '/work-locations', () => page([buildWorkLocation()]))
    .on('get', '/work-periods', () => page([buildWorkPeriod()]));
}
