import { buildProject } from '../projectFixtures';
import { page } from '../replies';
import type { TestServer } from '../server';

/** Default answers for the requests that this area makes whenever it is mounted. */
export function registerProjectsHandlers(server: TestServer): void {
  server
    .on('get', '/projects', () => page([buildProject()]))
    .on('get', '/projects/{id}', () => buildProject());
}
