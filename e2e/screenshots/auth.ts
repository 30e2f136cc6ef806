import type { Locator, Page } from '@playwright/test';

import { expect, scene, stubFailure, stubResponse, type Translate } from '../support/screenshots';

const CREDENTIALS = { email: 'olivia@example.com', password: 'a long password' };
const CODE_QUERY = 'email=olivia%40example.com&code=K7QM-2XHD-9TWB';

/** Accepts any sign-in and answers `GET /me` with a problem. */
async function stubProfile(page: Page, status: number, code: string): Promise<void> {
  await stubResponse(page, '/auth/login', { accessToken: 'access', refreshToken: 'refresh' });
  await stubFailure(page, '/me', { status, code });
}

function getButton(page: Page, t: Translate, key: string): Locator {
  return page.getByRole('button', { name: t(key), exact: true });
}

scene('sign-in', async ({ page, t }) => {
  await page.goto('/');
  await expect(getButton(page, t, 'auth:signIn.submit')).toBeVisible();
});

scene('sign-in refused', async ({ page, t }) => {
  await stubFailure(page, '/auth/login', { status: 401, code: 'invalid_credentials' });
  await page.goto('/');
  await page.getByLabel(t('auth:fields.email'), { exact: true }).fill(CREDENTIALS.email);
  await page.getByLabel(t('auth:fields.password'), { exact: true }).fill(CREDENTIALS.password);
  await getButton(page, t, 'auth:signIn.submit').click();
  await expect(page.getByText(t('auth:errors.invalid_credentials'))).toBeVisible();
});

scene('invite with a wrong code', async ({ page, t }) => {
  await stubFailure(page, '/auth/accept-invite', { status: 422, code: 'invalid_code' });
  await page.goto(`/accept-invite?${CODE_QUERY}`);
  await page.getByLabel(t('auth:fields.newPassword')).fill(CREDENTIALS.password);
  await getButton(page, t, 'auth:invite.submit').click();
  await expect(page.getByText(t('auth:errors.invalid_code'))).toBeVisible();
});

scene('forgot password', async ({ page, t }) => {
  await page.goto('/forgot-password');
  await expect(getButton(page, t, 'auth:forgot.submit')).toBeVisible();
});

scene('reset password', async ({ page, t }) => {
  await page.goto(`/reset-password?${CODE_QUERY}`);
  await expect(getButton(page, t, 'auth:reset.submit')).toBeVisible();
});

scene('account not set up', async ({ page, signIn, t }) => {
  await stubProfile(page, 404, 'profile_not_found');
  await signIn(CREDENTIALS);
  await expect(page.getByText(t('auth:notSetUp.title'))).toBeVisible();
});

scene('profile not loaded', async ({ page, signIn, t }) => {
  await stubProfile(page, 503, 'database_unavailable');
  await signIn(CREDENTIALS);
  await expect(page.getByText(t('states.loadFailed'))).toBeVisible();
});

scene('first-run setup', async ({ page, signIn, t }) => {
  await stubProfile(page, 404, 'firm_setup_required');
  await signIn(CREDENTIALS);
  await expect(getButton(page, t, 'auth:setup.submit')).toBeVisible();
});

scene('time zone search', async ({ page, signIn, t }) => {
  await stubProfile(page, 404, 'firm_setup_required');
  await signIn(CREDENTIALS);
  await getButton(page, t, 'fields.timeZone').click();
  await page.getByRole('searchbox').fill('europe');
  await expect(page.getByRole('radio', { name: 'Berlin' })).toBeVisible();
});
