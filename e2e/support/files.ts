import type { Page } from '@playwright/test';

import { pressButton } from './forms';

/** Presses the button that opens the file picker, and picks a file with `content`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  fileName: string,
  content: string,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
