import {
  addDays,
  createShift,
  demoUsers,
  expect,
  goOffline,
  openTab,
  pressButton,
  scene,
  stubFailure,
  stubLoading,
} from '../support/screenshots';

const LONG_NAME = 'Offshore substation protection and control system replacement';

scene('day with a proposal', async ({ firm, project, consultant, page, signIn, t }) => {
  const training = await firm.createProject({ name: LONG_NAME, code: 'INT-01' });
  await firm.createAssignment(consultant, training);
  await firm.createEntry(consultant, project, {
    hours: 1,
    description: "Loop checks on train B and punch list with the client's inspector.",
  });
  await firm.createEntry(consultant, training, { hours: 0.75, billable: false });
  await createShift(consultant, project, firm.getInstant(firm.today, '06:00'), [
    ['out', firm.getInstant(firm.today, '10:00')],
  ]);
  await signIn(consultant);
  await openTab(page, t('panes.day'));
  await expect(page.getByText(LONG_NAME)).toBeVisible();
});

scene('entry with an error', async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await openTab(page, t('panes.day'));
  await pressButton(page, t('timesheet:day.add'));
  await page.getByRole('textbox', { name: t('timesheet:editor.hours') }).fill('0.1');
  await page.getByRole('textbox', { name: t('timesheet:editor.description') }).focus();
  await expect(page.getByText(t('timesheet:errors.fields.hours.invalid_step'))).toBeVisible();
});

scene('rejected week', async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await openTab(page, t('panes.week'));
  await pressButton(page, t('ui:previous.week'));
  await expect(page.getByRole('button', { name: t('timesheet:submit.again') })).toBeVisible();
});

scene.describe('with a holiday, leave and a deviation', () => {
  scene.beforeEach(async ({ firm, project, consultant, page, signIn, t }) => {
    const { lastWeekStart: monday, owner } = firm;
    const training = await firm.createProject({ name: LONG_NAME, code: 'INT-01' });
    await firm.createAssignment(consultant, training);
    await firm.createDraftWeek(consultant, project, { dailyHours: [8.25, 8] });
    await firm.createEntry(consultant, training, { workDate: monday, hours: 2 });
    for (const date of [monday, addDays(monday, 1)]) {
      const clockOut = firm.getInstant(date, '16:05');
      await createShift(consultant, project, firm.getInstant(date, '08:00'), [['out', clockOut]]);
    }
    await owner.api.post('/holidays', { name: 'Founders Day', date: addDays(monday, 2) });
    const leaveDates = { startDate: addDays(monday, 3), endDate: addDays(monday, 4) };
    await owner.api.post('/leave-requests', {
      employeeId: consultant.id,
      kind: 'vacation',
      ...leaveDates,
    });
    await signIn(consultant);
    await pressButton(page, t('timesheet:callout.open'));
  });

  scene('week with days off', async ({ page }) => {
    await expect(page.getByText(LONG_NAME)).toBeVisible();
  });

  scene('day over its clocked time', async ({ page, t }) => {
    await openTab(page, t('panes.day'));
    await expect(page.getByText(t('timesheet:day.entered'), { exact: true })).toBeVisible();
  });
});

scene('approved week', async ({ firm, project, consultant, page, signIn, t }) => {
  await firm.createApprovedWeek(consultant, project);
  await signIn(consultant);
  await page.goto(`/time?tab=week&date=${firm.lastWeekStart}`);
  await expect(page.getByText(t('timesheet:status.approved'), { exact: true })).toBeVisible();
});

scene('copy last week', async ({ firm, project, consultant, page, signIn, t }) => {
  const closedProject = await firm.createProject({ name: 'Harbour substation' });
  await firm.createAssignment(consultant, closedProject);
  await firm.createEntry(consultant, closedProject, { workDate: firm.lastWeekStart, hours: 2 });
  await firm.createDraftWeek(consultant, project, { dailyHours: [6, 8, 8.25, 8] });
  await firm.createEntry(consultant, project, { workDate: addDays(firm.weekStart, 1) });
  await firm.owner.api.patch(`/projects/${closedProject.id}`, { status: 'closed' });
  await signIn(consultant);
  await openTab(page, t('panes.week'));
  await pressButton(page, t('timesheet:copy.lastWeek'));
  await expect(page.getByText(t('timesheet:errors.project_not_active'))).toBeVisible();
});

scene('edit an entry', async ({ firm, project, consultant, page, signIn, t }) => {
  await firm.createEntry(consultant, project);
  await signIn(consultant);
  await openTab(page, t('panes.day'));
  await page.getByText('Site inspection').click();
  await expect(page.getByText(t('timesheet:delete.action'))).toBeVisible();
});

scene('empty day offline', async ({ consultant, page, signIn, t }) => {
  await signIn(consultant);
  await openTab(page, t('panes.day'));
  await expect(page.getByText(t('timesheet:day.empty.open.title'))).toBeVisible();
  await goOffline(page);
});

scene('week that nobody can decide', async ({ firm, project, page, signIn, t }) => {
  await firm.createAssignment(firm.owner, project);
  const dailyHours = [10.25, 8.75, 10.75, 8, 7.25, 11.5, 4.25];
  await firm.createDraftWeek(firm.owner, project, { weekStart: firm.weekStart, dailyHours });
  await signIn(firm.owner);
  await openTab(page, t('panes.week'));
  await expect(page.getByText(t('timesheet:noDecider.title'))).toBeVisible();
});

scene('submit warning', async ({ firm, project, consultant, page, signIn, t }) => {
  await firm.createEntry(consultant, project);
  await signIn(consultant);
  await openTab(page, t('panes.week'));
  await pressButton(page, t('timesheet:submit.action'));
  await expect(page.getByText(t('timesheet:submit.confirmAnyway'))).toBeVisible();
});

scene('all weeks', async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await openTab(page, t('panes.week'));
  await pressButton(page, t('timesheet:weeks.seeAll'));
  await expect(page.getByText(t('timesheet:weeks.title'))).toBeVisible();
});

scene('empty week', async ({ consultant, page, signIn, t }) => {
  await signIn(consultant);
  await openTab(page, t('panes.week'));
  await expect(page.getByText(t('timesheet:week.empty.notEntered'))).toBeVisible();
});

scene('loading', async ({ page, signIn, t }) => {
  await stubLoading(page, '/time-entries');
  await signIn(demoUsers.consultant);
  await openTab(page, t('panes.day'));
});

scene('failure', async ({ page, signIn, t }) => {
  await stubFailure(page, '/time-entries');
  await signIn(demoUsers.consultant);
  await openTab(page, t('panes.week'));
  await expect(page.getByText(t('states.loadFailed'))).toBeVisible();
});
