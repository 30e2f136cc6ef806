import {
  acceptInvite,
  chooseFile,
  createEmail,
  createTextFile,
  expect,
  fillField,
  PASSWORD,
  pressButton,
  test,
  waitForCode,
} from './support';

test('acceptance check 2: an invited employee is listed and gets only the Time and Tasks tabs', async ({
  firm,
  page,
  signIn,
  openAdminRow,
  openPage,
}) => {
  const email = createEmail('ines');
  await signIn(firm.owner);
  await openAdminRow('Employees');

  await pressButton(page, 'Add employee');
  await fillField(page, 'Full name', 'Inês Brandão');
  await fillField(page, 'Employee number', '007');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Inês Brandão.*007/ })).toBeVisible();
  await expect(page.getByText('Invite sent', { exact: true })).toBeVisible();
  await acceptInvite({ email, code: await waitForCode(email) });
  const employeePage = await openPage({ email, password: PASSWORD });
  const tabBar = employeePage.getByRole('tablist').filter({ hasText: 'Tasks' });
  await expect(tabBar.getByRole('tab')).toHaveText(['Time', 'Tasks']);
});

test('deactivation names the unsubmitted hours, and moves the person to Inactive', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
  openAdminRow,
}) => {
  await firm.createEntry(consultant, project, { hours: 6.5 });
  await signIn(firm.owner);
  await openAdminRow('Employees');

  await pressButton(page, new RegExp(consultant.fullName));
  await page.getByRole('switch', { name: 'Active' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText(/They have not submitted 6.5.h/)).toBeVisible();
  await pressButton(page, 'Deactivate');

  await expect(page.getByText('Active · 1')).toBeVisible();
  await page.getByText('Inactive', { exact: true }).click();
  await expect(page.getByRole('button', { name: /Carl Jensen.*Inactive/ })).toBeVisible();
});

test('a spreadsheet is imported once its column and date order are answered', async ({
  firm,
  page,
  signIn,
  openAdminRow,
}) => {
  const email = createEmail('ines');
  const content = `Name;Badge;E-mail;Hire date\r\nInês Brandão;007;${email};09/05/2022\r\n`;
  await signIn(firm.owner);
  await openAdminRow('Employees');
  await pressButton(page, 'Import employees');

  await chooseFile(page, 'Choose a file', createTextFile('staff.csv', content));
  await pressButton(page, /^Badge/);
  await page.getByRole('radio', { name: 'Employee number' }).click();
  await expect(page.getByText('All are used')).toBeVisible();
  await page.getByRole('radio', { name: /^Day first/ }).click();
  await expect(page.getByText('9 May 2022')).toBeVisible();
  await pressButton(page, 'Import 1 employee');

  await expect(page.getByRole('button', { name: /Inês Brandão.*007/ })).toBeVisible();
  expect(await waitForCode(email)).toBeTruthy();
});
