import { apiUrl } from '../support/addresses';
import { createSignOffLink } from '../support/billing';
import { expect, scene } from '../support/screenshots';
import { getLanguage } from '../support/translations';

// The page is in the language of the manager who sent it.
scene.beforeEach(async ({ firm, locale }) => {
  await firm.owner.api.patch('/me', { language: getLanguage(locale!) });
});

scene('phone', async ({ firm, page }) => {
  await page.goto(await createSignOffLink(firm));
});

scene('form', async ({ firm, page }) => {
  await page.goto(await createSignOffLink(firm));
  await page.locator('a[href="#answer"]').click();
});

scene('signed', async ({ firm, page }) => {
  await page.goto(await createSignOffLink(firm));
  await page.locator('input[name="name"]').fill('Ola Nordmann');
  await page.locator('button[value="sign"]').click();
  await expect(page.getByRole('status')).toBeVisible();
});

scene('disputed', async ({ firm, page }) => {
  await page.goto(await createSignOffLink(firm));
  await page.locator('summary').click();
  await page.locator('textarea').fill('Friday was a half day: the site closed at noon.');
  await page.locator('button[value="dispute"]').click();
  await expect(page.getByRole('status')).toBeVisible();
});

scene('blank name', async ({ firm, page }) => {
  await page.goto(await createSignOffLink(firm));
  await page.locator('input[name="name"]').fill(' ');
  await page.locator('button[value="sign"]').click();
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('unknown link', async ({ page }) => {
  await page.goto(`${apiUrl}/sign-off/unknown`);
});

scene('desktop', async ({ firm, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(await createSignOffLink(firm));
  await page.locator('summary').click();
});
