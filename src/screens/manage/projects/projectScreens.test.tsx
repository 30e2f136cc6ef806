import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildMe,
  createDeferred,
  createServer,
  fillField,
  page,
  pressButton,
  PREVIOUS_SCREEN_TEXT,
  problem,
  renderScreen,
} from '@dev/testing';
import { buildAssignment, buildPerformance, buildProject } from '@dev/testing/projectFixtures';

import { ProjectDetailScreen } from './ProjectDetailScreen';
import { ProjectEditorScreen } from './ProjectEditorScreen';
import { ProjectsScreen } from './ProjectsScreen';

const me = buildMe('manager');

describe('the projects list', () => {
  test('shows usage in words as well as colour', async () => {
    await renderScreen(ProjectsScreen, { me });

    expect(await screen.findByText('85 of 100 h')).toBeOnTheScreen();
    expect(screen.getByText('Near budget')).toBeOnTheScreen();
  });

  test('shows hours alone for a project without a budget', async () => {
    const project = buildProject({ budgetHours: null, usagePercent: null, usageLevel: 'normal' });
    const server = createServer().on('get', '/projects', () => page([project]));
    await renderScreen(ProjectsScreen, { me, server });

    expect(await screen.findByText('85 h approved')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  test('offers to create the first project', async () => {
    const server = createServer().on('get', '/projects', () => page([]));
    const { navigations } = await renderScreen(ProjectsScreen, { me, server });
    await screen.findByText('No projects yet');

    await pressButton('Create project');

    expect(navigations).toEqual([{ name: 'ProjectEditor' }]);
  });

  test('opens a project without waiting for the server', async () => {
    const server = createServer()
      .on('get', '/projects/{id}', () => createDeferred().promise)
      .on('get', '/projects/{id}/performance', () => createDeferred().promise);
    await renderScreen(ProjectsScreen, {
      me,
      server,
      screens: { ProjectDetail: ProjectDetailScreen },
    });

    await pressButton(/Refinery turnaround/);

    expect(screen.getByText('of 100 h')).toBeOnTheScreen();
  });
});

describe('the project detail', () => {
  async function renderDetail(performance = buildPerformance(), server = createServer()) {
    server.on('get', '/projects/{id}/performance', () => performance);
    await renderScreen(ProjectDetailScreen, { me, server, params: { projectId: 'project-1' } });
    await screen.findByText('Weekly hours');
  }

  test('a tapped bar shows its values', async () => {
    await renderDetail();

    await pressButton('6 – 12 January 2025: 45 h approved');

    expect(screen.getByText('6 – 12 Jan 2025')).toBeOnTheScreen();
    expect(screen.getByText('45 h approved')).toBeOnTheScreen();
  });

  test('the chart pages to earlier weeks', async () => {
    const earlierWeek = { weekStart: '2024-11-25', usedHours: 12, pendingHours: 0 };
    await renderDetail(buildPerformance({ weeks: [earlierWeek, ...buildPerformance().weeks] }));

    await pressButton('Earlier weeks');

    expect(screen.getByText('12 h approved')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Earlier weeks' })).toBeDisabled();
  });

  test.each([
    ['projected', '2099-01-21', 'Runs out about 21 Jan 2099'],
    ['insufficient_history', null, 'Too early for a forecast'],
    ['exhausted', null, 'Pending hours use up the rest'],
  ])('the forecast status %s has a text', async (status, exhaustionDate, expected) => {
    await renderDetail(
      buildPerformance({ forecast: { status, exhaustionDate, weeklyHours: null } }),
    );

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('closing asks first', async () => {
    const server = createServer().on('patch', '/projects/{id}', () =>
      buildProject({ status: 'closed' }),
    );
    await renderDetail(undefined, server);

    await pressButton('Project actions');
    await pressButton('Close project');
    await screen.findByText('Close this project?');
    expect(server.getRequests('patch', '/projects/{id}')).toHaveLength(0);
    await pressButton('Close it');

    expect(await screen.findByText('Project closed')).toBeOnTheScreen();
    expect(server.getRequests('patch', '/projects/{id}')[0].body).toEqual({ status: 'closed' });
  });

  test('a project without hours is deleted after a confirmation', async () => {
    const server = createServer()
      .on('get', '/projects/{id}', () => buildProject({ usedHours: 0, pendingHours: 0 }))
      .on('delete', '/projects/{id}', () => undefined);
    await renderDetail(undefined, server);

    await pressButton('Project actions');
    await pressButton('Delete project');
    await pressButton('Delete');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
    expect(server.getRequests('delete', '/projects/{id}')).toHaveLength(1);
  });

  test('HR reads assignments and gets no actions', async () => {
    const server = createServer().on('get', '/assignments', () =>
      page([buildAssignment({ hourlyRate: undefined })]),
    );
    const params = { projectId: 'project-1', tab: 'assignments' };
    await renderScreen(ProjectDetailScreen, { me: buildMe('hr'), server, params });

    expect(await screen.findByText('Engineer · Day shift')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Assign people|Project actions|Jonas/ }),
    ).toBeNull();
  });
});

describe('the project editor', () => {
  const params = { projectId: 'project-1' };

  test('an edit sends only what changed', async () => {
    const server = createServer().on('patch', '/projects/{id}', () => buildProject());
    await renderScreen(ProjectEditorScreen, { me, server, params });

    await fillField('Budget', '1200,5');
    await pressButton('Save');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
    expect(server.getRequests('patch', '/projects/{id}')[0].body).toEqual({ budgetHours: 1200.5 });
  });

  test('a budget with a thousands separator is refused', async () => {
    await renderScreen(ProjectEditorScreen, { me, params });

    await fillField('Budget', '1,200');
    await pressButton('Save');

    expect(await screen.findByText(/without thousands separators/)).toBeOnTheScreen();
  });

  test('a taken code is shown beside its field', async () => {
    const errors = [{ field: 'code', code: 'project_code_taken' }];
    const server = createServer().on('patch', '/projects/{id}', () =>
      problem(409, 'project_code_taken', { errors }),
    );
    await renderScreen(ProjectEditorScreen, { me, server, params });

    await fillField('Code', 'HB-110');
    await pressButton('Save');

    expect(await screen.findByText('Another project has this code.')).toBeOnTheScreen();
  });

  test('another client clears the location', async () => {
    const server = createServer()
      .on('get', '/projects/{id}', () =>
        buildProject({ clientCompanyId: 'client-2', clientCompanyName: 'Halden Ports' }),
      )
      .on('patch', '/projects/{id}', () => buildProject());
    await renderScreen(ProjectEditorScreen, { me, server, params });

    await pressButton('Client company');
    await userEvent.press(await screen.findByRole('radio', { name: 'Norvale Energy' }));
    await pressButton('Save');

    await waitFor(() => expect(server.getRequests('patch', '/projects/{id}')).toHaveLength(1));
    expect(server.getRequests('patch', '/projects/{id}')[0].body).toEqual({
      clientCompanyId: 'client-1',
      workLocationId: null,
    });
  });
});
