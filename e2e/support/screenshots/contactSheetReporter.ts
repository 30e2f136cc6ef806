import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import type { FullConfig, Reporter, Suite } from '@playwright/test/reporter';

const SCENES_PER_SHEET = 4;

// Screenshots have two pixels per point.
const SHEET_STYLE = `
  body { margin: 0; font: 600 15px sans-serif }
  main { display: inline-flex; gap: 16px; padding: 12px 16px 16px; background: #a9adb5 }
  figure { margin: 0 }
  figcaption { margin-bottom: 8px }
  img { display: block; zoom: 0.5 }`;

async function renderFigure(screenshotPath: string): Promise<string> {
  const caption = path.basename(screenshotPath, '.png');
  const source = `data:image/png;base64,${await readFile(screenshotPath, 'base64')}`;
  return `<figure><figcaption>${caption}</figcaption><img src="${source}"></figure>`;
}

/** Replaces the sheets `AREA-1.png`, `AREA-2.png`, ... beside `areaDirectory`. */
async function writeSheets(page: Page, areaDirectory: string, paths: string[]): Promise<void> {
  const { dir: variantDirectory, base: area } = path.parse(areaDirectory);
  for (const fileName of await readdir(variantDirectory)) {
    if (fileName.replace(/-\d+\.png$/, '.png') === `${area}.png`) {
      await rm(path.join(variantDirectory, fileName));
    }
  }
  for (let index = 0; index < paths.length; index += SCENES_PER_SHEET) {
    const figures = await Promise.all(
      paths.slice(index, index + SCENES_PER_SHEET).map(renderFigure),
    );
    await page.setContent(`<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`);
    const sheetPath = `${areaDirectory}-${index / SCENES_PER_SHEET + 1}.png`;
    await page.locator('main').screenshot({ path: sheetPath });
    console.log(path.relative(process.cwd(), sheetPath));
  }
}

/** Sets the scenes of this run side by side, per variant and area, in the order of declaration. */
export default class ContactSheetReporter implements Reporter {
  private config?: FullConfig;
  private suite?: Suite;

  onBegin(config: FullConfig, suite: Suite): void {
    this.config = config;
    this.suite = suite;
  }

  async onEnd(): Promise<void> {
    const screenshotPaths = (this.suite?.allTests() ?? [])
      .flatMap(({ annotations }) => annotations)
      .flatMap(({ type, description }) => (type === 'screenshot' && description) || []);
    if (screenshotPaths.length === 0) return;

    const browser = await chromium.launch(this.config?.projects[0]?.use.launchOptions);
    const page = await browser.newPage({ viewport: { width: 1700, height: 900 } });
    for (const areaDirectory of new Set(screenshotPaths.map((file) => path.dirname(file)))) {
      const paths = screenshotPaths.filter((file) => path.dirname(file) === areaDirectory);
      await writeSheets(page, areaDirectory, paths);
    }
    await browser.close();
  }
}
