import {
  addDays,
  demoUsers,
  expect,
  pickDateOrTime,
  scene,
  type Firm,
  type Row,
  type User,
} from '../support/screenshots';

function requestLeave(firm: Firm, employee: User): Promise<Row> {
  return employee.api.post('/leave-requests', {
    kind: 'vacation',
    startDate: addDays(firm.weekStart, 14),
    endDate: addDays(firm.weekStart, 25),
    note: "My sister's wedding in Lisbon. Tomás has agreed to cover the valve tests.",
  });
}

scene('request', async ({ firm, page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await page.getByRole('tab', { name: t('panes.schedule') }).click();
  await page.getByRole('button', { name: t('leave:request.action') }).click();
  await pickDateOrTime(page, t('leave:fields.startDate'), addDays(firm.weekStart, 70));
  await pickDateOrTime(page, t('leave:fields.endDate'), addDays(firm.weekStart, 79));
});

scene('my leave', async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await page.goto('/my-leave');
  await expect(page.getByRole('button', { name: t('leave:request.action') })).toBeVisible();
});

scene('no leave', async ({ consultant, page, signIn, t }) => {
  await signIn(consultant);
  await page.goto('/my-leave');
  await expect(page.getByText(t('leave:mine.emptyTitle'))).toBeVisible();
});

scene('decision', async ({ firm, consultant, page, signIn, t }) => {
  const leave = await requestLeave(firm, consultant);
  await signIn(firm.owner);
  await page.goto(`/leave-requests/${leave.id}`);
  await expect(page.getByRole('button', { name: t('leave:decision.approve') })).toBeVisible();
});

scene('rejection', async ({ firm, consultant, page, signIn, t }) => {
  const leave = await requestLeave(firm, consultant);
  await signIn(firm.owner);
  await page.goto(`/leave-requests/${leave.id}`);
  await page.getByRole('button', { name: t('leave:decision.reject'), exact: true }).click();
  await expect(page.getByText(t('leave:decision.rejectTitle'))).toBeVisible();
});

scene('rejected', async ({ firm, consultant, page, signIn }) => {
  const leave = await requestLeave(firm, consultant);
  const comment = 'That is the shutdown week. Could you go a week later?';
  await firm.owner.api.post(`/leave-requests/${leave.id}/reject`, { comment });
  await signIn(consultant);
  await page.goto(`/leave-requests/${leave.id}`);
  await expect(page.getByText(comment)).toBeVisible();
});

scene('cancellation', async ({ firm, consultant, page, signIn, t }) => {
  const leave = await requestLeave(firm, consultant);
  await signIn(consultant);
  await page.goto(`/leave-requests/${leave.id}`);
  await page.getByRole('button', { name: t('leave:cancel.action') }).click();
  await expect(page.getByText(t('leave:cancel.title'))).toBeVisible();
});

scene('records', async ({ page, signIn, t }) => {
  await signIn(demoUsers.hr);
  await page.goto('/leave-requests');
  await expect(page.getByRole('button', { name: t('leave:record.action') })).toBeVisible();
});

scene('record', async ({ page, signIn, t }) => {
  await signIn(demoUsers.hr);
  await page.goto('/leave-requests');
  await page.getByRole('button', { name: t('leave:record.action') }).click();
  await expect(page.getByText(t('leave:record.approvedAtOnce'))).toBeVisible();
});
