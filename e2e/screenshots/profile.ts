import { demoUsers, expect, goOffline, pressButton, scene } from '../support/screenshots';

scene('long name', async ({ firm, page, signIn, t }) => {
  const fullName = 'Maria Fernanda de Albuquerque Vasconcelos e Castro Wojciechow';
  await signIn(await firm.createEmployee({ fullName }));
  await page.goto('/profile');
  await expect(page.getByText(t('profile:record.keptByHr'))).toBeVisible();
});

scene('settings', async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await page.goto('/profile');
  await page.getByRole('button', { name: t('actions.signOut') }).scrollIntoViewIfNeeded();
});

scene('language', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await page.goto('/profile');
  await pressButton(page, new RegExp(`^${t('profile:settings.language')}`));
  await expect(page.getByRole('radio', { name: 'English', exact: true })).toBeVisible();
});

scene('password with errors', async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await page.goto('/profile');
  await pressButton(page, t('profile:password.title'));
  await page.getByLabel(t('auth:fields.newPassword')).fill('short');
  await page.keyboard.press('Enter');
  await expect(page.locator('[aria-invalid=true]')).toHaveCount(2);
});

scene('sign-out with unsent work', async ({ consultant, page, signIn, t }) => {
  await signIn(consultant);
  await expect(page.getByRole('timer')).toBeVisible();
  await goOffline(page);
  await pressButton(page, t('clock:actions.in'));
  await pressButton(page, t('profile'));
  await pressButton(page, t('actions.signOut'));
  await expect(page.getByText(t('profile:signOut.title'))).toBeVisible();
});
