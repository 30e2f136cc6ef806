import type { Page } from '@playwright/test';

import { chooseOption, expect, test } from './support';

const AMBER_TEXT = 'rgb(143, 86, 0)';

async function openProjects(page: Page) {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('tab', { name: 'Projects' }).click();
}

test('acceptance check 9: 85 approved hours of 100 are shown as 85% in amber', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  await firm.createApprovedWeek(consultant, project, { dailyHours: [17, 17, 17, 17, 17] });
  await signIn(firm.owner);
  await openProjects(page);

  await page.getByRole('button', { name: project.name }).click();

  await expect(page.getByRole('heading', { name: 'Weekly hours' })).toBeVisible();
  const percent = page.getByText('85%', { exact: true }).filter({ visible: true });
  await expect(percent).toHaveCSS('color', AMBER_TEXT);
});

test('a manager creates a project and assigns two people, who can then record time', async ({
  firm,
  page,
  signIn,
}) => {
  const client = await firm.getDefaultClient();
  const workPeriod = await firm.getDefaultWorkPeriod();
  const consultant = await firm.createEmployee();
  await firm.inviteEmployee({ fullName: 'Dana Weber' });
  await signIn(firm.owner);
  await openProjects(page);

  await expect(page.getByText('No projects yet')).toBeVisible();
  await page.getByRole('button', { name: 'Create project' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Harbour substation');
  await page.getByRole('textbox', { name: 'Code' }).fill('HB-110');
  await chooseOption(page, 'Client company', client.name);
  await page.getByRole('textbox', { name: 'Budget' }).fill('800');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Nobody is assigned')).toBeVisible();
  await page.getByRole('button', { name: 'Assign people' }).click();
  await page.getByRole('button', { name: 'People', exact: true }).click();
  await page.getByRole('checkbox', { name: consultant.fullName }).click();
  await page.getByRole('checkbox', { name: 'Dana Weber' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await chooseOption(page, 'Work period', workPeriod.name);
  await page.getByRole('textbox', { name: 'Role' }).fill('Inspector');
  await page.getByRole('textbox', { name: 'Hourly rate' }).fill('90,5');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('€90.50/h')).toHaveCount(2);
  const [project] = (await consultant.api.get('/projects')).items;
  expect(await firm.createEntry(consultant, project)).toMatchObject({ projectId: project.id });
});

test('a new rate splits the assignment from today', async ({ firm, project, page, signIn }) => {
  const employee = await firm.inviteEmployee();
  await firm.createAssignment(employee, project, { hourlyRate: '90.50' });
  await signIn(firm.owner);
  await page.goto(`/projects/${project.id}?tab=assignments`);

  await page.getByRole('button', { name: employee.fullName }).click();
  await page.getByRole('textbox', { name: 'Hourly rate' }).fill('95');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('€95.00/h')).toBeVisible();
  const { items } = await firm.owner.api.get(`/assignments?employeeId=${employee.id}`);
  expect(items).toMatchObject([
    { hourlyRate: '90.50' },
    { hourlyRate: '95.00', startDate: firm.today },
  ]);
});
