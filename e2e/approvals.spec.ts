import { expect, fillField, goOffline, openTab, pressButton, test } from './support';

test('acceptance check 7: an approved week of 40 h is read-only and counts as used', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
  openPage,
}) => {
  await firm.createDraftWeek(consultant, project);
  const lastMondayPath = `/time?tab=day&date=${firm.lastWeekStart}`;
  await signIn(consultant);
  await pressButton(page, 'Open week');
  await pressButton(page, 'Submit');
  await pressButton(page, 'Submit week');
  await expect(page.getByText('Week submitted')).toBeVisible();

  const managerPage = await openPage(firm.owner);
  await openTab(managerPage, 'Manage');
  await pressButton(managerPage, new RegExp(consultant.fullName));
  await pressButton(managerPage, 'Approve');

  await expect(managerPage.getByText('Nothing to approve')).toBeVisible();
  await openTab(managerPage, 'Projects');
  await expect(managerPage.getByText('40 of 100 h')).toBeVisible();
  await page.goto(lastMondayPath);
  await expect(page.getByText('Olivia Owens approved this week. It is locked.')).toBeVisible();
  await expect(page.getByText('Site inspection')).toBeVisible();
  await expect(page.getByRole('button', { name: /Site inspection|Add entry/ })).toHaveCount(0);
});

test('acceptance check 8: rejecting needs a comment, and lets the employee edit', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
  openPage,
}) => {
  const { id } = await firm.createSubmittedWeek(consultant, project);
  const getReport = () => consultant.api.get(`/time-reports/${id}`);
  await signIn(firm.owner);
  await openTab(page, 'Manage');
  await pressButton(page, new RegExp(consultant.fullName));

  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject week');
  await expect(page.getByText('Write a comment that says what to change.')).toBeVisible();
  expect(await getReport()).toMatchObject({ status: 'submitted' });

  await fillField(page, 'Comment', 'Monday was a half day.');
  await pressButton(page, 'Reject week');
  await expect(page.getByText('Nothing to approve')).toBeVisible();

  const employeePage = await openPage(consultant);
  await employeePage.goto(`/time?tab=day&date=${firm.lastWeekStart}`);
  await expect(employeePage.getByText('Monday was a half day.')).toBeVisible();
  await pressButton(employeePage, /Site inspection/);
  await fillField(employeePage, 'Hours', '4');
  await pressButton(employeePage, 'Save');
  await expect.poll(getReport).toMatchObject({ status: 'rejected', totalHours: 36 });
});

test('an approver without the manager role decides one report after another', async ({
  firm,
  project,
  page,
  signIn,
}) => {
  const approver = await firm.createEmployee({ fullName: 'Priya Nair' });
  for (const fullName of ['Amara Diallo', 'Ben Whitaker']) {
    const employee = await firm.createEmployee({ fullName, approverId: approver.id });
    await firm.createAssignment(employee, project);
    await firm.createSubmittedWeek(employee, project, { dailyHours: [8] });
  }
  await signIn(approver);
  await openTab(page, 'Manage');
  await pressButton(page, /Amara Diallo/);

  await pressButton(page, 'Approve');
  await expect(page.getByText('Approved the week of Amara Diallo')).toBeVisible();
  await pressButton(page, 'Approve');

  await expect(page.getByText('Approved the week of Ben Whitaker')).toBeVisible();
  await expect(page.getByText('Nothing to approve')).toBeVisible();
});

test('approving a selection skips and names a report that was decided meanwhile', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  const colleague = await firm.createEmployee({ fullName: 'Dana Weber' });
  await firm.createAssignment(colleague, project);
  await firm.createSubmittedWeek(consultant, project, { dailyHours: [8] });
  const { id, version } = await firm.createSubmittedWeek(colleague, project, { dailyHours: [6] });
  await signIn(firm.owner);
  await openTab(page, 'Manage');
  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: consultant.fullName }).click();
  await page.getByRole('checkbox', { name: colleague.fullName }).click();
  await firm.owner.api.post(`/time-reports/${id}/reject`, { version, comment: 'Check Monday' });

  await pressButton(page, 'Approve 2');
  await pressButton(page, 'Approve');

  await expect(page.getByRole('dialog').last()).toContainText(
    /1 of 2 approved.*Dana Weber.*Skipped.*already been decided/,
  );
  expect(await firm.owner.api.get(`/projects/${project.id}/performance`)).toMatchObject({
    usedHours: 8,
    pendingHours: 0,
  });
});

test('approving offline says "You are offline" and decides nothing', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  const { id } = await firm.createSubmittedWeek(consultant, project, { dailyHours: [8] });
  await signIn(firm.owner);
  await page.goto(`/reports/${id}`);
  await expect(page.getByText('Difference')).toBeVisible();
  await goOffline(page);

  await pressButton(page, 'Approve');

  await expect(page.getByRole('alert')).toContainText('You are offline');
  expect(await firm.owner.api.get(`/time-reports/${id}`)).toMatchObject({ status: 'submitted' });
});
