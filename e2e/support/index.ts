export { expect } from '@playwright/test';

export * from './accounts';
export * from './api';
export * from './clock';
export * from './dates';
export * from './firm';
export * from './fixtures';
export * from './forms';
export * from './mailbox';
export * from './network';
export type { Translate } from './translations';
