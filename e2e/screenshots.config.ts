import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './support/config';

const narrowViewport = { width: 320, height: 640 };

export default defineConfig(createBaseConfig({ hasDemoFirm: true }), {
  testDir: 'screenshots',
  testMatch: '**/*.ts',
  reporter: [['list'], ['./support/screenshots/contactSheetReporter.ts']],
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'narrow-light', use: { viewport: narrowViewport } },
    { name: 'narrow-dark', use: { viewport: narrowViewport, colorScheme: 'dark' } },
    { name: 'portuguese', use: { locale: 'pt-BR' } },
    { name: 'wide-spanish', use: { viewport: { width: 430, height: 932 }, locale: 'es' } },
    { name: 'large-text', metadata: { fontScale: 1.3 } },
  ],
});
