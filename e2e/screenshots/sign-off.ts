import { createSignOffLink } from '../support/billing';
import { expect, scene } from '../support/screenshots';

// The page is in the language of the manager who sent it, which is English here.

scene('phone', async ({ firm, page }) => {
  await page.goto(await createSignOffLink(firm));
});

scene('lines', async ({ firm, page }) => {
  await page.goto(await createSignOffLink(firm));
  await page.getByRole('link', { name: 'Go to the sign-off' }).scrollIntoViewIfNeeded();
});

scene('signed', async ({ firm, page }) => {
  await page.goto(await createSignOffLink(firm));
  await page.getByLabel('Your full name').fill('Ola Nordmann');
  await page.getByRole('button', { name: 'Sign timesheet' }).click();
  await expect(page.getByRole('status')).toBeVisible();
});

scene('desktop', async ({ firm, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(await createSignOffLink(firm));
  await page.getByText('Is something wrong?').click();
});
