import { readFile } from 'node:fs/promises';

import type { Download, Page } from '@playwright/test';
import { extractText } from 'unpdf';

import { createEmail, expect, test } from './support';
import { createBillableWeek, createSignOffLink, waitForSignOffLink } from './support/billing';

async function openBilling(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('tab', { name: 'Billing' }).click();
}

async function readPdf(download: Download): Promise<string> {
  const content = new Uint8Array(await readFile(await download.path()));
  const { text } = await extractText(content, { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

test('approved weeks become a PDF that the client has signed', async ({
  browser,
  firm,
  page,
  signIn,
}) => {
  await createBillableWeek(firm);
  const contactEmail = createEmail('buyer');
  await signIn(firm.owner);

  await openBilling(page);
  await page.getByRole('button', { name: 'Harbour Energy' }).click();
  await page.getByRole('radio', { name: 'All to bill' }).click();
  await expect(page.getByLabel('Amount: €3,620.00')).toBeVisible();
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('button', { name: 'Send to sign' }).click();
  await page.getByLabel('E-mail addresses').fill(contactEmail);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Waiting for the client')).toBeVisible();

  const clientPage = await browser.newPage({ javaScriptEnabled: false });
  await clientPage.goto(await waitForSignOffLink(contactEmail));
  await clientPage.getByLabel('Your full name').fill('Łucja <b>Wójcik');
  await clientPage.getByRole('button', { name: 'Sign timesheet' }).click();
  await expect(clientPage.getByRole('status')).toContainText('Łucja <b>Wójcik');
  const clientDownload = clientPage.waitForEvent('download');
  await clientPage.getByRole('link', { name: 'Download the signed PDF' }).click();
  const clientText = await readPdf(await clientDownload);
  await clientPage.close();

  await expect(page.getByText('Signed by Łucja <b>Wójcik')).toBeVisible();
  await page.getByRole('button', { name: 'Export' }).click();
  const managerDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();

  expect(await readPdf(await managerDownload)).toBe(clientText);
  expect(clientText).toContain('Linh Nguyễn 40.00 90.50 3,620.00');
  expect(clientText).toContain(`Signed electronically Łucja <b>Wójcik ${contactEmail}`);
});

test('voiding a disputed timesheet releases its hours and ends its link', async ({
  context,
  firm,
  page,
  request,
  signIn,
}) => {
  const link = await createSignOffLink(firm);
  const clientPage = await context.newPage();
  await clientPage.goto(link);
  await clientPage.getByText('Is something wrong?').click();
  await clientPage.getByLabel('What needs to be corrected?').fill('Friday was a half day.');
  await clientPage.getByRole('button', { name: 'Dispute timesheet' }).click();
  await expect(clientPage.getByRole('status')).toContainText('Disputed');
  await clientPage.close();

  await signIn(firm.owner);
  await openBilling(page);
  await page.getByRole('radio', { name: 'Timesheets' }).click();
  await page.getByRole('button', { name: 'TS-0001' }).click();
  await expect(page.getByText('Friday was a half day.')).toBeVisible();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Void timesheet' }).click();
  await page.getByRole('button', { name: 'Void', exact: true }).click();
  await expect(page.getByText('Voided by Olivia Owens')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'To bill' }).click();

  await expect(page.getByRole('button', { name: 'Harbour Energy' })).toContainText('40 h');
  expect((await request.get(link)).status()).toBe(404);
});
