import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type TestInfo } from '@playwright/test';

import { repositoryRoot } from '../config';
import { test } from '../fixtures';
import { trackRequests } from '../network';
import { applyVariant, type Variant } from './variants';

const screenshotDirectory = path.join(repositoryRoot, 'screenshots');

function getScreenshotPath({ file, title }: TestInfo, variant: Variant): string {
  const fileName = `${title.toLowerCase().replace(/[^a-z0-9]+/g, '-')}.png`;
  return path.join(screenshotDirectory, variant.name, path.basename(file, '.ts'), fileName);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} in ${html.slice(0, 300)}`),
    );
}

/** Declares a scene: its body brings `page` to a state, which is then captured and audited. */
export const scene = test.extend<{ capture: void }>({
  capture: [
    async ({ page }, use, testInfo) => {
      const waitUntilIdle = trackRequests(page);
      await use();
      if (testInfo.status !== 'passed') return;

      await page.mouse.move(0, 0);
      const variants: Variant[] = testInfo.project.metadata.variants;
      const sceneViewport = page.viewportSize()!;
      for (const variant of variants) {
        await applyVariant(page, variant, sceneViewport);
        await waitUntilIdle();
        const screenshotPath = getScreenshotPath(testInfo, variant);
        await page.screenshot({ path: screenshotPath });
        testInfo.annotations.push({ type: 'screenshot', description: screenshotPath });
        // The audit is slow, and its findings depend on text and colour, not on size.
        if (!variant.viewport && !variant.fontScale) {
          expect
            .soft(await findSeriousViolations(page), `violations in ${variant.name}`)
            .toEqual([]);
        }
      }
    },
    { auto: true },
  ],
});
