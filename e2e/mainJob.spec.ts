import type { Page } from '@playwright/test';

import {
  chooseOption,
  createEmail,
  expect,
  fillField,
  openTab,
  pressButton,
  test,
  waitForCode,
} from './support';
import { submitFirmSetup, submitInvite } from './support/onboarding';

const MILLISECONDS_PER_HOUR = 3_600_000;

test.use({ geolocation: { latitude: 48.1, longitude: 11.5 }, permissions: ['geolocation'] });

async function registerOrganization(page: Page) {
  await pressButton(page, /^Add a work period/);
  await fillField(page, 'Name', 'Day shift');
  // Every day is a working day, so that the flow is the same on a weekend.
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await pressButton(page, 'Save');

  await pressButton(page, /^Add a client/);
  await fillField(page, 'Name', 'Norvale Energy');
  await pressButton(page, 'Save');

  await pressButton(page, /^Work locations/);
  await pressButton(page, 'Add first');
  await fillField(page, 'Name', 'East refinery');
  await chooseOption(page, 'Client company', 'Norvale Energy');
  await fillField(page, 'Coordinates', '48.1, 11.5');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /East refinery/ })).toBeVisible();
  await pressButton(page, 'Back');
}

async function registerEmployee(page: Page, email: string) {
  await pressButton(page, /^Invite your people/);
  await fillField(page, 'Full name', 'Jonas Okafor');
  await fillField(page, 'Employee number', 'E-002');
  await fillField(page, 'E-mail', email);
  await chooseOption(page, 'Approver', 'Olivia Grant');
  await pressButton(page, 'Save');
}

async function createProjectWithAssignment(page: Page) {
  await openTab(page, 'Manage');
  await openTab(page, 'Projects');
  await pressButton(page, 'Create project');
  await fillField(page, 'Name', 'Compressor retrofit');
  await fillField(page, 'Code', 'NE-204');
  await chooseOption(page, 'Client company', 'Norvale Energy');
  await chooseOption(page, 'Work location', 'East refinery');
  await fillField(page, 'Budget', '100');
  await pressButton(page, 'Save');

  await pressButton(page, 'Assign people');
  await pressButton(page, 'People');
  await page.getByRole('checkbox', { name: 'Jonas Okafor' }).click();
  await pressButton(page, 'Done');
  await chooseOption(page, 'Work period', 'Day shift');
  await fillField(page, 'Role', 'Inspector');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /Jonas Okafor.*Inspector/ })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('0 of 100 h')).toBeVisible();
}

/** Clocks the last four hours, with a break of half an hour. */
async function clockShift(page: Page) {
  const now = Date.now();
  for (const [hoursAgo, action, nextAction] of [
    [4, 'Clock in', 'Break'],
    [2, 'Break', 'End break'],
    [1.5, 'End break', 'Clock out'],
  ] as const) {
    await page.clock.setSystemTime(now - hoursAgo * MILLISECONDS_PER_HOUR);
    await pressButton(page, action);
    await expect(page.getByRole('button', { name: nextAction, exact: true })).toBeVisible();
  }
  await page.clock.setSystemTime(Date.now());
  await pressButton(page, 'Clock out');
}

async function submitWeek(page: Page, buttonName: string) {
  await openTab(page, 'Week');
  await pressButton(page, buttonName);
  // "Submit anyway" while the week still has scheduled shifts.
  await pressButton(page, /^Submit (week|anyway)$/);
  await expect(page.getByText('Submitted', { exact: true })).toBeVisible();
}

async function openWaitingReport(page: Page) {
  await page.goto('/manage');
  await pressButton(page, /Jonas Okafor/);
}

test('the main job: from an empty firm to an approved week', async ({ page, openPage }) => {
  test.slow();
  const employeePage = page;
  const ownerPage = await openPage();
  const employeeEmail = createEmail('jonas');

  await test.step('the owner sets up the firm, a project and an employee', async () => {
    await submitFirmSetup(ownerPage);
    await registerOrganization(ownerPage);
    await registerEmployee(ownerPage, employeeEmail);
    await createProjectWithAssignment(ownerPage);
  });

  await test.step('the employee clocks a shift, enters hours and submits', async () => {
    await employeePage.goto('/');
    await submitInvite(employeePage, employeeEmail, await waitForCode(employeeEmail));
    await expect(employeePage.getByText('Compressor retrofit')).toBeVisible();
    await clockShift(employeePage);
    await expect(employeePage.getByText('3.5 h clocked on NE-204, not entered yet')).toBeVisible();
    await pressButton(employeePage, 'Add');
    await fillField(employeePage, 'Hours', '5.5');
    await fillField(employeePage, 'What did you do?', 'Valve stroke tests');
    await pressButton(employeePage, 'Save');
    await submitWeek(employeePage, 'Submit');
  });

  await test.step('the manager sees the deviation and rejects', async () => {
    await openWaitingReport(ownerPage);
    await expect(ownerPage.getByText('Entries are 2 h over the clocked 3.5 h.')).toBeVisible();
    await expect(ownerPage.getByText('Clocked out')).toBeVisible();
    await pressButton(ownerPage, 'Reject');
    await fillField(ownerPage, 'Comment', 'You clocked 3.5 h.');
    await pressButton(ownerPage, 'Reject week');
    await expect(ownerPage.getByText('Nothing to approve')).toBeVisible();
  });

  await test.step('the employee corrects the entry and submits again', async () => {
    await employeePage.goto('/time?tab=day');
    await expect(employeePage.getByText('You clocked 3.5 h.')).toBeVisible();
    await pressButton(employeePage, /Valve stroke tests/);
    await fillField(employeePage, 'Hours', '3.5');
    await pressButton(employeePage, 'Save');
    await submitWeek(employeePage, 'Submit again');
  });

  await test.step("the manager approves, and the project's used hours rise", async () => {
    await openWaitingReport(ownerPage);
    await pressButton(ownerPage, 'Approve');
    await expect(ownerPage.getByText('Nothing to approve')).toBeVisible();
    await openTab(ownerPage, 'Projects');
    await expect(ownerPage.getByText('3.5 of 100 h')).toBeVisible();
  });
});
