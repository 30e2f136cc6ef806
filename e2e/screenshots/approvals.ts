import type { Page } from '@playwright/test';

import {
  demoUsers,
  expect,
  goOffline,
  pressButton,
  scene,
  stubFailure,
  stubLoading,
  type Translate,
} from '../support/screenshots';

async function openInbox(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.Manage') }).click();
}

async function openView(page: Page, t: Translate, view: string): Promise<void> {
  await openInbox(page, t);
  await page.getByRole('radio', { name: t(`approvals:views.${view}`) }).click();
}

async function openReport(page: Page, t: Translate, cardText: string | RegExp): Promise<void> {
  await page.getByRole('button', { name: cardText }).first().click();
  await expect(page.getByText(t('approvals:detail.difference'))).toBeVisible();
}

scene('inbox', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openInbox(page, t);
  await expect(page.getByText(t('approvals:sections.warnings')).first()).toBeVisible();
});

scene('inbox of an approver', async ({ page, signIn, t }) => {
  await signIn(demoUsers.approver);
  await openInbox(page, t);
});

scene('selection', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openInbox(page, t);
  await page
    .getByRole('button', { name: t('approvals:select'), exact: true })
    .first()
    .click();
  await page.getByRole('checkbox').first().click();
});

scene('bulk confirmation', async ({ page, signIn, t }) => {
  await signIn(demoUsers.approver);
  await openInbox(page, t);
  await page.getByRole('button', { name: t('approvals:approve') }).click();
  await expect(page.getByRole('dialog').last()).toBeVisible();
});

scene('report with a deviation', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openInbox(page, t);
  await openReport(page, t, t('approvals:warnings.over_clocked', { hours: '' }).trim());
});

scene('report with a correction', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openInbox(page, t);
  await openReport(page, t, t('approvals:warnings.corrected'));
});

scene('rejection without a comment', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openInbox(page, t);
  await openReport(page, t, t('approvals:warnings.corrected'));
  await pressButton(page, t('approvals:reject'));
  await expect(page.getByText(t('approvals:rejection.title'))).toBeVisible();
  await pressButton(page, t('approvals:rejection.submit'));
  await expect(page.getByText(t('approvals:rejection.commentRequired'))).toBeVisible();
});

scene('report offline', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openInbox(page, t);
  await openReport(page, t, t('approvals:warnings.corrected'));
  await goOffline(page);
  await expect(page.getByText(t('approvals:detail.offline'))).toBeVisible();
});

scene('approval in progress', async ({ page, signIn, t }) => {
  await stubLoading(page, /\/approve$/);
  await signIn(demoUsers.owner);
  await openInbox(page, t);
  await openReport(page, t, t('approvals:warnings.corrected'));
  await pressButton(page, t('approvals:approve'));
});

scene('report not allowed', async ({ firm, project, consultant, page, signIn, t }) => {
  const { id } = await firm.createSubmittedWeek(consultant, project, { dailyHours: [8] });
  await stubFailure(page, `/time-reports/${id}`, { status: 403, code: 'forbidden' });
  await signIn(firm.owner);
  await page.goto(`/reports/${id}`);
  await expect(page.getByRole('heading', { name: t('approvals:detail.title') })).toBeVisible();
});

scene('missing', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openView(page, t, 'missing');
});

scene('decided', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openView(page, t, 'decided');
});

scene('rejected report', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openView(page, t, 'missing');
  await openReport(page, t, t('timesheet:status.rejected'));
});

scene('bulk results', async ({ firm, project, consultant, page, signIn, t }) => {
  const employeeWithLongName = await firm.createEmployee({
    fullName: 'Maria Fernanda de Albuquerque e Vasconcelos Montenegro Filha',
  });
  await firm.createAssignment(employeeWithLongName, project);
  await firm.createSubmittedWeek(consultant, project);
  const { id, version } = await firm.createSubmittedWeek(employeeWithLongName, project);
  await signIn(firm.owner);
  await openInbox(page, t);
  await pressButton(page, t('approvals:select'));
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();
  await firm.owner.api.post(`/time-reports/${id}/approve`, { version });
  await pressButton(page, t('approvals:bulk.approveSelection', { selectedCount: 2 }));
  await pressButton(page, t('approvals:approve'));
  await expect(page.getByText(t('approvals:errors.report_already_decided'))).toBeVisible();
});

scene('empty inbox', async ({ firm, page, signIn, t }) => {
  await signIn(firm.owner);
  await openInbox(page, t);
  await expect(page.getByText(t('approvals:waiting.emptyTitle'))).toBeVisible();
});

scene('loading inbox', async ({ page, signIn, t }) => {
  await stubLoading(page, '/approvals/waiting');
  await signIn(demoUsers.owner);
  await openInbox(page, t);
});

scene('failed inbox', async ({ page, signIn, t }) => {
  await stubFailure(page, '/approvals/waiting');
  await signIn(demoUsers.owner);
  await openInbox(page, t);
  await expect(page.getByRole('button', { name: t('ui:retry') })).toBeVisible();
});
