import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { chooseFile, expect, test } from './support';
import { createPhoto, signedPdf } from './support/attachments';
import { openTab, pressButton } from './support/forms';

async function openLastWeeksAttachments(page: Page): Promise<void> {
  await openTab(page, 'Week');
  await pressButton(page, 'Previous week');
  await pressButton(page, 'Attach');
}

test('a PDF attached to a submitted week reaches its approver unchanged', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
  openPage,
}) => {
  await firm.createSubmittedWeek(consultant, project);
  const consultantPage = await openPage(consultant);
  await openLastWeeksAttachments(consultantPage);
  await chooseFile(consultantPage, 'Choose a file', signedPdf);
  await expect(
    consultantPage.getByRole('button', { name: `Open ${signedPdf.name}` }),
  ).toBeVisible();

  await signIn(firm.owner);
  await openTab(page, 'Manage');
  await page.getByRole('button', { name: consultant.fullName }).first().click();
  const download = page.waitForEvent('download');
  await pressButton(page, `Open ${signedPdf.name}`);

  expect(await readFile(await (await download).path())).toEqual(signedPdf.buffer);
});

test('a photo on an approved week is shown and can be removed', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  await firm.createApprovedWeek(consultant, project);
  await signIn(consultant);
  await openLastWeeksAttachments(page);
  await chooseFile(page, 'Take a photo', await createPhoto(page));

  await pressButton(page, /^Open Photo .*\.jpg$/);
  await expect(page.locator('img[alt^="Photo"]')).toHaveJSProperty('complete', true);
  await pressButton(page, 'Close');
  await pressButton(page, /^Remove Photo/);
  await pressButton(page, 'Remove');

  await expect(page.getByText(/^Photo .*\.jpg$/)).toHaveCount(0);
  expect(await consultant.api.list('/attachments')).toEqual([]);
});
