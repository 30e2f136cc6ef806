import type { Page } from '@playwright/test';

import {
  addDays,
  demoUsers,
  expect,
  scene,
  stubFailure,
  stubLoading,
  type Translate,
} from '../support/screenshots';

async function openMySchedule(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('panes.schedule') }).click();
}

async function openBoard(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.Manage') }).click();
  await page
    .getByRole('tab', { name: t('panes.schedule') })
    .last()
    .click();
}

scene('my schedule', async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await openMySchedule(page, t);
  await expect(page.getByText(t('schedule:mine.upcomingLeave'))).toBeAttached();
});

scene('my schedule with nights', async ({ page, signIn, t }) => {
  await signIn(demoUsers.nightShift);
  await openMySchedule(page, t);
  await expect(page.getByText(t('schedule:mine.overnight')).first()).toBeVisible();
});

scene('my schedule with leave', async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await openMySchedule(page, t);
  await page.getByRole('button', { name: t('ui:next.week') }).click();
  await page
    .getByText(t('schedule:mine.upcomingLeave'))
    .evaluate((heading) => heading.scrollIntoView());
});

scene('my schedule unassigned', async ({ page, signIn, t }) => {
  await signIn(demoUsers.unassigned);
  await openMySchedule(page, t);
  await expect(page.getByText(t('schedule:mine.noProjectsMessage'))).toBeVisible();
});

scene('board', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openBoard(page, t);
  await expect(page.getByText('Ana R.')).toBeVisible();
});

scene('board scrolled', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openBoard(page, t);
  await page.getByText('Ana R.').hover();
  await page.mouse.wheel(0, 450);
  await page.mouse.wheel(150, 0);
});

scene('board filters', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openBoard(page, t);
  await page.getByRole('button', { name: t('schedule:board.filters') }).click();
  await page.getByRole('button', { name: t('schedule:board.project'), exact: true }).click();
  await page.getByRole('radio', { name: 'Harbour substation' }).click();
});

scene('board employee', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openBoard(page, t);
  await page.getByText('Elena R.').click();
  await expect(page.getByText(t('schedule:board.addAssignment'))).toBeVisible();
});

scene('board with overlaps and long names', async ({ firm, project, page, signIn, t }) => {
  const fullName = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';
  const employee = await firm.inviteEmployee({ fullName });
  const evenings = await firm.createWorkPeriod({
    name: 'Evenings',
    weekdays: [1, 2],
    startTime: '16:30',
    endTime: '01:15',
  });
  const otherProject = await firm.createProject({ code: 'HARBOUR-2027-PHASE-2' });
  await firm.createAssignment(employee, project);
  await firm.createAssignment(employee, otherProject, { workPeriodId: evenings.id });
  await firm.createAssignment(firm.owner, otherProject, { workPeriodId: evenings.id });
  await firm.owner.api.post('/holidays', {
    date: addDays(firm.weekStart, 2),
    name: 'Founders Day',
  });
  const leaveDate = addDays(firm.weekStart, 3);
  await firm.owner.api.post('/leave-requests', {
    employeeId: employee.id,
    kind: 'sick',
    startDate: leaveDate,
    endDate: leaveDate,
  });
  await signIn(firm.owner);
  await openBoard(page, t);
  await expect(page.getByText('Maximiliana C.')).toBeVisible();
});

scene('board without matches', async ({ page, signIn, t }) => {
  await signIn(demoUsers.owner);
  await openBoard(page, t);
  await page.getByRole('button', { name: t('schedule:board.filters') }).click();
  await page.getByRole('searchbox', { name: t('schedule:board.search') }).fill('zzz');
  await expect(page.getByText(t('schedule:board.noMatchTitle'))).toBeVisible();
});

scene('board loading', async ({ page, signIn, t }) => {
  await stubLoading(page, '/schedule-board');
  await signIn(demoUsers.owner);
  await openBoard(page, t);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
});

scene('board failure', async ({ page, signIn, t }) => {
  await stubFailure(page, '/schedule-board');
  await signIn(demoUsers.owner);
  await openBoard(page, t);
  await expect(page.getByText(t('states.loadFailed')).last()).toBeVisible();
});
