import type { TestServer } from '../server';

/** Default answers for the requests that this area makes whenever it is mounted. */
export function registerClockHandlers(_server: TestServer): void {}
