import type { TestServer } from '../server';

/** Default answers for the requests that this area makes whenever it is mounted. */
export function registerApprovalsHandlers(_server: TestServer): void {}
