import {
  demoUsers,
  expect,
  LONG_NAME,
  pressButton,
  scene,
  stubFailure,
} from '../support/screenshots';

scene('summary', async ({ page, signIn, openAdminRow, t }) => {
  await signIn(demoUsers.owner);
  await openAdminRow(t('payroll:summary.title'));
  await pressButton(page, t('ui:previous.month'));
  await expect(page.getByText(t('payroll:summary.targetHours')).first()).toBeVisible();
});

for (const [name, labelKey] of Object.entries({
  period: 'period.choose',
  export: 'export.action',
  rules: 'rules.title',
})) {
  scene(`${name} sheet`, async ({ page, signIn, openAdminRow, t }) => {
    await signIn(demoUsers.owner);
    await openAdminRow(t('payroll:summary.title'));
    await pressButton(page, t(`payroll:${labelKey}`));
    await expect(page.getByRole('dialog').last()).toBeVisible();
  });
}

scene('every figure', async ({ firm, project, page, signIn, openAdminRow, t }) => {
  const employee = await firm.createEmployee({ fullName: LONG_NAME });
  await firm.createAssignment(employee, project);
  await firm.owner.api.post('/holidays', { name: 'Founders day', date: firm.today });
  await firm.createEntry(employee, project, { hours: 10.75 });
  await firm.owner.api.patch(`/employees/${employee.id}`, { active: false });
  await signIn(firm.owner);
  await openAdminRow(t('payroll:summary.title'));
  await expect(page.getByText(t('payroll:summary.holidayHours'))).toBeVisible();
});

scene('weeks', async ({ page, signIn, openAdminRow, t }) => {
  await signIn(demoUsers.hr);
  await openAdminRow(t('payroll:summary.title'));
  await pressButton(page, t('ui:previous.month'));
  await page
    .getByRole('button', { name: t('payroll:summary.approvedHours') })
    .first()
    .click();
  await expect(
    page.getByText(t('timesheet:status.approved'), { exact: true }).last(),
  ).toBeVisible();
});

scene('empty period', async ({ firm, page, signIn, openAdminRow, t }) => {
  await signIn(firm.owner);
  await openAdminRow(t('payroll:summary.title'));
  await pressButton(page, t('ui:previous.month'));
  await expect(page.getByText(t('payroll:summary.empty.title'))).toBeVisible();
});

scene('not allowed', async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await page.goto('/payroll-summary');
  await expect(page.getByText(t('ui:error.forbidden.title'))).toBeVisible();
});

scene('summary failure', async ({ page, signIn, openAdminRow, t }) => {
  await stubFailure(page, '/payroll-summary');
  await signIn(demoUsers.owner);
  await openAdminRow(t('payroll:summary.title'));
});
