import { expect, type Page, type Request, type Route } from '@playwright/test';

import { apiUrl } from './addresses';

/** An exact API path without its query, such as `/projects`, or a pattern for one. */
type ApiPath = string | RegExp;

// Longer than the app's transitions and its search debounce.
const IDLE_MILLISECONDS = 500;

const heldRequests = new WeakSet<Request>();

export function goOffline(page: Page): Promise<void> {
  return page.context().setOffline(true);
}

export function goOnline(page: Page): Promise<void> {
  return page.context().setOffline(false);
}

/** Leaves requests to `path` unanswered, which shows the loading state. */
export function stubLoading(page: Page, path: ApiPath): Promise<void> {
  return interceptRequests(page, path, (route) => heldRequests.add(route.request()));
}

/** Answers requests to `path` with a problem, by default that the database is unavailable. */
export function stubFailure(
  page: Page,
  path: ApiPath,
  problem: { status: number; code: string } = { status: 503, code: 'database_unavailable' },
): Promise<void> {
  return interceptRequests(page, path, (route) =>
    route.fulfill({
      status: problem.status,
      contentType: 'application/problem+json',
      json: problem,
    }),
  );
}

/** Answers requests to `path` with `body`. */
export function stubResponse(page: Page, path: ApiPath, body: object): Promise<void> {
  return interceptRequests(page, path, (route) => route.fulfill({ json: body }));
}

/** Answers requests to `path` with a list that has no items. */
export function stubEmptyList(page: Page, path: ApiPath): Promise<void> {
  return stubResponse(page, path, { items: [], nextCursor: null });
}

async function interceptRequests(
  page: Page,
  path: ApiPath,
  handleRoute: (route: Route) => unknown,
): Promise<void> {
  const matchesPath = ({ origin, pathname }: URL): boolean =>
    origin === apiUrl && (typeof path === 'string' ? pathname === path : path.test(pathname));
  await page.route(matchesPath, handleRoute);
}

/** Returns a function that resolves once `page` has had no answerable request for a moment. */
export function trackRequests(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let lastActivityTime = Date.now();
  function finishRequest(request: Request): void {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  }
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);
  page.on('domcontentloaded', () => pendingRequests.clear());

  return async function waitUntilIdle() {
    lastActivityTime = Date.now();
    const isIdle = (): boolean =>
      [...pendingRequests].every((request) => heldRequests.has(request)) &&
      Date.now() - lastActivityTime >= IDLE_MILLISECONDS;
    await expect.poll(isIdle, { message: 'no pending request', intervals: [50] }).toBe(true);
  };
}
