import { screen, userEvent } from '@testing-library/react-native';

import {
  buildMe,
  createDevice,
  createServer,
  fillField,
  flushUpdates,
  page,
  pressButton,
  PREVIOUS_SCREEN_TEXT,
  problem,
  renderScreen,
} from '@dev/testing';
import { buildEmployee, buildImport } from '@dev/testing/peopleFixtures';

import { EmployeeEditorScreen } from './EmployeeEditorScreen';
import { EmployeeImportScreen } from './EmployeeImportScreen';
import { EmployeesScreen } from './EmployeesScreen';
import { PermissionsScreen } from './PermissionsScreen';

const me = buildMe('owner');

function createPeopleServer(employee = buildEmployee()) {
  return createServer()
    .on('get', '/employees', () => page([employee]))
    .on('get', '/employees/{id}', () => employee)
    .on('patch', '/employees/{id}', () => employee);
}

async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

function listPatches(server) {
  return server.getRequests('patch', '/employees/{id}').map(({ body }) => body);
}

test('an expired invite is resent from the list', async () => {
  const employee = buildEmployee({ inviteStatus: 'expired' });
  const server = createPeopleServer(employee).on(
    'post',
    '/employees/{id}/resend-invite',
    () => employee,
  );
  await renderScreen(EmployeesScreen, { me, server });
  expect(await screen.findByText('Invite expired')).toBeOnTheScreen();

  await pressButton('Resend the invite to Inês Brandão');

  expect(await screen.findByText('Invite sent to ines@example.com')).toBeOnTheScreen();
});

test('a role is assigned from Permissions', async () => {
  const server = createPeopleServer();
  await renderScreen(PermissionsScreen, { me, server });

  await pressButton(/Inês Brandão/);
  await pressControl('checkbox', 'Manager');
  await pressButton('Save');

  expect(listPatches(server)).toEqual([{ roles: ['employee', 'manager'] }]);
});

test('HR confirms before removing their own HR role', async () => {
  const server = createPeopleServer(buildEmployee({ id: me.id, roles: ['employee', 'hr'] }));
  await renderScreen(PermissionsScreen, { me, server });

  await pressButton(/Inês Brandão/);
  await pressControl('checkbox', 'HR');
  await pressButton('Save');

  expect(await screen.findByText('Remove your own HR role?')).toBeOnTheScreen();
  expect(listPatches(server)).toEqual([]);
});

test('the form of a new employee leads to the import', async () => {
  const { navigations } = await renderScreen(EmployeeEditorScreen, {
    me,
    server: createPeopleServer(),
  });

  await pressButton('Import employees');

  expect(navigations).toEqual([{ name: 'EmployeeImport' }]);
});

describe('editor', () => {
  async function renderEditor(server) {
    await renderScreen(EmployeeEditorScreen, { me, server, params: { employeeId: 'employee-7' } });
    await screen.findByDisplayValue('Inês Brandão');
  }

  test('only the changed field is sent', async () => {
    const server = createPeopleServer();
    await renderEditor(server);

    await fillField('Phone', '555 0107');
    await pressButton('Save');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
    expect(listPatches(server)).toEqual([{ phone: '555 0107' }]);
  });

  test('a new e-mail address is sent after its confirmation', async () => {
    const server = createPeopleServer();
    await renderEditor(server);

    await fillField('E-mail', 'Ines@Example.org');
    await pressButton('Save');
    await pressButton('Change address');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
    expect(listPatches(server)).toEqual([{ email: 'ines@example.org' }]);
  });

  test('deactivation names unsubmitted hours and an open shift before it saves', async () => {
    const server = createPeopleServer().on('get', '/employees/{id}/deactivation-preview', () => ({
      unsubmittedHours: 12.5,
      openShiftStartedAt: '2027-01-14T12:00:00Z',
      approveeCount: 0,
    }));
    await renderEditor(server);

    await pressControl('switch', 'Active');
    await pressButton('Save');

    expect(
      await screen.findByText(/not submitted 12.5.h.*clocked in since 14 Jan.*waiting for them/),
    ).toBeOnTheScreen();
    expect(listPatches(server)).toEqual([]);
  });

  test('an inactive person is reactivated without a question', async () => {
    const server = createPeopleServer(buildEmployee({ active: false }));
    await renderEditor(server);

    await pressControl('switch', 'Active');
    await pressButton('Save');

    expect(await screen.findByText('Inês Brandão reactivated')).toBeOnTheScreen();
  });
});

describe('import', () => {
  async function chooseFile(server, size = 100) {
    const device = createDevice();
    device.pickedFile = { uri: 'file:///staff.csv', name: 'staff.csv', mimeType: 'text/csv', size };
    await renderScreen(EmployeeImportScreen, { me, server, device });
    await pressButton('Choose a file');
  }

  test('an invalid row shows its line and reason, and blocks the import', async () => {
    const errors = [{ field: 'hireDate', code: 'date_invalid', value: '31/02/2021' }];
    await chooseFile(
      createServer().on('post', '/employee-imports', () =>
        buildImport({ action: 'error', errors }),
      ),
    );

    expect(await screen.findByText(/Hire date: “31\/02\/2021” isn't a date/)).toBeOnTheScreen();
    expect(screen.getByText(/^Line 2/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('the import follows its preview', async () => {
    const server = createServer().on('post', '/employee-imports', () => buildImport());
    await chooseFile(server);

    await pressButton('Import 1 employee');

    expect(await screen.findByText('Import finished: 1 new, 0 changed')).toBeOnTheScreen();
    expect(server.getRequests('post', '/employee-imports').map(({ query }) => query)).toEqual([
      { dryRun: true },
      { dryRun: false },
    ]);
  });

  test('a refused file names its cause', async () => {
    await chooseFile(
      createServer().on('post', '/employee-imports', () => problem(422, 'import_legacy_format')),
    );

    expect(await screen.findByText(/old \.xls file/)).toBeOnTheScreen();
  });

  test('an oversized file is not uploaded', async () => {
    const server = createServer();
    await chooseFile(server, 11 * 1024 * 1024);

    expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(server.getRequests('post', '/employee-imports')).toEqual([]);
  });
});
