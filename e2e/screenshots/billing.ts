import type { Page } from '@playwright/test';

import { createBillableWeek } from '../support/billing';
import {
  demoUsers,
  expect,
  pressButton,
  scene,
  stubEmptyList,
  stubFailure,
  stubLoading,
  type Translate,
} from '../support/screenshots';

async function openBilling(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.Manage') }).click();
  await page.getByRole('tab', { name: t('panes.billing') }).click();
}

async function openTimesheets(page: Page, t: Translate): Promise<void> {
  await openBilling(page, t);
  await page.getByRole('radio', { name: t('billing:list.all') }).click();
}

async function openTimesheet(page: Page, t: Translate, status: string): Promise<void> {
  await openTimesheets(page, t);
  await page
    .getByRole('button', { name: t(`billing:status.${status}`) })
    .first()
    .click();
  await expect(page.getByRole('tab', { name: t('billing:tabs.summary') })).toBeVisible();
}

scene('to bill', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openBilling(page, t);
  await expect(page.getByText(t('billing:unbilled.explanation'))).toBeVisible();
});

scene('timesheets', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openTimesheets(page, t);
  await expect(page.getByText('TS-0009')).toBeVisible();
});

scene('new timesheet', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openBilling(page, t);
  await page.getByRole('button', { name: 'Halden Ports' }).click();
  await expect(page.getByText(t('billing:byPerson'))).toBeAttached();
});

scene('preview with a missing rate', async ({ firm, consultant, project, page, signIn, t }) => {
  await createBillableWeek(firm);
  await firm.createApprovedWeek(consultant, project);
  const colleague = await firm.createEmployee({
    fullName: 'Maria da Conceição Albuquerque Vasconcelos de Sá Figueiredo',
  });
  await firm.createAssignment(colleague, project);
  await firm.createSubmittedWeek(colleague, project);
  await signIn(firm.owner);
  await openBilling(page, t);
  await page.getByRole('button', { name: 'Harbour Energy' }).click();
  await page.getByRole('radio', { name: t('billing:editor.presets.unbilled') }).click();
  await page.getByText('Linh Nguyễn').scrollIntoViewIfNeeded();
});

for (const status of ['draft', 'sent', 'signed', 'disputed']) {
  scene(status, async ({ page, signIn, t }) => {
    await signIn(demoUsers.manager);
    await openTimesheet(page, t, status);
  });
}

for (const [tab, status] of [
  ['lines', 'signed'],
  ['history', 'invoiced'],
] as const) {
  scene(tab, async ({ page, signIn, t }) => {
    await signIn(demoUsers.manager);
    await openTimesheet(page, t, status);
    await page.getByRole('tab', { name: t(`billing:tabs.${tab}`) }).click();
  });
}

for (const [sheet, status] of [
  ['export', 'signed'],
  ['send', 'draft'],
  ['invoice', 'signed'],
] as const) {
  scene(`${sheet} sheet`, async ({ page, signIn, t }) => {
    await signIn(demoUsers.manager);
    await openTimesheet(page, t, status);
    await page.getByRole('button', { name: t(`billing:${sheet}.action`), exact: true }).click();
    await expect(page.getByRole('dialog').last()).toBeVisible();
  });
}

scene('void confirmation', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openTimesheet(page, t, 'invoiced');
  await pressButton(page, t('billing:moreActions'));
  await pressButton(page, t('billing:void.action'));
  await expect(page.getByText(t('billing:void.invoicedMessage'))).toBeVisible();
});

for (const [state, stubRequests] of Object.entries({
  empty: stubEmptyList,
  loading: stubLoading,
  failure: stubFailure,
})) {
  scene(state, async ({ page, signIn, t }) => {
    await stubRequests(page, '/unbilled-hours');
    await signIn(demoUsers.manager);
    await openBilling(page, t);
  });
}
