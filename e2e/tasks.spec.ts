import type { Locator, Page } from '@playwright/test';

import {
  addDays,
  chooseOption,
  expect,
  fillField,
  goOffline,
  openTab,
  pressButton,
  test,
  type Firm,
  type Row,
  type User,
} from './support';

function createTask(firm: Firm, project: Row, assignee: User, fields: object = {}): Promise<Row> {
  return firm.owner.api.post('/tasks', {
    projectId: project.id,
    assigneeId: assignee.id,
    title: 'Calibrate probes',
    status: 'in_progress',
    percent: 60,
    ...fields,
  });
}

function getTaskRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}, `) });
}

test('acceptance check 10: only an open task due before today is counted as overdue', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  const dueDate = addDays(firm.today, -1);
  await createTask(firm, project, consultant, { title: 'Due yesterday', dueDate });
  await createTask(firm, project, consultant, { title: 'Due today', dueDate: firm.today });
  await createTask(firm, project, consultant, { title: 'Finished', dueDate, status: 'done' });
  await signIn(firm.owner);
  await openTab(page, 'Tasks');
  await openTab(page, 'Team progress');

  await expect(page.getByRole('button', { name: 'Overdue: 1' })).toBeVisible();
  await pressButton(page, '1 overdue');

  await expect(getTaskRow(page, 'Due yesterday')).toBeVisible();
  await expect(getTaskRow(page, '(Due today|Finished)')).toHaveCount(0);
});

test('a swipe marks a task done, and Undo restores it', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  const task = await createTask(firm, project, consultant);
  const loadTask = (): Promise<Row> => consultant.api.get(`/tasks/${task.id}`);
  await signIn(consultant);
  await openTab(page, 'Tasks');

  await getTaskRow(page, task.title).hover({ position: { x: 20, y: 20 } });
  const { x, y } = (await getTaskRow(page, task.title).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('No tasks')).toBeVisible();
  await expect.poll(loadTask).toMatchObject({ status: 'done', percent: 100 });

  await pressButton(page, 'Undo');
  await expect(getTaskRow(page, task.title)).toBeVisible();
  await expect.poll(loadTask).toMatchObject({ status: 'in_progress', percent: 60 });
});

test('a new task reaches its assignee, whose notification opens it', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
  openPage,
}) => {
  const consultantPage = await openPage(consultant);
  await openTab(consultantPage, 'Tasks');
  await expect(consultantPage.getByText('No tasks')).toBeVisible();

  await signIn(firm.owner);
  await openTab(page, 'Tasks');
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Tie-in permit');
  await chooseOption(page, 'Project', project.name);
  await chooseOption(page, 'Assignee', consultant.fullName);
  await pressButton(page, 'Save');

  await expect(getTaskRow(consultantPage, 'Tie-in permit')).toBeVisible();
  await pressButton(consultantPage, /^Notifications/);
  await pressButton(consultantPage, /New task/);
  await consultantPage.getByRole('radio', { name: '50%' }).click();
  await expect(page.getByRole('radio', { name: '50%' })).toBeChecked();
});

test('a comment survives failed sends and a restart, and is stored once', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  const task = await createTask(firm, project, consultant);
  await signIn(consultant);
  await page.goto(`/tasks/${task.id}`);
  const commentField = page.getByRole('textbox', { name: 'Write a comment' });
  await page.route('**/task-comments', (route) => route.abort());
  await commentField.fill('Six are done.');
  await pressButton(page, 'Send comment');
  await expect(page.getByText(/^Not sent/)).toBeVisible();

  // The second attempt is stored, but its answer is lost.
  await page.route('**/task-comments', (route) => route.fetch().then(() => route.abort()));
  await page.reload();
  await pressButton(page, 'Send comment');

  await expect(commentField).toHaveValue('');
  expect(await consultant.api.list(`/task-comments?taskId=${task.id}`)).toMatchObject([
    { body: 'Six are done.' },
  ]);
});

test('stored tasks are readable offline after a restart', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  const task = await createTask(firm, project, consultant, { description: 'Train B only.' });
  await signIn(consultant);
  await openTab(page, 'Tasks');
  await page.waitForFunction(
    (id) => Object.values(localStorage).some((value) => value.includes(id)),
    task.id,
  );
  await page.goto('/time');
  await expect(page.getByRole('tab', { name: 'Clock' })).toBeVisible();

  await goOffline(page);
  await openTab(page, 'Tasks');
  await getTaskRow(page, task.title).click();

  await expect(page.getByText('Train B only.')).toBeVisible();
});
