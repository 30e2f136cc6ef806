import type { Page } from '@playwright/test';

import {
  demoUsers,
  expect,
  scene,
  stubEmptyList,
  stubFailure,
  stubLoading,
  stubResponse,
  type Translate,
} from '../support/screenshots';

async function openList(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${t('notifications:bell.label')}`) }).click();
  await expect(
    page.getByRole('heading', { name: t('notifications:title'), exact: true }),
  ).toBeVisible();
}

async function openSettings(page: Page, t: Translate): Promise<void> {
  await openList(page, t);
  await page.getByRole('button', { name: t('notifications:preferences.title') }).click();
  await expect(page.getByRole('switch').first()).toBeVisible();
}

scene("a consultant's list", async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await openList(page, t);
});

scene("a manager's list", async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openList(page, t);
});

scene('settings', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openSettings(page, t);
});

scene('settings with alerts blocked', async ({ page, signIn, t }) => {
  await page.addInitScript(() => localStorage.setItem('notification-permission', 'blocked'));
  await signIn(demoUsers.consultant);
  await openSettings(page, t);
});

scene('empty list', async ({ page, signIn, t }) => {
  await stubEmptyList(page, '/notifications');
  await stubResponse(page, '/notifications/unread-count', { unreadCount: 0 });
  await signIn(demoUsers.consultant);
  await openList(page, t);
  await expect(page.getByText(t('notifications:list.emptyTitle'))).toBeVisible();
});

scene('loading', async ({ page, signIn, t }) => {
  await stubLoading(page, '/notifications');
  await signIn(demoUsers.consultant);
  await openList(page, t);
});

scene('failure', async ({ page, signIn, t }) => {
  await stubFailure(page, '/notifications');
  await signIn(demoUsers.consultant);
  await openList(page, t);
  await expect(page.getByText(t('states.loadFailed'))).toBeVisible();
});

scene('remind everyone', async ({ page, signIn, t }) => {
  await stubResponse(page, '/reminders', { missingCount: 3, remindedCount: 3 });
  await signIn(demoUsers.manager);
  await page.getByRole('tab', { name: t('tabs.Manage') }).click();
  await page.getByRole('radio', { name: new RegExp(`^${t('approvals:views.missing')}`) }).click();
  await page.getByRole('button', { name: t('notifications:remind.action') }).click();
});
