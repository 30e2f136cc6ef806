import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { Credentials, User } from './accounts';
import type { Row } from './api';
import { findMiddayTimeZone } from './dates';
import { Firm } from './firm';
import { openTab, pressButton } from './forms';
import { recordPageErrors } from './pageErrors';
import { createTranslate, type Translate } from './translations';

type Fixtures = {
  /** A new firm that holds only its owner. */
  firm: Firm;
  /** An active project of `firm` with a budget of 100 hours. */
  project: Row;
  /** An employee of `firm` who is assigned to `project`. */
  consultant: User;
  t: Translate;
  /** Signs `page` in through the sign-in screen. */
  signIn: (credentials: Credentials) => Promise<void>;
  /** Opens the app as on another phone, and signs it in when given `credentials`. */
  openPage: (credentials?: Credentials) => Promise<Page>;
  /** Opens the row of the Admin tab that starts with `title`, by default on `page`. */
  openAdminRow: (title: string, adminPage?: Page) => Promise<void>;
  pageErrors: string[];
};

async function submitSignIn(page: Page, credentials: Credentials, t: Translate): Promise<void> {
  await page.goto('/');
  await page.getByLabel(t('auth:fields.email'), { exact: true }).fill(credentials.email);
  const passwordField = page.getByLabel(t('auth:fields.password'), { exact: true });
  await passwordField.fill(credentials.password);
  await page.getByRole('button', { name: t('auth:signIn.submit'), exact: true }).click();
  await expect(passwordField).toBeHidden();
}

export const test = base.extend<Fixtures>({
  timezoneId: async ({}, use) => use(findMiddayTimeZone()),
  firm: async ({ timezoneId }, use) => use(await Firm.create(timezoneId!)),
  project: async ({ firm }, use) => use(await firm.createProject()),
  consultant: async ({ firm, project }, use) => {
    const employee = await firm.createEmployee();
    await firm.createAssignment(employee, project);
    await use(employee);
  },
  t: async ({ locale }, use) => use(createTranslate(locale!)),
  signIn: async ({ page, t }, use) => use((credentials) => submitSignIn(page, credentials, t)),
  openPage: async ({ browser, pageErrors, t }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (credentials) => {
      const context = await browser.newContext();
      contexts.push(context);
      recordPageErrors(context, pageErrors);
      const page = await context.newPage();
      await (credentials ? submitSignIn(page, credentials, t) : page.goto('/'));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  openAdminRow: async ({ page, t }, use) =>
    use(async (title, adminPage = page) => {
      await openTab(adminPage, t('tabs.Admin'));
      await pressButton(adminPage, new RegExp(`^${title}`));
    }),
  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      recordPageErrors(context, errors);
      await use(errors);
      expect(errors, 'errors in the browser').toEqual([]);
    },
    { auto: true },
  ],
});
