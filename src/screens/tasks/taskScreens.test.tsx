import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { applyProgress } from '@/utils/tasks';
import {
  buildMe,
  createDeferred,
  createDevice,
  createServer,
  fillField,
  flushUpdates,
  page,
  pressButton,
  problem,
  renderScreen,
  throwTimeout,
} from '@dev/testing';
import { buildTask } from '@dev/testing/taskFixtures';

import { MyTasksScreen } from './MyTasksScreen';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskEditorScreen } from './TaskEditorScreen';
import { TeamProgressScreen } from './TeamProgressScreen';

const params = { taskId: 'task-1' };

function createTaskServer(overrides) {
  let task = buildTask(overrides);
  return createServer()
    .on('get', '/tasks', ({ query }) =>
      page(Boolean(query.open) === (task.status !== 'done') ? [task] : []),
    )
    .on('get', '/tasks/{id}', () => task)
    .on('patch', '/tasks/{id}', ({ body }) => (task = applyProgress(task, body)));
}

function listPatches(server) {
  return server.getRequests('patch', '/tasks/{id}').map(({ body }) => body);
}

async function renderMyTasks(server, device) {
  await renderScreen(MyTasksScreen, { server, device });
  await screen.findByText('Calibrate probes');
}

async function swipeTask(translationX, state = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('task-swipe-task-1'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state, translationX },
    ]),
  );
  await flushUpdates();
}

describe('My tasks', () => {
  test('says "No tasks" when there are none', async () => {
    await renderScreen(MyTasksScreen);

    expect(await screen.findByText('No tasks')).toBeOnTheScreen();
  });

  test('leads a manager without tasks to Team progress', async () => {
    const { navigations } = await renderScreen(MyTasksScreen, { me: buildMe('manager') });

    await pressButton("See the team's tasks");

    expect(navigations).toEqual([
      { name: 'Tabs', params: { screen: 'Tasks', params: { tab: 'team' } } },
    ]);
  });

  test.each([
    [120, State.END, [{ status: 'done' }]],
    [-120, State.END, [{ status: 'blocked' }]],
    [40, State.END, []],
    [120, State.CANCELLED, []],
  ])('a swipe of %d points that ends in state %d sends %j', async (distance, state, expected) => {
    const server = createTaskServer();
    await renderMyTasks(server);

    await swipeTask(distance, state);

    expect(listPatches(server)).toEqual(expected);
  });

  test('a swipe shows before the answer, and rolls back when refused', async () => {
    const answer = createDeferred();
    await renderMyTasks(createTaskServer().on('patch', '/tasks/{id}', () => answer.promise));

    await swipeTask(120);
    expect(screen.queryByText('Calibrate probes')).toBeNull();
    answer.resolve(problem(403, 'forbidden'));

    expect(await screen.findByText("The task wasn't changed. Not allowed")).toBeOnTheScreen();
    expect(await screen.findByText('Calibrate probes')).toBeOnTheScreen();
  });

  test('Undo restores the status and the percent', async () => {
    const server = createTaskServer();
    await renderMyTasks(server);
    await swipeTask(120);

    await pressButton('Undo');

    expect(await screen.findByText('60%', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(listPatches(server).at(-1)).toEqual({ status: 'in_progress', percent: 60 });
  });

  test('the status button is the alternative to a swipe', async () => {
    const server = createTaskServer();
    await renderMyTasks(server);

    await pressButton('Change status of Calibrate probes');
    await userEvent.press(screen.getAllByRole('radio', { name: 'Blocked' }).at(-1));

    await waitFor(() => expect(listPatches(server)).toEqual([{ status: 'blocked' }]));
    await flushUpdates();
  });

  test('a filter without matches can be cleared', async () => {
    await renderMyTasks(createTaskServer());
    await userEvent.press(screen.getByRole('radio', { name: 'Blocked' }));

    await pressButton('Clear filters');

    expect(screen.getByText('Calibrate probes')).toBeOnTheScreen();
  });

  test('a deleted task leaves the list before the refetch answers', async () => {
    const server = createTaskServer().on('delete', '/tasks/{id}', () => undefined);
    const screens = { TaskDetail: TaskDetailScreen };
    await renderScreen(MyTasksScreen, { server, me: buildMe('manager'), screens });
    await pressButton(/^Calibrate probes, /);
    server.on('get', '/tasks', () => createDeferred().promise);

    await pressButton('Delete task');
    await pressButton('Delete');

    expect(await screen.findByText('No tasks')).toBeOnTheScreen();
  });

  test('a change made offline rolls back with a message', async () => {
    const device = createDevice();
    await renderMyTasks(createTaskServer(), device);
    await act(async () => device.setOnline(false));

    await swipeTask(120);

    expect(await screen.findByText("The task wasn't changed. You are offline")).toBeOnTheScreen();
    expect(await screen.findByText('Calibrate probes')).toBeOnTheScreen();
  });
});

describe('task detail', () => {
  test('quick taps on the percent control add up', async () => {
    const server = createTaskServer();
    await renderScreen(TaskDetailScreen, { server, params });

    await pressButton('Increase percent');
    await pressButton('Increase percent');

    expect(listPatches(server)).toEqual([{ percent: 65 }, { percent: 70 }]);
  });

  test('raising the percent starts a task that is to do', async () => {
    const server = createTaskServer({ status: 'todo', percent: 0 });
    await renderScreen(TaskDetailScreen, { server, params });

    await pressButton('Increase percent');

    expect(listPatches(server)).toEqual([{ percent: 5, status: 'in_progress' }]);
  });

  test("a colleague's task has no controls but the comment bar", async () => {
    await renderScreen(TaskDetailScreen, {
      server: createTaskServer({ assigneeId: 'other' }),
      params,
    });

    expect(await screen.findByLabelText('Write a comment')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /percent|Status|Edit task/ })).toBeNull();
  });

  test('a comment that was not sent is announced to screen readers', async () => {
    const server = createTaskServer().on('post', '/task-comments', throwTimeout);
    await renderScreen(TaskDetailScreen, { server, params });
    await fillField('Write a comment', 'Six are done');

    await pressButton('Send comment');

    await screen.findByText(/^Not sent/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Not sent/),
    );
  });

  test('its author edits a comment', async () => {
    let comment = {
      id: 'comment-1',
      authorId: buildMe().id,
      authorName: 'Ana Ribeiro',
      body: 'Five are done',
      createdAt: '2027-01-11T09:00:00Z',
      editedAt: null,
    };
    const server = createTaskServer()
      .on('get', '/task-comments', () => page([comment]))
      .on('patch', '/task-comments/{id}', ({ body }) => (comment = { ...comment, ...body }));
    await renderScreen(TaskDetailScreen, { server, params });

    await pressButton('Edit comment');
    await fillField(/^Comment/, 'Six are done');
    await pressButton('Save');

    expect(await screen.findByText('Six are done')).toBeOnTheScreen();
  });

  test('a retry sends the same comment id', async () => {
    const server = createTaskServer().on('post', '/task-comments', throwTimeout);
    await renderScreen(TaskDetailScreen, { server, params });
    await fillField('Write a comment', 'Six are done');

    await pressButton('Send comment');
    await pressButton('Send comment');

    const [attempt, retry] = server.getRequests('post', '/task-comments');
    expect(retry.body).toEqual({ id: attempt.body.id, taskId: 'task-1', body: 'Six are done' });
  });

  test('a comment corrected after a timeout replaces the stored attempt', async () => {
    const server = createTaskServer()
      .on('post', '/task-comments', throwTimeout)
      .on('patch', '/task-comments/{id}', ({ body }) => body);
    await renderScreen(TaskDetailScreen, { server, params });
    await fillField('Write a comment', 'Six are dnoe');
    await pressButton('Send comment');
    await screen.findByText(/^Not sent/);
    const [attempt] = server.getRequests('post', '/task-comments');
    server.on('post', '/task-comments', () => attempt.body);

    await fillField('Write a comment', 'Six are done');
    await pressButton('Send comment');

    await screen.findByText('Comment added');
    expect(server.getRequests('patch', '/task-comments/{id}')).toMatchObject([
      { path: { id: attempt.body.id }, body: { body: 'Six are done' } },
    ]);
  });
});

test('the editor sends only the changed fields', async () => {
  const server = createTaskServer().on('get', '/tasks/assignees', () => page([]));
  await renderScreen(TaskEditorScreen, { server, me: buildMe('manager'), params });

  await fillField('Estimate', '7,5');
  await pressButton('Save');

  await screen.findByText('Task saved');
  expect(listPatches(server)).toEqual([{ estimateHours: 7.5 }]);
});

test('each figure of Team progress opens its tasks', async () => {
  const project = { projectId: 'project-1', projectName: 'Compressor retrofit' };
  const progress = {
    ...project,
    statusCounts: { todo: 0, in_progress: 0, blocked: 2, done: 0 },
    overdueCount: 1,
    assignees: [
      { assigneeId: null, assigneeName: null, taskCount: 2, overdueCount: 0, averagePercent: 12.5 },
    ],
  };
  const server = createServer().on('get', '/tasks/progress', () => ({
    ...page([progress]),
    totals: { openCount: 2, overdueCount: 1, doneCount: 0 },
  }));
  const { navigations } = await renderScreen(TeamProgressScreen, {
    server,
    me: buildMe('manager'),
  });

  for (const name of ['Open: 2', '1 overdue', '2 blocked', /^Unassigned, 2 tasks, 13%/])
    await pressButton(name);

  expect(navigations.map((navigation) => navigation.params)).toEqual([
    { filter: 'open' },
    { ...project, filter: 'overdue' },
    { ...project, filter: 'blocked' },
    { ...project, assigneeId: null, assigneeName: 'Unassigned' },
  ]);
});
