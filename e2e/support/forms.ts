import { expect, type Page } from '@playwright/test';

/** Chooses an option of the select field `label`. Pass `searchText` for a list too long to show. */
export async function chooseOption(
  page: Page,
  label: string,
  optionLabel: string,
  { searchText }: { searchText?: string } = {},
): Promise<void> {
  await page.getByRole('button', { name: label, exact: true }).click();
  const sheet = page.getByRole('dialog').last();
  if (searchText) await sheet.getByRole('searchbox').fill(searchText);
  const option = sheet.getByRole('radio', { name: optionLabel });
  await option.click();
  await expect(option).toBeHidden();
}

/** Sets the date or time field `label` to `value` (YYYY-MM-DD or HH:MM). */
export async function pickDateOrTime(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: label, exact: true }).click();
  const input = page.getByTestId('date-time-picker');
  await input.fill(value);
  // The sheet's last button confirms, whatever the language.
  await page.getByRole('dialog').filter({ has: input }).last().getByRole('button').last().click();
  await expect(input).toBeHidden();
}

/** Presses the button `name`. With a dialog open, that is the dialog's, which comes last. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Opens a bottom tab or a top tab. */
export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export type FilePayload = { name: string; mimeType: string; buffer: Buffer };

export function createTextFile(name: string, content: string): FilePayload {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(content) };
}

/** Presses the button `label`, and answers the file chooser that it opens. */
export async function chooseFile(page: Page, label: string, file: FilePayload): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, label)]);
  await chooser.setFiles(file);
}
