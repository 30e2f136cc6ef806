import type { Page } from '@playwright/test';

import { expect, goOffline, goOnline, test } from './support';

function getBell(page: Page, name: string | RegExp = /^Notifications/) {
  return page.getByRole('button', { name, exact: true });
}

async function openLastWeek(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Week', exact: true }).click();
  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByText('Submitted', { exact: true })).toBeVisible();
}

test("an approval appears on the employee's open Week screen without a refresh", async ({
  firm,
  project,
  consultant,
  page,
  signIn,
  openPage,
}) => {
  await firm.createSubmittedWeek(consultant, project);
  await signIn(consultant);
  await openLastWeek(page);

  const managerPage = await openPage(firm.owner);
  await getBell(managerPage).click();
  await managerPage.getByRole('button', { name: /Week to approve/ }).click();
  await managerPage.getByRole('button', { name: /^Approve/ }).click();

  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
});

test('an approval made while the phone was offline appears after reconnecting', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  const { id, version } = await firm.createSubmittedWeek(consultant, project);
  await signIn(consultant);
  await openLastWeek(page);
  await goOffline(page);
  await firm.owner.api.post(`/time-reports/${id}/approve`, { version });

  await goOnline(page);

  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
});

test('the bell counts a notification until it has opened its week', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  await consultant.api.post('/notifications/read-all');
  await signIn(consultant);
  await firm.createApprovedWeek(consultant, project);

  await getBell(page, 'Notifications, 1 unread').click();
  await page.getByRole('button', { name: /^Unread: Week approved/ }).click();

  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  await expect(getBell(page, 'Notifications')).toBeVisible();
});

test('a kind that is switched off does not arrive', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  await signIn(consultant);
  await getBell(page).click();
  await page.getByRole('button', { name: 'Notification settings' }).click();
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Week approved' }).click();
  await saved;

  await firm.createApprovedWeek(consultant, project);

  expect((await consultant.api.get('/notifications')).items).toMatchObject([
    { kind: 'assignment_changed' },
  ]);
});

test('a manager reminds everyone under Missing', async ({ firm, consultant, page, signIn }) => {
  await signIn(firm.owner);
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('radio', { name: /^Missing/ }).click();

  await page.getByRole('button', { name: 'Remind everyone' }).click();

  await expect(page.getByText('Reminded 1 person')).toBeVisible();
  expect((await consultant.api.get('/notifications')).items[0]).toMatchObject({
    kind: 'report_missing',
    weekStart: firm.lastWeekStart,
  });
});

test('deactivation signs out an open app', async ({ firm, consultant, page, signIn }) => {
  await signIn(consultant);
  await expect(getBell(page, 'Notifications, 1 unread')).toBeVisible();

  await firm.owner.api.patch(`/employees/${consultant.id}`, { active: false });

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
