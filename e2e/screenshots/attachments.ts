import type { Page } from '@playwright/test';

import { createPhoto, signedPdf } from '../support/attachments';
import { openTab, pressButton } from '../support/forms';
import { chooseFile, expect, scene, type Translate } from '../support/screenshots';

async function attachFiles(page: Page, t: Translate): Promise<void> {
  await openTab(page, t('panes.week'));
  await pressButton(page, t('ui:previous.week'));
  const photo = await createPhoto(page);
  await pressButton(page, t('attachments:attach'));
  for (const file of [signedPdf, { ...photo, name: 'IMG_0412.jpg' }]) {
    await chooseFile(page, t('attachments:sources.files'), file);
    await expect(page.getByText(file.name, { exact: true })).toBeVisible();
  }
}

scene('attachments with a refused file', async ({ firm, project, consultant, page, signIn, t }) => {
  await firm.createSubmittedWeek(consultant, project);
  await signIn(consultant);
  await attachFiles(page, t);
  await chooseFile(page, t('attachments:sources.files'), {
    ...signedPdf,
    buffer: Buffer.from('plain text'),
  });
  await expect(page.getByText(t('attachments:failed'))).toBeVisible();
});

scene('photo', async ({ firm, project, consultant, page, signIn, t }) => {
  await firm.createSubmittedWeek(consultant, project);
  await signIn(consultant);
  await attachFiles(page, t);
  await page.getByText('IMG_0412.jpg').click();
  await expect(page.getByText(t('attachments:share'))).toBeVisible();
});

scene(
  'attachments in a report',
  async ({ firm, project, consultant, page, signIn, openPage, t }) => {
    await firm.createSubmittedWeek(consultant, project);
    await attachFiles(await openPage(consultant), t);
    await signIn(firm.owner);
    await openTab(page, t('tabs.Manage'));
    await page.getByRole('button', { name: consultant.fullName }).first().click();
    await page.getByText('IMG_0412.jpg').scrollIntoViewIfNeeded();
  },
);
