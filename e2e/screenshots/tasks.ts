import type { Page } from '@playwright/test';

import {
  demoUsers,
  expect,
  fillField,
  goOffline,
  openTab,
  pressButton,
  scene,
  stubEmptyList,
  stubFailure,
  stubLoading,
} from '../support/screenshots';

const PROBE_TASK = /^Calibrate vibration probes, /;

async function openTask(page: Page, name: RegExp): Promise<void> {
  await page.goto('/tasks');
  await pressButton(page, name);
}

scene('my tasks', async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await openTab(page, t('tabs.Tasks'));
  const row = page.getByRole('button', { name: /^Issue loop check report, / });
  await row.hover({ position: { x: 20, y: 20 } });
  const { x, y } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 140, y + 20, { steps: 8 });
});

scene('detail', async ({ page, signIn }) => {
  await signIn(demoUsers.consultant);
  await openTask(page, PROBE_TASK);
});

scene('team progress', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openTab(page, t('tabs.Tasks'));
  await openTab(page, t('panes.team'));
});

scene('project tasks', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openTab(page, t('tabs.Tasks'));
  await openTab(page, t('panes.team'));
  await pressButton(page, 'Compressor retrofit');
});

scene('editor', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openTask(page, /^Close out the HAZOP actions, /);
  await pressButton(page, t('tasks:editor.editTitle'));
});

scene('unsent comment', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openTask(page, /^Close out the HAZOP actions, /);
  await page.getByText('Can we send the signed ones ahead?').scrollIntoViewIfNeeded();
  await goOffline(page);
  await fillField(page, t('tasks:comments.placeholder'), 'The last three are signed.');
  await pressButton(page, t('tasks:comments.send'));
  await expect(page.getByRole('alert').last()).toBeVisible();
});

for (const [name, stubRequests] of [
  ['empty', stubEmptyList],
  ['loading', stubLoading],
  ['error', stubFailure],
] as const) {
  scene(name, async ({ page, signIn, t }) => {
    await stubRequests(page, '/tasks');
    await signIn(demoUsers.consultant);
    await openTab(page, t('tabs.Tasks'));
  });
}
