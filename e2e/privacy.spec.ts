import { expect, openTab, pressButton, test } from './support';

test('acceptance check 12: an approved deletion anonymizes the employee and keeps the hours', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
  openPage,
}) => {
  const employeePath = `/employees/${consultant.id}`;
  await firm.owner.api.patch(employeePath, { phone: '555 0177' });
  await firm.createApprovedWeek(consultant, project);
  await signIn(consultant);
  await pressButton(page, 'Profile');
  await pressButton(page, 'Request deletion of my data');
  await pressButton(page, 'Send request to HR');
  await expect(page.getByText(/If you change your mind/)).toBeVisible();

  const hrPage = await openPage(firm.owner);
  await openTab(hrPage, 'Admin');
  await pressButton(hrPage, /^Deletion requests.*1 open/);
  await pressButton(hrPage, new RegExp(consultant.fullName));
  await pressButton(hrPage, 'Approve');
  await pressButton(hrPage, 'Delete data');

  await expect(hrPage.getByText('Former employee 1')).toBeVisible();
  expect(await firm.owner.api.get(employeePath)).toMatchObject({
    fullName: 'Former employee 1',
    email: '',
    phone: null,
  });
  expect(await firm.owner.api.get(`/projects/${project.id}/performance`)).toMatchObject({
    usedHours: 40,
    employees: [{ usedHours: 40 }],
  });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('HR finds a decision in the change history', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
  openAdminRow,
}) => {
  await firm.createApprovedWeek(consultant, project);
  await signIn(firm.owner);
  await openAdminRow('Change history');

  await page.getByRole('radio', { name: 'Weeks' }).click();

  await expect(page.getByText('Entry added')).toHaveCount(0);
  await expect(page.getByText('Week approved')).toBeVisible();
  await expect(page.getByText(`By ${firm.owner.fullName} at`)).toBeVisible();
});

test('an employee downloads their data', async ({ firm, consultant, page, signIn }) => {
  await signIn(consultant);
  await pressButton(page, 'Profile');
  const download = page.waitForEvent('download');

  await pressButton(page, /^Download my data/);

  expect((await download).suggestedFilename()).toBe(`sitehour-data-${firm.today}.zip`);
});
