import {
  chooseFile,
  chooseOption,
  createTextFile,
  expect,
  fillField,
  openTab,
  pickDateOrTime,
  pressButton,
  test,
} from './support';

test('HR registers a client and its work location', async ({
  firm,
  page,
  signIn,
  openAdminRow,
}) => {
  await signIn(firm.owner);
  await openAdminRow('Client companies');
  await pressButton(page, 'Add first');
  await fillField(page, 'Name', 'Halden Steel');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /Halden Steel/ })).toBeVisible();

  await pressButton(page, 'Back');
  await openAdminRow('Work locations');
  await pressButton(page, 'Add first');
  await fillField(page, 'Name', 'Rolling mill');
  await chooseOption(page, 'Client company', 'Halden Steel');
  await fillField(page, 'Coordinates', `23°33'00.0"S 46°37'30.0"W`);
  await chooseOption(page, 'Time zone', 'Sao Paulo', { searchText: 'são paulo' });
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Rolling mill/ })).toContainText('Within 300 m');
  expect(await firm.owner.api.get('/work-locations')).toMatchObject({
    items: [{ latitude: -23.55, longitude: -46.625, timeZone: 'America/Sao_Paulo' }],
  });
});

test('the first steps lead to a work period and count it', async ({
  firm,
  page,
  signIn,
  openAdminRow,
}) => {
  await signIn(firm.owner);
  await openTab(page, 'Admin');
  await pressButton(page, /^Add a work period/);
  await fillField(page, 'Name', 'Night shift');
  await pickDateOrTime(page, 'Start', '22:00');
  await pickDateOrTime(page, 'End', '06:00');
  await pressButton(page, 'Save');

  await expect(page.getByText('1 of 5 done')).toBeVisible();
  await openAdminRow('Work periods');
  await expect(page.getByRole('button', { name: /Night shift/ })).toContainText('Overnight');
});

test('the first steps end with the first assignment', async ({ firm, page, signIn }) => {
  const period = await firm.getDefaultWorkPeriod();
  const client = await firm.getDefaultClient();
  await firm.inviteEmployee({ fullName: 'Carl Jensen', defaultWorkPeriodId: period.id });
  await signIn(firm.owner);
  await openTab(page, 'Admin');

  await pressButton(page, /^Create a project/);
  await fillField(page, 'Name', 'Mill retrofit');
  await fillField(page, 'Code', 'HS-1');
  await chooseOption(page, 'Client company', String(client.name));
  await pressButton(page, 'Save');
  await expect(page.getByRole('tab', { name: 'Assignments' })).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, /^Assign someone/);
  await chooseOption(page, 'Project', 'Mill retrofit');
  await pressButton(page, 'People');
  await page.getByRole('checkbox', { name: 'Carl Jensen' }).click();
  await pressButton(page, 'Done');
  await fillField(page, 'Role', 'Engineer');
  await pressButton(page, 'Save');

  await expect(page.getByText('Places and time')).toBeVisible();
  await expect(page.getByText('Set up your firm')).toBeHidden();
});

test("HR ticks a country's holidays, and a second import adds nothing", async ({
  firm,
  page,
  signIn,
  openAdminRow,
}) => {
  await signIn(firm.owner);
  await openAdminRow('Holidays');
  await pressButton(page, 'Add first');
  await pressButton(page, "A country's public holidays");
  await chooseOption(page, 'Country', 'Spain', { searchText: 'spain' });
  await page.getByRole('checkbox', { name: 'Día de Reyes' }).click();
  await pressButton(page, 'Add 9 holidays');
  await expect(page.getByRole('button', { name: /Año Nuevo/ })).toBeVisible();

  await pressButton(page, 'Add holidays');
  await pressButton(page, "A country's public holidays");
  await chooseOption(page, 'Country', 'Spain', { searchText: 'spain' });

  await expect(page.getByText('Already added').first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add 1 holiday' })).toBeVisible();
});

test('HR imports a calendar file for one location', async ({
  firm,
  page,
  signIn,
  openAdminRow,
}) => {
  await firm.createLocation({ name: 'Rolling mill' });
  const calendar =
    'BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART;VALUE=DATE:20200810\nDTEND;VALUE=DATE:20200812\n' +
    'RRULE:FREQ=YEARLY\nSUMMARY:Furnace overhaul\nEND:VEVENT\nEND:VCALENDAR\n';
  await signIn(firm.owner);
  await openAdminRow('Holidays');
  await pressButton(page, 'Add first');
  await pressButton(page, 'From a calendar file (.ics)');

  await chooseFile(page, 'Calendar file', createTextFile('mill.ics', calendar));
  await chooseOption(page, 'Applies to', 'Rolling mill');
  await pressButton(page, 'Add 2 holidays');

  await expect(page.getByRole('button', { name: /Furnace overhaul.*Rolling mill/ })).toHaveCount(2);
});

test('an unused location is deleted, and its client is refused until then', async ({
  firm,
  page,
  signIn,
  openAdminRow,
}) => {
  const location = await firm.createLocation({ name: 'Rolling mill' });
  async function deleteRecord(name: string): Promise<void> {
    await pressButton(page, new RegExp(name));
    await pressButton(page, 'Delete');
    await page.getByText('Delete', { exact: true }).click();
  }
  await signIn(firm.owner);

  await openAdminRow('Client companies');
  await deleteRecord(String(location.clientCompanyName));
  await expect(page.getByText(/This client has work locations/)).toBeVisible();

  await page.goto('/work-locations');
  await deleteRecord('Rolling mill');
  await expect(page.getByText('No work locations yet')).toBeVisible();
});
