import {
  chooseOption,
  expect,
  inviteOwner,
  PASSWORD,
  signInToApi,
  test,
  waitForCode,
} from './support';

test('acceptance check 1: first-run setup creates the firm and opens Admin', async ({ page }) => {
  const { email, code } = await inviteOwner();
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'I have an invite code' }).click();
  await page.getByLabel('Invite code', { exact: true }).fill(code.toLowerCase());
  await page.getByLabel('New password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Accept invite' }).click();

  await page.getByLabel('Your name').fill('Olivia Grant');
  await page.getByLabel('Firm name').fill('Grant Engineering');
  await chooseOption(page, 'Time zone', 'Lisbon', { searchText: 'lisbon' });
  await chooseOption(page, 'Currency', 'EUR · Euro', { searchText: 'euro' });
  await page.getByRole('button', { name: 'Create firm' }).click();

  await expect(page.getByRole('tab', { name: 'Admin', selected: true })).toBeVisible();
  const api = await signInToApi({ email, password: PASSWORD });
  expect(await api.get('/me')).toMatchObject({
    roles: expect.arrayContaining(['hr', 'manager']),
    firm: { name: 'Grant Engineering', timeZone: 'Europe/Lisbon', currency: 'EUR' },
  });
});

test("the invite's link signs the employee in, and a restart keeps the session", async ({
  firm,
  page,
}) => {
  const { email } = await firm.inviteEmployee();
  await page.goto(
    `/accept-invite?${new URLSearchParams({ email, code: await waitForCode(email) })}`,
  );
  await page.getByLabel('New password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Accept invite' }).click();
  await expect(page.getByRole('tab', { name: 'Clock', selected: true })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Clock', selected: true })).toBeVisible();
});

test('a password reset signs this phone in and another one out', async ({
  firm,
  page,
  openPage,
}) => {
  const { email } = firm.owner;
  const otherPage = await openPage(firm.owner);
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Reset code').fill(await waitForCode(email, 'reset-password'));
  await page.getByLabel('New password').fill('another password');
  await page.getByRole('button', { name: 'Set password' }).click();
  await expect(page.getByRole('tab', { name: 'Time', selected: true })).toBeVisible();

  await otherPage.reload();
  await expect(otherPage.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
