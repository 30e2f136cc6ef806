import { act, screen, userEvent, within } from '@testing-library/react-native';

import { invalidateResources } from '@/lib/query/queryClient';
import {
  buildMe,
  createDevice,
  createServer,
  fillField,
  flushUpdates,
  page,
  pickDateTime,
  pressButton,
  PREVIOUS_SCREEN_TEXT,
  problem,
  renderScreen,
} from '@dev/testing';
import {
  buildAdminSummary,
  buildClientCompany,
  buildHoliday,
  buildWorkLocation,
  buildWorkPeriod,
} from '@dev/testing/organizationFixtures';

import { AdminHomeScreen } from '../AdminHomeScreen';
import { ClientCompaniesScreen } from './ClientCompaniesScreen';
import { ClientCompanyEditorScreen } from './ClientCompanyEditorScreen';
import { FirmSettingsScreen } from './FirmSettingsScreen';
import { HolidayEditorScreen } from './HolidayEditorScreen';
import { HolidayImportScreen } from './HolidayImportScreen';
import { WorkLocationEditorScreen } from './WorkLocationEditorScreen';
import { WorkPeriodEditorScreen } from './WorkPeriodEditorScreen';

const me = buildMe('owner');

async function toggleCheckbox(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
  await flushUpdates();
}

describe('Admin home', () => {
  const newFirm = buildAdminSummary({
    employeeCount: 1,
    clientCompanyCount: 0,
    workPeriodCount: 1,
    projectCount: 0,
    assignmentCount: 0,
  });

  test('a firm with an assignment sees counts and no first steps', async () => {
    await renderScreen(AdminHomeScreen, { me });

    const row = screen.getByRole('button', { name: /Work locations/ });
    expect(await within(row).findByText('9')).toBeOnTheScreen();
    expect(screen.queryByText('Set up your firm')).not.toBeOnTheScreen();
  });

  test('a first step opens its editor', async () => {
    const server = createServer().on('get', '/admin-summary', () => newFirm);
    const { navigations } = await renderScreen(AdminHomeScreen, { me, server });

    await pressButton(/Add a client/);

    expect(screen.getByText('1 of 5 done')).toBeOnTheScreen();
    expect(navigations).toEqual([{ name: 'ClientCompanyEditor' }]);
  });

  test('the last step is confirmed, with holidays as the next action', async () => {
    const server = createServer().on('get', '/admin-summary', () => newFirm);
    const { navigations } = await renderScreen(AdminHomeScreen, { me, server });
    await screen.findByText('Set up your firm');

    server.on('get', '/admin-summary', () => ({ ...newFirm, assignmentCount: 1, holidayCount: 0 }));
    await act(() => invalidateResources('assignments'));
    expect(await screen.findByText('Your firm is set up')).toBeOnTheScreen();
    await pressButton('Add');

    expect(navigations).toEqual([{ name: 'Holidays' }]);
  });

  test('a step whose form needs an earlier record names that step', async () => {
    const server = createServer().on('get', '/admin-summary', () => newFirm);
    await renderScreen(AdminHomeScreen, { me, server });

    expect(await screen.findByText('After step 2.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Create a project/ })).not.toBeOnTheScreen();
  });
});

describe('clients', () => {
  const screens = { ClientCompanyEditor: ClientCompanyEditorScreen };

  test('an empty list offers "Add first"', async () => {
    const server = createServer().on('get', '/client-companies', () => page([]));
    const { navigations } = await renderScreen(ClientCompaniesScreen, { me, server });

    await pressButton('Add first');

    expect(navigations).toMatchObject([{ name: 'ClientCompanyEditor' }]);
  });

  test('the editor opens from the list without a request', async () => {
    const { server } = await renderScreen(ClientCompaniesScreen, { me, screens });

    await pressButton(/Norvale Energy/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Norvale Energy');
    expect(server.getRequests('get', '/client-companies/{id}')).toEqual([]);
  });

  test('deleting a client in use says why it stays', async () => {
    const server = createServer()
      .on('get', '/client-companies/{id}', () => buildClientCompany())
      .on('delete', '/client-companies/{id}', () => problem(409, 'in_use_by_work_locations'));
    const params = { clientCompanyId: 'client-1' };
    await renderScreen(ClientCompanyEditorScreen, { me, server, params });

    await pressButton('Delete');
    await userEvent.press(await screen.findByText('Delete'));

    expect(await screen.findByText(/This client has work locations/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('work location editor', () => {
  const params = { workLocationId: 'location-1' };

  function createLocationServer() {
    return createServer()
      .on('get', '/work-locations/{id}', () => buildWorkLocation())
      .on('patch', '/work-locations/{id}', () => buildWorkLocation());
  }

  test("the phone's position is saved", async () => {
    const server = createLocationServer();
    await renderScreen(WorkLocationEditorScreen, { me, server, params });

    await pressButton('Use my current position');
    await pressButton('Save');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
    expect(server.getRequests('patch', '/work-locations/{id}')).toMatchObject([
      { body: { latitude: 52.52, longitude: 13.405, radiusM: 300, timeZone: null } },
    ]);
  });

  test('a blocked location permission leads to the settings', async () => {
    const device = createDevice({ locationPermission: 'blocked', promptAnswer: 'blocked' });
    await renderScreen(WorkLocationEditorScreen, { me, device });

    await pressButton('Use my current position');
    await pressButton('Open settings');

    expect(device.openedSettingsCount).toBe(1);
  });

  test('unreadable coordinates are not saved', async () => {
    const server = createLocationServer();
    await renderScreen(WorkLocationEditorScreen, { me, server, params });

    await fillField('Coordinates', '48,1');
    await pressButton('Save');

    expect(await screen.findByText(/Enter latitude, then longitude/)).toBeOnTheScreen();
    expect(server.getRequests('patch', '/work-locations/{id}')).toEqual([]);
  });

  test("the firm's only client is preselected, which is no change to discard", async () => {
    const server = createServer().on('get', '/client-companies', () =>
      page([buildClientCompany()]),
    );
    await renderScreen(WorkLocationEditorScreen, { me, server });

    expect(await screen.findByText('Norvale Energy')).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  });

  test('a firm without clients is offered to add one', async () => {
    const server = createServer().on('get', '/client-companies', () => page([]));
    const { navigations } = await renderScreen(WorkLocationEditorScreen, { me, server });

    await userEvent.press(await screen.findByText('Add a client company'));

    expect(navigations).toEqual([{ name: 'ClientCompanyEditor' }]);
  });
});

describe('work period editor', () => {
  test('weekdays and a target with a decimal comma are saved', async () => {
    const server = createServer().on('post', '/work-periods', () => buildWorkPeriod());
    await renderScreen(WorkPeriodEditorScreen, { me, server });

    await fillField('Name', 'Late week');
    await toggleCheckbox('Monday');
    await toggleCheckbox('Saturday');
    await fillField('Daily target', '7,5');
    await pressButton('Save');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
    expect(server.getRequests('post', '/work-periods')).toMatchObject([
      { body: { weekdays: [2, 3, 4, 5, 6], dailyTargetHours: 7.5, breakMinutes: 60 } },
    ]);
  });

  test('a break as long as the shift is refused', async () => {
    await renderScreen(WorkPeriodEditorScreen, { me });

    await fillField('Break', '540');
    await pressButton('Save');

    expect(await screen.findByText('The break must be shorter than the shift.')).toBeOnTheScreen();
  });
});

describe('holiday import', () => {
  const params = { source: 'file', year: 2027 };
  const pickedFile = { uri: 'file:///a.ics', name: 'a.ics', mimeType: 'text/calendar', size: 90 };

  test('only ticked days that are not holidays yet are sent', async () => {
    const holidays = [
      { date: '2027-01-01', name: 'New Year' },
      { date: '2027-05-01', name: 'Labour Day' },
      { date: '2027-12-24', name: '' },
    ];
    const server = createServer()
      .on('get', '/holidays', () => page([buildHoliday({ date: '2027-01-01' })]))
      .on('post', '/holiday-previews', () => ({ holidays }))
      .on('post', '/holiday-imports', () => ({ createdCount: 1 }));
    const device = createDevice({ pickedFile });
    await renderScreen(HolidayImportScreen, { me, server, device, params });

    await pressButton('Calendar file');
    await toggleCheckbox('Labour Day');
    await pressButton('Add 1 holiday');

    expect(server.getRequests('post', '/holiday-imports')).toMatchObject([
      { body: { workLocationId: null, holidays: [{ date: '2027-12-24', name: 'Holiday' }] } },
    ]);
  });

  test('a refused file shows the cause', async () => {
    const server = createServer().on('post', '/holiday-previews', () =>
      problem(422, 'calendar_encoding'),
    );
    const device = createDevice({ pickedFile });
    await renderScreen(HolidayImportScreen, { me, server, device, params });

    await pressButton('Calendar file');

    expect(await screen.findByText(/isn't saved as UTF-8/)).toBeOnTheScreen();
  });

  test('an oversized file is refused without an upload', async () => {
    const device = createDevice({ pickedFile: { ...pickedFile, size: 11 * 1024 * 1024 } });
    const { server } = await renderScreen(HolidayImportScreen, { me, device, params });

    await pressButton('Calendar file');

    expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(server.getRequests('post', '/holiday-previews')).toEqual([]);
  });
});

test("a saved holiday opens the list at the holiday's year", async () => {
  const server = createServer().on('post', '/holidays', () => buildHoliday());
  const { navigations } = await renderScreen(HolidayEditorScreen, { me, server });

  await fillField('Name', 'Founders day');
  await pickDateTime('Date', '2031-03-04');
  await pressButton('Save');

  expect(navigations).toEqual([{ name: 'Holidays', params: { year: 2031 } }]);
});

test('a refused currency change is explained beside the field', async () => {
  const errors = [{ field: 'currency', code: 'currency_in_use' }];
  const server = createServer().on('patch', '/firms/{id}', () =>
    problem(409, 'currency_in_use', { errors }),
  );
  await renderScreen(FirmSettingsScreen, { me, server });

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Hourly rates are set/);
});
