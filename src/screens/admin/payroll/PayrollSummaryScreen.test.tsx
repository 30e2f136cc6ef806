import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getFormatters } from '@/lib/i18n/formatters';
import {
  buildMe,
  createDeferred,
  createDevice,
  createServer,
  file,
  page,
  pickDateTime,
  pressButton,
  problem,
  renderScreen,
} from '@dev/testing';
import { buildPayrollRow } from '@dev/testing/payrollFixtures';

import { PayrollSummaryScreen } from './PayrollSummaryScreen';

function createPayrollServer(rows = [buildPayrollRow()]) {
  return createServer()
    .on('get', '/payroll-summary', ({ query: { from, to } }) => ({ ...page(rows), from, to }))
    .on('get', '/payroll-summary/export', () => file('text/csv', 'Employee'));
}

function renderSummary(server, device = createDevice()) {
  return renderScreen(PayrollSummaryScreen, { server, device, me: buildMe('hr') });
}

function getLastQuery(server) {
  return server.getRequests('get', '/payroll-summary').at(-1).query;
}

async function choosePeriod(from, to) {
  await pressButton('Choose dates');
  await pickDateTime('From', from);
  await pickDateTime('To', to);
  await pressButton('Show');
}

test("a leaver's card shows hours, extra hours and leave", async () => {
  const row = buildPayrollRow({
    approvedHours: 1250.25,
    holidayHours: 6.5,
    deactivatedOn: '2027-01-05',
    leaveDays: { vacation: 0, sick: 2, other: 0 },
  });

  await renderSummary(createPayrollServer([row]));

  expect(await screen.findByLabelText('Approved: 1,250.25 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('On holidays: 6.5 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sick leave: 2 days')).toBeOnTheScreen();
  expect(screen.getByText('Left 5 Jan 2027')).toBeOnTheScreen();
});

test('a person without a target or entries has no figures', async () => {
  const noHours = { targetHours: 0, approvedHours: 0, pendingHours: 0, unsubmittedHours: 0 };

  await renderSummary(createPayrollServer([buildPayrollRow(noHours)]));

  expect(await screen.findByText('No hours')).toBeOnTheScreen();
  expect(screen.queryByText('Approved')).not.toBeOnTheScreen();
});

test("a card opens the person's weeks of the period", async () => {
  const { navigations } = await renderSummary(createPayrollServer());
  await choosePeriod('2026-11-26', '2026-12-25');

  await pressButton(/Jonas Okafor/);

  const params = { employeeId: 'employee-jonas', from: '2026-11-26', to: '2026-12-25' };
  expect(navigations).toMatchObject([{ name: 'PayrollWeeks', params }]);
});

test.each([
  ['pt-BR', '1.250,25\u00a0h'],
  ['es', '1250,25\u00a0h'],
])('1,250.25 h is intact in %s', (language, expected) => {
  expect(getFormatters(language).formatHours(1250.25)).toBe(expected);
});

test("one month's figures are never shown under another month's title", async () => {
  const server = createPayrollServer();
  await renderSummary(server);
  await screen.findByText('Jonas Okafor');
  server.on('get', '/payroll-summary', () => createDeferred().promise);

  await pressButton('Previous month');

  expect(screen.queryByText('Jonas Okafor')).toBeNull();
});

test('a search is sent to the server', async () => {
  const server = createPayrollServer();
  await renderSummary(server);

  fireEvent.changeText(screen.getByPlaceholderText('Name or number'), 'E-007');

  await waitFor(() => expect(getLastQuery(server).search).toBe('E-007'));
});

test('a period of 367 days is refused in the form', async () => {
  await renderSummary(createPayrollServer());

  await choosePeriod('2026-01-01', '2027-01-02');

  expect(await screen.findByText('Choose a period of at most 366 days.')).toBeOnTheScreen();
});

test('the chosen period is exported to the share sheet', async () => {
  const device = createDevice();
  await renderSummary(createPayrollServer(), device);
  await choosePeriod('2026-11-26', '2026-12-25');

  await pressButton('Export');
  await pressButton('CSV');

  await waitFor(() =>
    expect(device.sharedFiles).toMatchObject([{ name: 'payroll_2026-11-26_2026-12-25.csv' }]),
  );
});

test('a failed export is shown', async () => {
  await renderSummary(
    createPayrollServer().on('get', '/payroll-summary/export', () => problem(503, 'unavailable')),
  );

  await pressButton('Export');
  await pressButton('Excel workbook');

  expect(await screen.findByText(/isn't available right now/)).toBeOnTheScreen();
});
