import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './support/config';
import type { Variant } from './support/screenshots/variants';

const narrowViewport = { width: 320, height: 640 };

const englishVariants: Variant[] = [
  { name: 'light' },
  { name: 'dark', colorScheme: 'dark' },
  { name: 'narrow-dark', colorScheme: 'dark', viewport: narrowViewport },
  { name: 'narrow-light', viewport: narrowViewport },
  { name: 'large-text', fontScale: 1.3 },
];

export default defineConfig(createBaseConfig({ hasDemoFirm: true }), {
  testDir: 'screenshots',
  testMatch: '**/*.ts',
  reporter: [['list'], ['./support/screenshots/contactSheetReporter.ts']],
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'english', metadata: { variants: englishVariants } },
    {
      name: 'portuguese',
      use: { locale: 'pt-BR' },
      metadata: { variants: [{ name: 'portuguese' }] },
    },
    {
      name: 'spanish',
      use: { locale: 'es' },
      metadata: { variants: [{ name: 'wide-spanish', viewport: { width: 430, height: 932 } }] },
    },
  ],
});
