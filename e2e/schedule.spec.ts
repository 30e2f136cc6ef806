import type { Page } from '@playwright/test';

import { addDays, chooseOption, expect, stubFailure, test } from './support';

async function openBoard(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('tab', { name: 'Schedule' }).last().click();
}

test('an empty cell of the board becomes an assignment', async ({
  firm,
  project,
  page,
  signIn,
}) => {
  const workPeriod = await firm.getDefaultWorkPeriod();
  await firm.inviteEmployee({ defaultWorkPeriodId: workPeriod.id });
  await signIn(firm.owner);
  await openBoard(page);

  await page.getByRole('button', { name: /^Carl Jensen, Wednesday/ }).click();
  await chooseOption(page, 'Project', project.name);
  await page.getByLabel('Role', { exact: true }).fill('Inspector');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Carl Jensen, .*Turbine Retrofit/ })).toHaveCount(
    5,
  );
});

test('names and day headings stay in view, and later pages load', async ({
  firm,
  page,
  signIn,
}) => {
  const fullNames = Array.from({ length: 55 }, (_, index) => `Worker${index + 10}`);
  await Promise.all(fullNames.map((fullName) => firm.inviteEmployee({ fullName })));
  await signIn(firm.owner);
  await openBoard(page);
  await page.getByText('Worker10').hover();

  await expect(async () => {
    await page.mouse.wheel(1000, 0);
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Worker64')).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();

  await expect(page.getByText(/^Sun \d+$/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Worker10')).toHaveCount(0);
});

test('My schedule starts from its cache and follows an assignment that ends', async ({
  firm,
  project,
  page,
  signIn,
}) => {
  const employee = await firm.createEmployee();
  await firm.createAssignment(employee, project, { endDate: addDays(firm.weekStart, 8) });
  await signIn(employee);
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(page.getByText(project.name)).toHaveCount(7);

  await stubFailure(page, /./);
  await page.reload();
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await page.getByRole('button', { name: 'Next week' }).click();

  await expect(page.getByText(project.name)).toHaveCount(2);
});
