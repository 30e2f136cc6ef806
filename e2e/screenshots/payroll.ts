import { demoUsers, expect, pressButton, scene, stubFailure } from '../support/screenshots';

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

scene('summary failure', async ({ page, signIn, openAdminRow, t }) => {
  await stubFailure(page, '/payroll-summary');
  await signIn(demoUsers.owner);
  await openAdminRow(t('payroll:summary.title'));
});
