import { screen, userEvent } from '@testing-library/react-native';

import {
  buildMe,
  createServer,
  fillField,
  page,
  pickDateTime,
  pressButton,
  PREVIOUS_SCREEN_TEXT,
  problem,
  renderScreen,
} from '@dev/testing';
import { buildAssignment } from '@dev/testing/projectFixtures';

import { AssignmentEditorScreen } from './AssignmentEditorScreen';

const NO_WARNINGS = { overlaps: [], leave: [], uncoveredHours: 0 };
const JONAS = {
  id: 'employee-jonas',
  fullName: 'Jonas Okafor',
  defaultWorkPeriodId: 'period-1',
  defaultWorkPeriodName: 'Day shift',
};
const ELENA = { id: 'employee-elena', fullName: 'Elena Rossi' };
const STORED = { assignmentId: 'assignment-1' };

async function renderEditor(params, warnings = {}) {
  const server = createServer()
    .on('get', '/employees', () => page([JONAS, ELENA]))
    .on('get', '/employees/{id}', () => JONAS)
    .on('get', '/assignments/{id}', () => buildAssignment())
    .on('post', '/assignments/check', () => ({ ...NO_WARNINGS, ...warnings }))
    .on('post', '/assignments/batch', () => page([]))
    .on('patch', '/assignments/{id}', () => buildAssignment())
    .on('post', '/assignments/{id}/change-rate', () => buildAssignment());
  await renderScreen(AssignmentEditorScreen, { me: buildMe('manager'), server, params });
  return server;
}

async function saveAndLeave(label = 'Save') {
  await pressButton(label);
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
}

test('several people are assigned at once, with the usual work period of the first', async () => {
  const server = await renderEditor({ projectId: 'project-1', date: '2025-02-03' });

  await pressButton('People');
  await userEvent.press(await screen.findByRole('checkbox', { name: /Jonas/ }));
  await userEvent.press(screen.getByRole('checkbox', { name: /Elena/ }));
  await pressButton('Done');
  await fillField('Role', 'Inspector');
  await fillField('Hourly rate', '90,50');
  await saveAndLeave();

  expect(server.getRequests('post', '/assignments/batch')[0].body).toEqual({
    projectId: 'project-1',
    employeeIds: [JONAS.id, ELENA.id],
    role: 'Inspector',
    workPeriodId: 'period-1',
    startDate: '2025-02-03',
    endDate: null,
    hourlyRate: '90.50',
  });
});

test('leave is a warning that must be confirmed', async () => {
  const leave = [
    {
      employeeName: 'Jonas Okafor',
      startDate: '2025-02-10',
      endDate: '2025-02-14',
      approved: true,
    },
  ];
  const server = await renderEditor({ projectId: 'project-1', employeeId: JONAS.id }, { leave });
  await screen.findByText('Jonas Okafor is on leave 10 – 14 Feb 2025.');

  await fillField('Role', 'Inspector');
  await pressButton('Save');
  await screen.findByText('Save this assignment?');
  expect(server.getRequests('post', '/assignments/batch')).toHaveLength(0);
  await saveAndLeave('Save anyway');

  expect(server.getRequests('post', '/assignments/batch')).toHaveLength(1);
});

test('an overlapping shift is a warning that names the other project', async () => {
  const overlaps = [
    { employeeName: 'Jonas Okafor', projectName: 'Harbour substation', firstDate: '2025-02-10' },
  ];

  await renderEditor({ projectId: 'project-1', employeeId: JONAS.id }, { overlaps });

  expect(
    await screen.findByText(
      'Jonas Okafor has overlapping shifts on Harbour substation from 10 Feb 2025.',
    ),
  ).toBeOnTheScreen();
});

test('shortening says that recorded hours stay', async () => {
  await renderEditor(STORED, { uncoveredHours: 16 });

  await pickDateTime('End date', '2024-06-28');

  expect(await screen.findByText(/^16 h recorded outside these dates will stay/)).toBeOnTheScreen();
});

test('a new rate applies from the chosen date', async () => {
  const server = await renderEditor(STORED);

  await fillField('Hourly rate', '95');
  await pickDateTime('New rate applies from', '2025-03-01');
  await saveAndLeave();

  expect(server.getRequests('post', '/assignments/{id}/change-rate')[0].body).toEqual({
    effectiveDate: '2025-03-01',
    hourlyRate: '95',
  });
  expect(server.getRequests('patch', '/assignments/{id}')).toHaveLength(0);
});

test('a new rate and other changes are saved in one request', async () => {
  const server = await renderEditor(STORED);

  await fillField('Role', 'Lead');
  await fillField('Hourly rate', '95');
  await saveAndLeave();

  expect(server.getRequests('post', '/assignments/{id}/change-rate')).toMatchObject([
    { body: { role: 'Lead', hourlyRate: '95' } },
  ]);
  expect(server.getRequests('patch', '/assignments/{id}')).toHaveLength(0);
});

test('a new rate without a date corrects every day', async () => {
  const server = await renderEditor(STORED);

  await fillField('Hourly rate', '95');
  await pressButton('Clear New rate applies from');
  await saveAndLeave();

  expect(server.getRequests('patch', '/assignments/{id}')[0].body).toEqual({ hourlyRate: '95' });
});

test('an assignment with hours stays, with the reason', async () => {
  const server = await renderEditor(STORED);
  server.on('delete', '/assignments/{id}', () => problem(409, 'assignment_has_hours'));

  await pressButton('Remove assignment');
  await pressButton('Remove');

  expect(await screen.findByText(/Give it an end date instead/)).toBeOnTheScreen();
});

test('removing an edited assignment leaves without asking to discard', async () => {
  const server = await renderEditor(STORED);
  server.on('delete', '/assignments/{id}', () => undefined);
  await fillField('Role', 'Lead');

  await pressButton('Remove assignment');
  await pressButton('Remove');

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});
