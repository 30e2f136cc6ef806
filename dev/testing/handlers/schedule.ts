import { buildSchedule } from '../scheduleFixtures';
import type { TestServer } from '../server';

/** Default answers for the requests that this area makes whenever it is mounted. */
export function registerScheduleHandlers(server: TestServer): void {
  server.on('get', '/me/schedule', () => buildSchedule());
}
