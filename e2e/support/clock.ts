import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { User } from './accounts';
import type { Row } from './api';

type Tap = [type: 'break_start' | 'break_end' | 'out', at: Date];

/** Records a shift through the API. `fields`, such as a position, go into each of its events. */
export async function createShift(
  employee: Pick<User, 'api'>,
  project: Row,
  startedAt: Date,
  laterTaps: Tap[] = [],
  fields: object = {},
): Promise<void> {
  const shiftId = randomUUID();
  const events = [
    { id: shiftId, type: 'in', at: startedAt, projectId: project.id, ...fields },
    ...laterTaps.map(([type, at]) => ({ id: randomUUID(), type, at, shiftId, ...fields })),
  ];
  const { results } = await employee.api.post('/clock-events', { sentAt: new Date(), events });
  expect(results).toMatchObject(events.map(() => ({ status: 'created' })));
}

/** Starts the app again from the browser's cache, which also works offline. */
export async function restartApp(page: Page): Promise<void> {
  await page.goto('about:blank');
  await page.goto('/');
}
