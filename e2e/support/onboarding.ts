import type { Page } from '@playwright/test';

import { inviteOwner, PASSWORD } from './accounts';
import { chooseOption, fillField, pressButton } from './forms';

/** Accepts an invite from the sign-in screen, which `page` must show. */
export async function submitInvite(page: Page, email: string, code: string): Promise<void> {
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'I have an invite code');
  await page.getByLabel('Invite code', { exact: true }).fill(code);
  await page.getByLabel('New password').fill(PASSWORD);
  await pressButton(page, 'Accept invite');
}

/** Accepts a new owner's invite as Olivia Grant, and creates her firm in the browser's zone. */
export async function submitFirmSetup(page: Page): Promise<void> {
  const { email, code } = await inviteOwner();
  await submitInvite(page, email, code);
  await fillField(page, 'Your name', 'Olivia Grant');
  await fillField(page, 'Firm name', 'Grant Engineering');
  await chooseOption(page, 'Currency', 'EUR · Euro', { searchText: 'euro' });
  await pressButton(page, 'Create firm');
}
