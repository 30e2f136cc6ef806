import type { Page } from '@playwright/test';

import type { FilePayload } from './forms';

export const signedPdf: FilePayload = {
  name: 'Timesheet Łódź, signed.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n% signed\n%%EOF\n'),
};

/** Returns a picture of `page`, which stands in for a photo. */
export async function createPhoto(page: Page): Promise<FilePayload> {
  const buffer = await page.screenshot({ type: 'jpeg' });
  return { name: 'IMG_0412.jpeg', mimeType: 'image/jpeg', buffer };
}
