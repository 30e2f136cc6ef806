import {
  demoUsers,
  expect,
  LONG_NAME,
  pressButton,
  scene,
  stubEmptyList,
} from '../support/screenshots';

scene('own request', async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await page.goto('/my-deletion-request');
  await expect(page.getByText(t('privacy:own.send'))).toBeVisible();
});

scene('own open request', async ({ consultant, page, signIn, t }) => {
  await consultant.api.post('/deletion-requests');
  await signIn(consultant);
  await page.goto('/my-deletion-request');
  await expect(page.getByText(t('privacy:own.open.title'))).toBeVisible();
});

scene('add a request', async ({ firm, page, signIn, openAdminRow, t }) => {
  await signIn(firm.owner);
  await openAdminRow(t('organization:home.deletionRequests'));
  await pressButton(page, t('privacy:record.title'));
  await expect(page.getByText(t('privacy:record.hint'))).toBeVisible();
});

scene('declined request', async ({ firm, page, signIn, t }) => {
  const employee = await firm.createEmployee({ fullName: LONG_NAME });
  const { id } = await employee.api.post('/deletion-requests');
  await firm.owner.api.post(`/deletion-requests/${id}/decline`);
  await signIn(firm.owner);
  await page.goto(`/deletion-requests/${id}`);
  await expect(page.getByText(t('privacy:detail.declined'))).toBeVisible();
});

scene('requests', async ({ page, signIn }) => {
  await signIn(demoUsers.hr);
  await page.goto('/deletion-requests');
  await expect(page.getByText('Noah Becker')).toBeVisible();
});

scene('request', async ({ page, signIn, t }) => {
  await signIn(demoUsers.hr);
  await page.goto('/deletion-requests');
  await pressButton(page, /Noah Becker/);
  await expect(page.getByText(t('privacy:summary.deleted'))).toBeVisible();
});

scene('confirmation', async ({ page, signIn, t }) => {
  await signIn(demoUsers.hr);
  await page.goto('/deletion-requests');
  await pressButton(page, /Noah Becker/);
  await pressButton(page, t('privacy:approve.action'));
  await expect(page.getByText(t('privacy:approve.confirm'), { exact: true })).toBeVisible();
});

scene('history', async ({ page, signIn }) => {
  await signIn(demoUsers.hr);
  await page.goto('/change-history');
  await expect(page.getByText('Helen Brandt').first()).toBeVisible();
});

scene('history of an erasure', async ({ firm, project, consultant, page, signIn, t }) => {
  await firm.createApprovedWeek(consultant, project);
  const request = await consultant.api.post('/deletion-requests');
  await firm.owner.api.post(`/deletion-requests/${request.id}/approve`);
  await signIn(firm.owner);
  await page.goto('/change-history');
  await expect(page.getByText(t('privacy:anonymizedName', { number: 1 })).first()).toBeVisible();
});

scene('history of entries', async ({ page, signIn, t }) => {
  await signIn(demoUsers.hr);
  await page.goto('/change-history');
  await page.getByRole('radio', { name: t('privacy:history.entities.time_entry') }).click();
  await expect(
    page.getByText(t('privacy:history.titles.time_entry.created')).first(),
  ).toBeVisible();
});

scene('empty history', async ({ page, signIn, t }) => {
  await stubEmptyList(page, '/audit-events');
  await signIn(demoUsers.hr);
  await page.goto('/change-history');
  await expect(page.getByText(t('privacy:history.emptyMessage'))).toBeVisible();
});
