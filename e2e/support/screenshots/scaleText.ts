import type { Page } from '@playwright/test';

/**
 * Enlarges every text of `page` by `fontScale`, as a phone's text size setting does. Unlike a
 * phone, it ignores `maxFontSizeMultiplier`, and the app still reads a font scale of 1.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.locator('[dir="auto"], [dir="auto"] span').evaluateAll((elements, scale) => {
    // Nested text inherits its size, so all sizes are read before the first is changed.
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { style: element.style, fontSize, lineHeight };
    });
    for (const { style, fontSize, lineHeight } of sizes) {
      style.fontSize = `calc(${fontSize} * ${scale})`;
      style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}
