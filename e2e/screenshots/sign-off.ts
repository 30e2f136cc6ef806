import { apiUrl } from '../support/addresses';
import { createSignOffLink } from '../support/billing';
import { expect, scene } from '../support/screenshots';

// The page is in the language of the manager who sent it, which is English here.

scene('phone', async ({ firm, page }) => {
  await page.goto(await createSignOffLink(firm));
});

scene('form', async ({ firm, page }) => {
  await page.goto(await createSignOffLink(firm));
  await page.getByRole('link', { name: 'Go to the sign-off' }).click();
});

scene('signed', async ({ firm, page }) => {
  await page.goto(await createSignOffLink(firm));
  await page.getByLabel('Your full name').fill('Ola Nordmann');
  await page.getByRole('button', { name: 'Sign timesheet' }).click();
  await expect(page.getByRole('status')).toBeVisible();
});

scene('disputed', async ({ firm, page }) => {
  await page.goto(await createSignOffLink(firm));
  await page.getByText('Is something wrong?').click();
  await page.locator('textarea').fill('Friday was a half day: the site closed at noon.');
  await page.locator('button[value="dispute"]').click();
  await expect(page.getByRole('status')).toBeVisible();
});

scene('blank name', async ({ firm, page }) => {
  await page.goto(await createSignOffLink(firm));
  await page.getByLabel('Your full name').fill(' ');
  await page.getByRole('button', { name: 'Sign timesheet' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('unknown link', async ({ page }) => {
  await page.goto(`${apiUrl}/sign-off/unknown`);
});

scene('desktop', async ({ firm, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(await createSignOffLink(firm));
  await page.getByText('Is something wrong?').click();
});
