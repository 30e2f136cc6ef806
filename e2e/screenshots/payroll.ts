import type { Page } from '@playwright/test';

import { chooseFile, createPhoto, signedPdf } from '../support/attachments';
import { openTab, pressButton } from '../support/forms';
import { demoUsers, expect, scene, stubFailure, type Translate } from '../support/screenshots';

async function openSummary(page: Page, t: Translate): Promise<void> {
  await openTab(page, t('tabs.Admin'));
  await pressButton(page, t('organization:home.payrollSummary'));
}

async function attachFiles(page: Page, t: Translate): Promise<void> {
  await openTab(page, t('panes.week'));
  await pressButton(page, t('ui:previous.week'));
  const photo = await createPhoto(page);
  await pressButton(page, t('payroll:attachments.attach'));
  for (const file of [signedPdf, { ...photo, name: 'IMG_0412.jpg' }]) {
    await chooseFile(page, t('payroll:attachments.sources.files'), file);
    await expect(page.getByText(file.name, { exact: true })).toBeVisible();
  }
}

scene('summary', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openSummary(page, t);
  await pressButton(page, t('ui:previous.month'));
  await expect(page.getByText(t('payroll:summary.targetHours')).first()).toBeVisible();
});

for (const [name, labelKey] of Object.entries({
  period: 'period.choose',
  export: 'export.action',
  rules: 'rules.title',
})) {
  scene(`${name} sheet`, async ({ page, signIn, t }) => {
    await signIn(demoUsers.owner);
    await openSummary(page, t);
    await pressButton(page, t(`payroll:${labelKey}`));
    await expect(page.getByRole('dialog').last()).toBeVisible();
  });
}

scene('summary failure', async ({ page, signIn, t }) => {
  await stubFailure(page, '/payroll-summary');
  await signIn(demoUsers.owner);
  await openSummary(page, t);
});

scene('attachments with a refused file', async ({ firm, project, consultant, page, signIn, t }) => {
  await firm.createSubmittedWeek(consultant, project);
  await signIn(consultant);
  await attachFiles(page, t);
  await chooseFile(page, t('payroll:attachments.sources.files'), {
    ...signedPdf,
    buffer: Buffer.from('plain text'),
  });
  await expect(page.getByText(t('payroll:attachments.failed'))).toBeVisible();
});

scene('photo', async ({ firm, project, consultant, page, signIn, t }) => {
  await firm.createSubmittedWeek(consultant, project);
  await signIn(consultant);
  await attachFiles(page, t);
  await page.getByText('IMG_0412.jpg').click();
  await expect(page.getByText(t('payroll:share'))).toBeVisible();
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
