import type { Page } from '@playwright/test';

import { addDays, chooseOption, expect, pickDateOrTime, test } from './support';

async function openMySchedule(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Schedule' }).click();
}

test('leave goes from the request through Approvals to the board', async ({
  firm,
  consultant,
  page,
  signIn,
  openPage,
}) => {
  await signIn(consultant);
  await openMySchedule(page);
  await page.getByRole('button', { name: 'Request leave' }).click();
  await page.getByRole('radio', { name: 'Sick leave' }).click();
  await pickDateOrTime(page, 'First day', firm.today);
  await page.getByLabel('Note').fill('Knee surgery');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Leave requested')).toBeVisible();

  const managerPage = await openPage(firm.owner);
  await managerPage.getByRole('tab', { name: 'Manage' }).click();
  await managerPage.getByRole('radio', { name: 'Leave · 1' }).click();
  await managerPage.getByRole('button', { name: consultant.fullName }).click();
  await expect(managerPage.getByText('Knee surgery')).toBeVisible();
  await managerPage.getByRole('button', { name: 'Approve', exact: true }).click();
  await expect(managerPage.getByText('No leave to decide')).toBeVisible();

  await managerPage.getByRole('tab', { name: 'Schedule' }).last().click();
  await expect(managerPage.getByRole('button', { name: /^Carl Jensen, .*: Leave$/ })).toHaveCount(
    1,
  );
});

test('an employee cancels approved leave and gets the shift back', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  const dates = { startDate: firm.today, endDate: firm.today };
  await firm.owner.api.post('/leave-requests', {
    employeeId: consultant.id,
    kind: 'vacation',
    ...dates,
  });
  await signIn(consultant);
  await openMySchedule(page);
  await expect(page.getByText(project.name)).toHaveCount(6);

  await page.getByRole('button', { name: 'Vacation' }).click();
  await page.getByRole('button', { name: 'Cancel leave' }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText(project.name)).toHaveCount(7);
});

test('HR corrects an overlap and records leave', async ({ firm, consultant, page, signIn }) => {
  await consultant.api.post('/leave-requests', {
    kind: 'other',
    startDate: firm.today,
    endDate: firm.today,
  });
  await signIn(firm.owner);
  await page.getByRole('tab', { name: 'Admin' }).click();
  await page.getByRole('button', { name: /^Leave/ }).click();
  await page.getByRole('button', { name: 'Record leave' }).click();
  await chooseOption(page, 'Employee', consultant.fullName);
  await pickDateOrTime(page, 'First day', firm.today);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByText('These dates overlap other pending or approved leave.'),
  ).toBeVisible();

  await pickDateOrTime(page, 'First day', addDays(firm.today, 1));
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Carl Jensen.*Vacation.*Approved/ })).toBeVisible();
});
