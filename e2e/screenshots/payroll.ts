import type { Page } from '@playwright/test';

import { openTab, pressButton } from '../support/forms';
import { demoUsers, expect, scene, stubFailure, type Translate } from '../support/screenshots';

async function openSummary(page: Page, t: Translate): Promise<void> {
  await openTab(page, t('tabs.Admin'));
  await pressButton(page, t('organization:home.payrollSummary'));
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
