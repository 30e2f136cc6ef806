import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  chooseOption,
  createEmail,
  createShift,
  expect,
  fillField,
  getInstant,
  getToday,
  openTab,
  PASSWORD,
  pickDateOrTime,
  pressButton,
  signInToApi,
  test,
  waitForCode,
  type ApiClient,
} from './support';
import { waitForSignOffLink } from './support/billing';
import { DAILY_HOURS, planLastMonth } from './support/monthPlan';
import { submitFirmSetup, submitInvite } from './support/onboarding';

const POSITION = { latitude: 48.1, longitude: 11.5 };
const HOURLY_RATE = 90.5;
const DESCRIPTION = 'Valve stroke tests';

type Person = { fullName: string; email: string; role?: string; approverName?: string };

test.use({ geolocation: POSITION, permissions: ['geolocation'] });

function buildPerson(fullName: string, fields: Partial<Person> = {}): Person {
  return { fullName, email: createEmail('staff'), ...fields };
}

async function saveEmployee(page: Page, person: Person, hireDate: string) {
  await fillField(page, 'Full name', person.fullName);
  await fillField(page, 'Employee number', `E-${person.fullName[0]}`);
  await fillField(page, 'E-mail', person.email);
  await pickDateOrTime(page, 'Hire date', hireDate);
  if (person.approverName) await chooseOption(page, 'Approver', person.approverName);
  if (person.role) await page.getByRole('checkbox', { name: person.role, exact: true }).click();
  await pressButton(page, 'Save');
}

async function joinFirm(page: Page, { email }: Person): Promise<Page> {
  await submitInvite(page, email, await waitForCode(email));
  return page;
}

/** Clocks 08:00 to 17:00 with an hour's break through the API, and enters `hours`. */
async function createWorkday(api: ApiClient, workDate: string, timeZone: string, hours: number) {
  const [project] = await api.list('/projects');
  const getTime = (timeOfDay: string) => getInstant(workDate, timeOfDay, timeZone);
  await createShift(
    { api },
    project!,
    getTime('08:00'),
    [
      ['break_start', getTime('12:00')],
      ['break_end', getTime('13:00')],
      ['out', getTime('17:00')],
    ],
    POSITION,
  );
  const entry = { id: randomUUID(), workDate, hours, description: DESCRIPTION, billable: true };
  return api.post('/time-entries', { ...entry, projectId: project!.id });
}

async function submitWeek(page: Page, buttonName: string, totalHours: number) {
  await openTab(page, 'Week');
  await expect(page.getByLabel(`Total: ${totalHours} h`)).toBeVisible();
  await pressButton(page, buttonName);
  await pressButton(page, 'Submit week');
  await expect(page.getByText(/locked while it waits for Priya Nair/)).toBeVisible();
}

async function approveWaitingWeek(page: Page, totalHours: number) {
  await pressButton(page, new RegExp(`Jonas Okafor.*${totalHours}\\sh`));
  await expect(page.getByLabel(`Clocked: ${totalHours} h`)).toBeVisible();
  await pressButton(page, 'Approve');
  await expect(page.getByText('Nothing to approve')).toBeVisible();
}

test('a month in each role, from an empty firm to a signed timesheet and payroll', async ({
  page: consultantPage,
  openPage,
  openAdminRow,
  timezoneId,
}) => {
  test.slow();
  const timeZone = timezoneId!;
  const month = planLastMonth(getToday(timeZone));
  const { firstWeek, rejectedWeek, otherWeeks, workedHours } = month;
  const amount = (workedHours * HOURLY_RATE).toLocaleString('en-GB', { minimumFractionDigits: 2 });
  const hr = buildPerson('Hanna Berg', { role: 'HR' });
  const manager = buildPerson('Marco Ruiz', { role: 'Manager' });
  const approver = buildPerson('Priya Nair');
  const consultant = buildPerson('Jonas Okafor', { approverName: approver.fullName });
  const setConsultantTime = (date: string, timeOfDay: string) =>
    consultantPage.clock.setFixedTime(getInstant(date, timeOfDay, timeZone));
  const ownerPage = await openPage();

  await test.step('the owner creates the firm and takes the first three steps', async () => {
    await submitFirmSetup(ownerPage);
    await pressButton(ownerPage, /^Add a work period/);
    await fillField(ownerPage, 'Name', 'Day shift');
    await pressButton(ownerPage, 'Save');
    await pressButton(ownerPage, /^Add a client/);
    await fillField(ownerPage, 'Name', 'Norvale Energy');
    await pressButton(ownerPage, 'Save');
    await pressButton(ownerPage, /^Invite your people/);
    await saveEmployee(ownerPage, hr, month.firstDate);
    await expect(ownerPage.getByText('3 of 5 done')).toBeVisible();
  });

  const hrPage = await joinFirm(await openPage(), hr);

  await test.step('HR invites the others and adds a holiday', async () => {
    await openAdminRow('Employees', hrPage);
    for (const person of [manager, approver, consultant]) {
      await pressButton(hrPage, 'Add employee');
      await saveEmployee(hrPage, person, month.firstDate);
    }
    await expect(hrPage.getByText('Invited · 3')).toBeVisible();
    await pressButton(hrPage, 'Back');

    await openAdminRow('Holidays', hrPage);
    await pressButton(hrPage, 'Add first');
    await pressButton(hrPage, 'A single day');
    await fillField(hrPage, 'Name', 'Founders day');
    await pickDateOrTime(hrPage, 'Date', month.holidayDate);
    await pressButton(hrPage, 'Save');
    await expect(hrPage.getByRole('button', { name: /Founders day.*Whole firm/ })).toBeVisible();
    await pressButton(hrPage, 'Back');
  });

  await test.step('the owner creates a project and assigns the consultant', async () => {
    await pressButton(ownerPage, /^Create a project/);
    await fillField(ownerPage, 'Name', 'Compressor retrofit');
    await fillField(ownerPage, 'Code', 'NE-204');
    await chooseOption(ownerPage, 'Client company', 'Norvale Energy');
    await pickDateOrTime(ownerPage, 'Start date', month.firstDate);
    await fillField(ownerPage, 'Budget', '200');
    await pressButton(ownerPage, 'Save');

    await pressButton(ownerPage, 'Assign people');
    await pressButton(ownerPage, 'People');
    await ownerPage.getByRole('checkbox', { name: consultant.fullName }).click();
    await pressButton(ownerPage, 'Done');
    await fillField(ownerPage, 'Role', 'Inspector');
    await chooseOption(ownerPage, 'Work period', 'Day shift');
    await pickDateOrTime(ownerPage, 'Start date', month.firstDate);
    await fillField(ownerPage, 'Hourly rate', String(HOURLY_RATE));
    await pressButton(ownerPage, 'Save');
    await expect(ownerPage.getByRole('button', { name: /Jonas Okafor.*Inspector/ })).toBeVisible();
    await ownerPage.close();
  });

  const managerPage = await joinFirm(await openPage(), manager);
  const approverPage = await joinFirm(await openPage(), approver);
  await setConsultantTime(firstWeek.at(-1)!, '08:00');
  await consultantPage.goto('/');
  await joinFirm(consultantPage, consultant);
  await expect(consultantPage.getByText('Compressor retrofit')).toBeVisible();
  const consultantApi = await signInToApi({ email: consultant.email, password: PASSWORD });

  await test.step('the manager assigns a task, and the consultant reports progress', async () => {
    await openTab(managerPage, 'Tasks');
    await pressButton(managerPage, 'New task');
    await fillField(managerPage, 'Title', 'Tie-in permit');
    await chooseOption(managerPage, 'Project', 'Compressor retrofit');
    await chooseOption(managerPage, 'Assignee', consultant.fullName);
    await pressButton(managerPage, 'Save');

    await openTab(consultantPage, 'Tasks');
    await pressButton(consultantPage, /^Tie-in permit, /);
    await consultantPage.getByRole('radio', { name: '50%' }).click();
    await expect(managerPage.getByRole('radio', { name: '50%' })).toBeChecked();
    await pressButton(consultantPage, 'Back');
    await pressButton(managerPage, 'Back');
  });

  await test.step('the consultant requests leave, and the approver grants it', async () => {
    await openTab(consultantPage, 'Time');
    await openTab(consultantPage, 'Schedule');
    await pressButton(consultantPage, 'Request leave');
    await pickDateOrTime(consultantPage, 'First day', month.leaveDates[0]);
    await pickDateOrTime(consultantPage, 'Last day', month.leaveDates[1]);
    await pressButton(consultantPage, 'Send request');

    await approverPage.getByRole('tab', { name: 'Manage' }).click();
    await approverPage.getByRole('radio', { name: 'Leave · 1' }).click();
    await pressButton(approverPage, /Jonas Okafor/);
    await pressButton(approverPage, 'Approve');
    await expect(approverPage.getByText('No leave to decide')).toBeVisible();
    await approverPage.getByRole('radio', { name: 'Waiting' }).click();
  });

  await test.step("the consultant clocks the first week's Friday and submits", async () => {
    for (const date of firstWeek.slice(0, -1)) {
      await createWorkday(consultantApi, date, timeZone, DAILY_HOURS);
    }
    await openTab(consultantPage, 'Clock');
    for (const [timeOfDay, action, nextAction] of [
      ['08:00', 'Clock in', 'Break'],
      ['12:00', 'Break', 'End break'],
      ['13:00', 'End break', 'Clock out'],
      ['17:00', 'Clock out', 'Add'],
    ] as const) {
      await setConsultantTime(firstWeek.at(-1)!, timeOfDay);
      await pressButton(consultantPage, action);
      await consultantPage.getByRole('button', { name: nextAction, exact: true }).waitFor();
    }
    await pressButton(consultantPage, 'Add');
    await fillField(consultantPage, 'What did you do?', DESCRIPTION);
    await pressButton(consultantPage, 'Save');
    await submitWeek(consultantPage, 'Submit', firstWeek.length * DAILY_HOURS);
    await approveWaitingWeek(approverPage, firstWeek.length * DAILY_HOURS);
  });

  await test.step('a week is rejected, corrected and submitted again', async () => {
    const friday = rejectedWeek.at(-1)!;
    for (const date of rejectedWeek) {
      await createWorkday(consultantApi, date, timeZone, date === friday ? 10 : DAILY_HOURS);
    }
    await setConsultantTime(friday, '17:30');
    await consultantPage.goto('/');
    await openTab(consultantPage, 'Week');
    await pressButton(consultantPage, 'Submit');
    await pressButton(consultantPage, /^Submit (week|anyway)$/);

    await pressButton(approverPage, /Jonas Okafor.*2\sh over clocked/);
    await pressButton(approverPage, 'Reject');
    await fillField(approverPage, 'Comment', 'You clocked 8 h on Friday.');
    await pressButton(approverPage, 'Reject week');

    await expect(consultantPage.getByText('You clocked 8 h on Friday.')).toBeVisible();
    await pressButton(consultantPage, /^Friday/);
    await pressButton(consultantPage, new RegExp(DESCRIPTION));
    await fillField(consultantPage, 'Hours', '8');
    await pressButton(consultantPage, 'Save');
    await submitWeek(consultantPage, 'Submit again', 40);
    await approveWaitingWeek(approverPage, 40);
  });

  await test.step('the manager approves the other weeks at once', async () => {
    for (const dates of otherWeeks) {
      let reportId = '';
      for (const date of dates) {
        ({ reportId } = await createWorkday(consultantApi, date, timeZone, DAILY_HOURS));
      }
      await consultantApi.post(`/time-reports/${reportId}/submit`);
    }
    await managerPage.getByRole('tab', { name: 'Manage' }).click();
    await pressButton(managerPage, new RegExp(`^Approve (all )?${otherWeeks.length} `));
    await pressButton(managerPage, 'Approve');
    await expect(managerPage.getByText('Nothing to approve')).toBeVisible();
    await openTab(managerPage, 'Projects');
    await expect(managerPage.getByText(`${workedHours} of 200 h`)).toBeVisible();
  });

  await test.step('the manager schedules a second person from the board', async () => {
    await managerPage.getByRole('tab', { name: 'Schedule' }).last().click();
    await pressButton(managerPage, 'Next week');
    await pressButton(managerPage, /^Priya Nair, Wednesday/);
    await chooseOption(managerPage, 'Project', 'Compressor retrofit');
    await fillField(managerPage, 'Role', 'Lead');
    await chooseOption(managerPage, 'Work period', 'Day shift');
    await pressButton(managerPage, 'Save');
    const shiftCells = managerPage.getByRole('button', { name: /^Priya Nair, .*Compressor/ });
    await expect(shiftCells).toHaveCount(3);
  });

  await test.step('the manager bills the month, and the client signs', async () => {
    const contactEmail = createEmail('buyer');
    await openTab(managerPage, 'Billing');
    await pressButton(managerPage, /Norvale Energy/);
    await expect(managerPage.getByLabel(`Hours: ${workedHours} h`)).toBeVisible();
    await expect(managerPage.getByLabel(`Amount: €${amount}`)).toBeVisible();
    await pressButton(managerPage, 'Create');
    await pressButton(managerPage, 'Send to sign');
    await fillField(managerPage, 'E-mail addresses', contactEmail);
    await pressButton(managerPage, 'Send');

    const clientPage = await openPage();
    await clientPage.goto(await waitForSignOffLink(contactEmail));
    await expect(clientPage.getByText(`${workedHours}.00 h`)).toBeVisible();
    await expect(clientPage.getByText(`${amount} EUR`)).toBeVisible();
    await clientPage.getByLabel('Your full name').fill('Lucia Wojcik');
    await pressButton(clientPage, 'Sign timesheet');
    await expect(managerPage.getByText('Signed by Lucia Wojcik')).toBeVisible();
  });

  await test.step("HR's payroll summary has the same hours, and the leave", async () => {
    await openAdminRow('Payroll summary', hrPage);
    await pressButton(hrPage, 'Previous month');
    await expect(hrPage.getByLabel(`Target: ${workedHours} h`)).toBeVisible();
    await expect(hrPage.getByLabel(`Approved: ${workedHours} h`)).toBeVisible();
    await expect(hrPage.getByLabel('Vacation: 2 days')).toBeVisible();
    await pressButton(hrPage, /Jonas Okafor/);
    await pressButton(hrPage, /40\sh.*Approved/);
    await expect(hrPage.getByText(/^Approved by/)).toBeVisible();
  });
});
