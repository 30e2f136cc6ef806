import type { Page } from '@playwright/test';

import { expect, goOffline, goOnline, openTab, test } from './support';

async function openNewEntry(page: Page): Promise<void> {
  await openTab(page, 'Day');
  await page.getByRole('button', { name: 'Add entry' }).click();
}

async function saveEntry(page: Page, hours: string, description: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Hours' }).fill(hours);
  await page.getByRole('textbox', { name: 'What did you do?' }).fill(description);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test('acceptance check 5: 0.1 h shows an error and saves nothing', async ({
  consultant,
  page,
  signIn,
}) => {
  await signIn(consultant);
  await openNewEntry(page);

  await saveEntry(page, '0.1', 'Updated the as-built drawings');

  await expect(page.getByText('Use steps of 0.25 h, from 0.25 to 24.')).toBeVisible();
  await expect(page.getByText('No hours entered')).toBeAttached();
  expect((await consultant.api.get('/time-entries')).items).toEqual([]);
});

test('acceptance check 11: a closed project is not listed in Day entry', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  const closedProject = await firm.createProject({ name: 'Old Pipeline' });
  await firm.createAssignment(consultant, closedProject);
  await firm.owner.api.patch(`/projects/${closedProject.id}`, { status: 'closed' });
  await signIn(consultant);
  await openNewEntry(page);

  await page.getByRole('button', { name: /^Project/ }).click();

  await expect(page.getByRole('radio', { name: project.name })).toBeVisible();
  await expect(page.getByText('Old Pipeline')).toHaveCount(0);
});

test('an entry typed as 7:30 is submitted as 7.5 h', async ({ consultant, page, signIn }) => {
  await signIn(consultant);
  await openNewEntry(page);
  await saveEntry(page, '7:30', 'Loop checks');

  await openTab(page, 'Week');
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
  await page.getByRole('button', { name: 'Submit anyway' }).click();

  await expect(page.getByText('Submitted', { exact: true })).toBeVisible();
  expect((await consultant.api.get('/time-reports')).items).toMatchObject([
    { status: 'submitted', totalHours: 7.5 },
  ]);
});

for (const width of [320, 390]) {
  test(`at ${width} points each day is a 44-point target`, async ({ consultant, page, signIn }) => {
    await page.setViewportSize({ width, height: 640 });
    await signIn(consultant);

    for (const [pane, role] of [
      ['Day', 'radio'],
      ['Week', 'button'],
    ] as const) {
      await openTab(page, pane);
      const box = await page.getByRole(role, { name: /^Sunday, / }).boundingBox();
      expect(box?.width, pane).toBeGreaterThanOrEqual(44);
    }
  });
}

test('an offline entry that meets an approved week is kept under Needs attention', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  await signIn(consultant);
  await openNewEntry(page);
  await goOffline(page);
  await saveEntry(page, '2', 'Late valve test');
  await expect(page.getByText('Pending sync')).toBeVisible();
  const report = await firm.createApprovedWeek(consultant, project, { weekStart: firm.weekStart });

  await goOnline(page);

  await expect(page.getByText('Olivia Owens approved this week. It is locked.')).toBeVisible();
  await expect(page.getByText('Late valve test')).toBeHidden();
  await page.goto('/sync');
  await expect(page.getByText('Needs attention')).toBeVisible();
  await expect(page.getByText('Late valve test')).toBeVisible();
  await expect(page.getByText(/already submitted or approved/)).toBeVisible();
  expect(await consultant.api.get(`/time-reports/${report.id}`)).toMatchObject({ totalHours: 40 });
});
