import type { Page } from '@playwright/test';

import {
  chooseOption,
  demoUsers,
  expect,
  goOffline,
  LONG_NAME,
  scene,
  stubEmptyList,
  stubFailure,
  stubLoading,
} from '../support/screenshots';

function pressFirstMatchingButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

scene('home', async ({ page, signIn, t }) => {
  await signIn(demoUsers.hr);
  await page.getByRole('tab', { name: t('tabs.Admin') }).click();
  await expect(page.getByText(t('organization:home.placesAndTime'))).toBeVisible();
});

scene('first steps', async ({ firm, page, signIn, t }) => {
  await firm.createEmployee();
  await signIn(firm.owner);
  await page.getByRole('tab', { name: t('tabs.Admin') }).click();
  await expect(page.getByText(t('organization:firstSteps.title'))).toBeVisible();
});

scene('first steps done', async ({ firm, project, page, signIn, t }) => {
  await signIn(firm.owner);
  await page.getByRole('tab', { name: t('tabs.Admin') }).click();
  await expect(page.getByText(t('organization:firstSteps.title'))).toBeVisible();
  await firm.createAssignment(firm.owner, project);
  await expect(page.getByText(t('organization:firstSteps.finished.title'))).toBeVisible();
});

scene('list offline', async ({ page, signIn, openAdminRow, t }) => {
  await signIn(demoUsers.hr);
  await page.getByRole('tab', { name: t('tabs.Admin') }).click();
  await goOffline(page);
  await openAdminRow(t('organization:periods.title'));
  await expect(page.getByText(t('ui:error.offline.message'))).toBeVisible();
});

scene('client with a long name', async ({ firm, page, signIn, openAdminRow, t }) => {
  await firm.createClient({ name: LONG_NAME, taxId: 'PT 509 442 013', active: false });
  await signIn(firm.owner);
  await openAdminRow(t('organization:clients.title'));
  await expect(page.getByText(LONG_NAME)).toBeVisible();
});

for (const area of ['clients', 'locations', 'periods', 'holidays', 'firm']) {
  scene(area, async ({ page, signIn, openAdminRow, t }) => {
    await signIn(demoUsers.hr);
    await openAdminRow(t(`organization:${area}.title`));
    await expect(
      page.getByRole('heading', { name: t(`organization:${area}.title`) }),
    ).toBeVisible();
  });
}

for (const [area, rowText] of [
  ['clients', 'Norvale'],
  ['locations', 'Norvale'],
  ['periods', '22:00'],
  ['holidays', '·'],
] as const) {
  scene(`${area} editor`, async ({ page, signIn, openAdminRow, t }) => {
    await signIn(demoUsers.hr);
    await openAdminRow(t(`organization:${area}.title`));
    await pressFirstMatchingButton(page, rowText);
    await expect(page.getByText(t(`organization:${area}.editTitle`))).toBeVisible();
  });
}

scene('location with errors', async ({ firm, page, signIn, openAdminRow, t }) => {
  await signIn(firm.owner);
  await openAdminRow(t('organization:locations.title'));
  await pressFirstMatchingButton(page, t('actions.addFirst'));
  await page.getByLabel(t('organization:locations.coordinates')).fill('48,1');
  await pressFirstMatchingButton(page, t('actions.save'));
  await expect(page.getByText(t('organization:locations.coordinatesError'))).toBeVisible();
});

scene('public holidays', async ({ page, signIn, openAdminRow, t }) => {
  await signIn(demoUsers.hr);
  await openAdminRow(t('organization:holidays.title'));
  await pressFirstMatchingButton(page, t('organization:holidays.add'));
  await pressFirstMatchingButton(page, t('organization:holidays.addPublic'));
  await chooseOption(page, t('organization:import.country'), 'Bayern', { searchText: 'Bayern' });
  await expect(page.getByText('Heilige Drei Könige').last()).toBeVisible();
});

scene('calendar file', async ({ page, signIn, openAdminRow, t }) => {
  await signIn(demoUsers.hr);
  await openAdminRow(t('organization:holidays.title'));
  await pressFirstMatchingButton(page, t('organization:holidays.add'));
  await pressFirstMatchingButton(page, t('organization:holidays.addFile'));
  await expect(page.getByText(t('organization:import.chooseFileMessage'))).toBeVisible();
});

for (const [state, stubList] of [
  ['empty', stubEmptyList],
  ['loading', stubLoading],
  ['failure', stubFailure],
] as const) {
  scene(`list ${state}`, async ({ page, signIn, openAdminRow, t }) => {
    await stubList(page, '/work-locations');
    await signIn(demoUsers.hr);
    await openAdminRow(t('organization:locations.title'));
    await expect(
      page.getByRole('heading', { name: t('organization:locations.title'), exact: true }),
    ).toBeVisible();
  });
}
