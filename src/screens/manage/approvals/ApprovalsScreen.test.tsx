import {
  buildMe,
  createDeferred,
  createDevice,
  createServer,
  fillField,
  page,
  pressButton,
  problem,
  renderScreen,
} from '@dev/testing';
import {
  buildReviewedReport,
  buildSummary,
  buildWaitingReport,
} from '@dev/testing/approvalFixtures';
import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { invalidateResources } from '@/lib/query/queryClient';

import { ApprovalsScreen } from './ApprovalsScreen';

const jonas = buildWaitingReport('Jonas', {
  warnings: ['outside_location', 'over_clocked'],
  overClockedHours: 2,
});
const elena = buildWaitingReport('Elena');
const tomas = buildWaitingReport('Tomás', { totalHours: 32 });

function buildResult({ id, employeeName, weekStart }, code = null) {
  return { id, employeeName, weekStart, code, status: code ? 'skipped' : 'approved' };
}

function createInboxServer(reports = [jonas, elena, tomas]) {
  return createServer()
    .on('get', '/approvals/waiting', () => page(reports))
    .on('get', '/approvals/summary', () => buildSummary(reports))
    .on('post', '/approvals/bulk', ({ body }) => ({
      results: body.reports.map(({ id }) => buildResult(buildWaitingReport(id))),
    }));
}

function renderInbox(server = createInboxServer(), device = undefined) {
  return renderScreen(ApprovalsScreen, { server, device, me: buildMe('manager') });
}

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

function getApprovedItems(server) {
  return server.getRequests('post', '/approvals/bulk').flatMap(({ body }) => body.reports);
}

test('an empty inbox says so', async () => {
  await renderInbox(createInboxServer([]));

  expect(await screen.findByText('Nothing to approve')).toBeOnTheScreen();
});

test('a report names its warnings', async () => {
  await renderInbox();

  expect(await screen.findByText('2 h over clocked')).toBeOnTheScreen();
  expect(screen.getByText('Outside location')).toBeOnTheScreen();
});

test('a report opens its detail', async () => {
  const { navigations } = await renderInbox();

  await pressButton(/Elena/);

  expect(navigations).toEqual([{ name: 'ReportDetail', params: { reportId: elena.id } }]);
});

test('a failed summary offers Retry', async () => {
  await renderInbox(
    createInboxServer().on('get', '/approvals/summary', () => problem(503, 'database_unavailable')),
  );

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('all clean reports are approved with one confirmation', async () => {
  const { server } = await renderInbox();

  await pressButton('Approve 2 reports · 72 h');
  await pressButton('Approve');

  expect(await screen.findByText('2 reports approved')).toBeOnTheScreen();
  expect(getApprovedItems(server)).toEqual([
    { id: elena.id, version: 6, requireNoWarnings: true },
    { id: tomas.id, version: 6, requireNoWarnings: true },
  ]);
});

test("one action approves the clean reports of own people and of the firm's others", async () => {
  await renderInbox(createInboxServer([jonas, elena, { ...tomas, isOwnPeople: false }]));

  await pressButton('Approve all 2 without warnings');
  await pressButton('Approve');

  expect(await screen.findByText('2 reports approved')).toBeOnTheScreen();
});

test('a skipped report is named with its reason', async () => {
  const results = [buildResult(elena), buildResult(tomas, 'report_already_decided')];
  await renderInbox(createInboxServer().on('post', '/approvals/bulk', () => ({ results })));

  await pressButton('Approve 2 reports · 72 h');
  await pressButton('Approve');

  expect(await screen.findByText('1 of 2 approved')).toBeOnTheScreen();
  expect(await screen.findByText('This report has already been decided.')).toBeOnTheScreen();
});

test('confirming a selection mentions its warnings', async () => {
  await renderInbox();

  await pressButton('Select');
  await pressControl('checkbox', /Jonas/);
  await pressControl('checkbox', /Elena/);
  await pressButton('Approve 2');

  expect(await screen.findByText(/^1 report has warnings\. 80 h will count/)).toBeOnTheScreen();
});

test('a selection keeps the version that was selected', async () => {
  const reports = [elena];
  const { server } = await renderInbox(createInboxServer(reports));
  await pressButton('Select');
  await pressControl('checkbox', /Elena/);
  reports[0] = { ...elena, version: 9, totalHours: 60 };
  await act(async () => invalidateResources('time-reports'));
  await screen.findByText('60 h');

  await pressButton('Approve 1');
  await pressButton('Approve');

  await screen.findByText('1 report approved');
  expect(getApprovedItems(server)).toEqual([{ id: elena.id, version: 6, requireNoWarnings: true }]);
});

if (Platform.OS === 'android') {
  test("Android's back button ends the selection", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderInbox();
    await pressButton('Select');
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.queryByRole('checkbox')).toBeNull();
  });
}

test('approving without a connection says "You are offline"', async () => {
  const device = createDevice();
  await renderInbox(createInboxServer(), device);
  await pressButton('Approve 2 reports · 72 h');
  await act(async () => device.setOnline(false));

  await pressButton('Approve');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

test("Missing shows each person's entered and target hours", async () => {
  const server = createInboxServer().on('get', '/approvals/missing', ({ query }) =>
    page([
      {
        employeeId: 'employee-ben',
        employeeName: 'Ben Carter',
        weekStart: query.weekStart,
        isOwnPeople: true,
        reportId: 'report-ben',
        isRejected: false,
        totalHours: 16,
        targetHours: 40,
      },
    ]),
  );
  await renderInbox(server);

  await pressControl('radio', 'Missing · 1');

  expect(await screen.findByText('16 of 40 h entered')).toBeOnTheScreen();
});

test("Missing does not show one week's result while another loads", async () => {
  const { server } = await renderInbox();
  await pressControl('radio', 'Missing');
  await screen.findByText('Nobody is missing');
  server.on('get', '/approvals/missing', () => createDeferred().promise);

  await pressButton('Previous week');

  expect(screen.queryByText('Nobody is missing')).toBeNull();
});

test('a decided report is found by search, with who decided and when', async () => {
  const decided = buildReviewedReport('Ben', {
    status: 'approved',
    decidedByName: 'Marta Keller',
    decidedAt: '2027-01-11T08:30:00Z',
  });
  const server = createInboxServer().on('get', '/approvals/decided', ({ query }) =>
    page(query.search === 'ben' ? [decided] : []),
  );
  await renderInbox(server);
  await pressControl('radio', 'Decided');

  await fillField('Search employee or approver', 'ben');

  expect(await screen.findByText('Marta Keller · 11 Jan 2027, 09:30')).toBeOnTheScreen();
});
