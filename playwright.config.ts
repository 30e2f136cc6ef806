import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './e2e/support/config';

export default defineConfig(createBaseConfig({ hasDemoFirm: false }), {
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
});
