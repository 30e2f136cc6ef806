import type { Page } from '@playwright/test';

import {
  demoUsers,
  expect,
  pressButton,
  scene,
  stubEmptyList,
  stubFailure,
  stubLoading,
  type Translate,
} from '../support/screenshots';

const LONG_NAME = 'Decommissioning of the northern offshore compressor platforms';

async function openProjects(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.Manage') }).click();
  await page.getByRole('tab', { name: t('panes.projects') }).click();
}

async function openDemoProject(page: Page, t: Translate, tab: string): Promise<void> {
  await openProjects(page, t);
  await page.getByRole('button', { name: 'NE-204' }).click();
  await page.getByRole('tab', { name: t(`projects:tabs.${tab}`) }).click();
}

scene('list', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openProjects(page, t);
  await expect(page.getByText('NE-204').last()).toBeVisible();
});

scene('performance', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openDemoProject(page, t, 'performance');
  await expect(page.getByText(t('projects:chart.title'))).toBeVisible();
});

scene('performance by employee', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openDemoProject(page, t, 'performance');
  await page.getByText(t('projects:chart.title')).hover();
  await page.mouse.wheel(0, 480);
  await expect(page.getByText(t('projects:performance.byEmployee'))).toBeInViewport();
});

scene('assignments', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openDemoProject(page, t, 'assignments');
  await expect(page.getByRole('button', { name: 'Jonas' })).toBeVisible();
});

scene('details', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openDemoProject(page, t, 'details');
  await expect(page.getByText(t('projects:fields.purchaseOrder'))).toBeVisible();
});

scene('project editor', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openDemoProject(page, t, 'details');
  await page.getByRole('button', { name: t('projects:editor.editTitle') }).click();
  await expect(page.getByRole('textbox', { name: t('projects:fields.code') })).toHaveValue(
    'NE-204',
  );
});

scene('new project with errors', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openProjects(page, t);
  await pressButton(page, t('projects:list.create'));
  await pressButton(page, t('ui:save'));
});

scene('new assignment', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openDemoProject(page, t, 'assignments');
  await pressButton(page, t('projects:assignments.add'));
  await expect(page.getByText(t('projects:assignmentEditor.createTitle'))).toBeVisible();
});

scene('close confirmation', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openDemoProject(page, t, 'details');
  await pressButton(page, t('projects:menu.open'));
  await pressButton(page, t('projects:menu.closed.label'));
  await expect(page.getByText(t('projects:menu.closed.question'))).toBeVisible();
});

scene('rate change', async ({ page, signIn, t }) => {
  await signIn(demoUsers.manager);
  await openDemoProject(page, t, 'assignments');
  await page.getByRole('button', { name: 'Jonas' }).click();
  await page.getByRole('textbox', { name: t('projects:fields.hourlyRate') }).fill('125');
  await page.getByText(t('projects:assignmentEditor.splitHint')).scrollIntoViewIfNeeded();
});

scene('assignment with an overlap', async ({ firm, page, signIn, t }) => {
  const workPeriod = await firm.getDefaultWorkPeriod();
  const employee = await firm.inviteEmployee({ defaultWorkPeriodId: workPeriod.id });
  await firm.createAssignment(employee, await firm.createProject());
  const project = await firm.createProject({ name: LONG_NAME });
  await signIn(firm.owner);
  await page.goto(`/assignment-editor?projectId=${project.id}&employeeId=${employee.id}`);
  await page.getByText(t('projects:warnings.title')).scrollIntoViewIfNeeded();
});

scene('exceeded budget with long names', async ({ firm, page, signIn, t }) => {
  const project = await firm.createProject({ name: LONG_NAME, budgetHours: 36 });
  const employee = await firm.createEmployee({
    fullName: 'Maria Fernanda de Albuquerque Cavalcanti dos Santos Oliveira',
  });
  await firm.createAssignment(employee, project);
  await firm.createApprovedWeek(employee, project);
  await signIn(firm.owner);
  await page.goto(`/projects/${project.id}`);
  await expect(page.getByText(t('projects:chart.title'))).toBeVisible();
});

scene('no hours', async ({ firm, project, page, signIn, t }) => {
  await signIn(firm.owner);
  await page.goto(`/projects/${project.id}`);
  await expect(page.getByText(t('projects:performance.emptyTitle'))).toBeVisible();
});

scene('menu', async ({ firm, project, page, signIn, t }) => {
  await signIn(firm.owner);
  await page.goto(`/projects/${project.id}?tab=assignments`);
  await page.getByRole('button', { name: t('projects:menu.open') }).click();
  await expect(page.getByText(t('projects:menu.closed.label'))).toBeVisible();
});

scene('performance loading', async ({ page, signIn, t }) => {
  await stubLoading(page, /\/performance$/);
  await signIn(demoUsers.manager);
  await openDemoProject(page, t, 'performance');
  await expect(page.getByText(t('projects:performance.approvedHours'))).toBeVisible();
});

scene('empty list', async ({ page, signIn, t }) => {
  await stubEmptyList(page, '/projects');
  await signIn(demoUsers.manager);
  await openProjects(page, t);
  await expect(page.getByText(t('projects:list.emptyTitle'))).toBeVisible();
});

scene('list failure', async ({ page, signIn, t }) => {
  await stubFailure(page, '/projects');
  await signIn(demoUsers.manager);
  await openProjects(page, t);
  await expect(page.getByRole('button', { name: t('actions.retry') })).toBeVisible();
});
