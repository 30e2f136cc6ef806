import type { Page, ViewportSize } from '@playwright/test';

import { scaleText } from './scaleText';

/** One picture of a scene. Loading the app takes longest, so one page gives several. */
export type Variant = {
  name: string;
  colorScheme?: 'dark';
  viewport?: ViewportSize;
  /** Cannot be undone, so a variant that sets it comes last. */
  fontScale?: number;
};

export async function applyVariant(
  page: Page,
  { colorScheme, viewport, fontScale }: Variant,
  sceneViewport: ViewportSize,
): Promise<void> {
  await page.emulateMedia({ colorScheme: colorScheme ?? 'light' });
  await page.setViewportSize(viewport ?? sceneViewport);
  if (fontScale) await scaleText(page, fontScale);
}
