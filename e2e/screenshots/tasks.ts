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

scene('status sheet', async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await openTab(page, t('tabs.Tasks'));
  await pressButton(page, t('tasks:row.changeStatus', { title: 'Calibrate vibration probes' }));
  await expect(page.getByRole('dialog').last()).toBeVisible();
});

scene('no matches', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openTab(page, t('tabs.Tasks'));
  await page.getByRole('searchbox', { name: t('tasks:list.search') }).fill('zzz');
  await expect(page.getByText(t('tasks:empty.noMatch'))).toBeVisible();
});

scene('team progress with long names', async ({ firm, page, signIn, t }) => {
  const project = await firm.createProject({
    name: 'Decommissioning of the northern offshore compressor platforms',
  });
  const employee = await firm.inviteEmployee({
    fullName: 'Maria Fernanda de Albuquerque Cavalcanti dos Santos Oliveira',
  });
  await firm.createAssignment(employee, project);
  const task = { projectId: project.id, title: 'Calibrate probes', dueDate: firm.lastWeekStart };
  await firm.owner.api.post('/tasks', { ...task, assigneeId: employee.id, percent: 100 });
  await firm.owner.api.post('/tasks', { ...task, status: 'blocked' });
  await signIn(firm.owner);
  await openTab(page, t('tabs.Tasks'));
  await openTab(page, t('panes.team'));
  await expect(page.getByText(employee.fullName)).toBeVisible();
});

scene('new task with errors', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openTab(page, t('tabs.Tasks'));
  await pressButton(page, t('tasks:editor.createTitle'));
  await pressButton(page, t('ui:save'));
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
