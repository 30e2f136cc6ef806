import {
  buildMe,
  createDevice,
  createServer,
  fillField,
  page,
  pressButton,
  PREVIOUS_SCREEN_TEXT,
  problem,
  renderScreen,
} from '@dev/testing';
import {
  buildReviewedReport,
  buildWaitingReport,
  REVIEWED_WEEK_START,
} from '@dev/testing/approvalFixtures';
import { act, screen } from '@testing-library/react-native';

import { invalidateResources } from '@/lib/query/queryClient';

import { ReportDetailScreen } from './ReportDetailScreen';

function createReportServer(reports = [buildReviewedReport('Jonas')]) {
  const findReport = ({ path }) => reports.find(({ id }) => id === path.id);
  return createServer()
    .on('get', '/approvals/waiting', () => page(reports.map(({ id }) => buildWaitingReport(id))))
    .on('get', '/time-reports/{id}', findReport)
    .on('post', '/time-reports/{id}/approve', (request) => ({
      ...findReport(request),
      status: 'approved',
    }))
    .on('post', '/time-reports/{id}/reject', (request) => ({
      ...findReport(request),
      status: 'rejected',
    }));
}

function renderReport(server = createReportServer(), options = {}) {
  const params = { reportId: 'Jonas' };
  return renderScreen(ReportDetailScreen, { server, params, me: buildMe('manager'), ...options });
}

test('a day that deviates is open and states the difference', async () => {
  await renderReport(createReportServer([buildReviewedReport('Jonas', { clockedHours: 6 })]));

  expect(await screen.findByText('Entries are 2 h over the clocked 6 h.')).toBeOnTheScreen();
  expect(screen.getByText('Valve stroke tests')).toBeOnTheScreen();
});

test('a day without warnings opens on a tap', async () => {
  await renderReport();
  await screen.findByText('Monday 4');
  expect(screen.queryByText('Valve stroke tests')).toBeNull();

  await pressButton(/Monday 4/);

  expect(screen.getByText('Valve stroke tests')).toBeOnTheScreen();
});

test('hours on a non-working day state the reason', async () => {
  const days = [{ date: REVIEWED_WEEK_START, reason: 'holiday' }];
  await renderReport(
    createReportServer().on('get', '/time-reports/{id}/non-working-days', () => ({ days })),
  );

  expect(await screen.findByText('These hours are on a holiday.')).toBeOnTheScreen();
});

test('approving sends the displayed version, with a haptic tick', async () => {
  const { server, device } = await renderReport();

  await pressButton('Approve');

  expect(await screen.findByText('Approved the week of Jonas')).toBeOnTheScreen();
  expect(server.getRequests('post', '/time-reports/{id}/approve')[0].body).toEqual({ version: 6 });
  expect(device.hapticTickCount).toBe(1);
});

test('the next report opens after a decision, and a second tap does not approve it', async () => {
  await renderReport(
    createReportServer([buildReviewedReport('Jonas'), buildReviewedReport('Elena')]),
  );

  await pressButton('Approve');

  expect(await screen.findByText('Elena')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('the screen closes after the last report', async () => {
  await renderReport();

  await pressButton('Approve');

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test('with goBackAfterDecision the screen closes although another report waits', async () => {
  await renderReport(
    createReportServer([buildReviewedReport('Jonas'), buildReviewedReport('Elena')]),
    { params: { reportId: 'Jonas', goBackAfterDecision: true } },
  );

  await pressButton('Approve');

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

async function submitRejection(comment) {
  await pressButton('Reject');
  await fillField(/^Comment/, comment);
  await pressButton('Reject week');
}

test('rejecting without a comment is blocked', async () => {
  const { server } = await renderReport();

  await submitRejection('  ');

  expect(await screen.findByText('Write a comment that says what to change.')).toBeOnTheScreen();
  expect(server.getRequests('post', '/time-reports/{id}/reject')).toEqual([]);
});

test('rejecting sends the comment', async () => {
  const { server } = await renderReport();

  await submitRejection('Check Monday');

  await screen.findByText('Sent the week back to Jonas');
  expect(server.getRequests('post', '/time-reports/{id}/reject')[0].body).toEqual({
    version: 6,
    comment: 'Check Monday',
  });
});

test('a rejection names the version that was displayed when its sheet opened', async () => {
  const reports = [buildReviewedReport('Jonas')];
  const { server } = await renderReport(createReportServer(reports));
  await pressButton('Reject');
  reports[0] = buildReviewedReport('Jonas', { version: 9, totalHours: 60 });
  await act(async () => invalidateResources('time-reports'));
  await screen.findByText('60 h', { includeHiddenElements: true });

  await fillField(/^Comment/, 'Check Monday');
  await pressButton('Reject week');

  await screen.findByText('Sent the week back to Jonas');
  expect(server.getRequests('post', '/time-reports/{id}/reject')[0].body.version).toBe(6);
});

test('a failed rejection keeps the comment', async () => {
  await renderReport(
    createReportServer().on('post', '/time-reports/{id}/reject', () =>
      problem(503, 'database_unavailable'),
    ),
  );

  await submitRejection('Check Monday');

  await screen.findByText(/The server isn't available/);
  expect(screen.getByDisplayValue('Check Monday')).toBeOnTheScreen();
});

test('a report that another manager decided first is reloaded with their decision', async () => {
  const reports = [buildReviewedReport('Jonas')];
  const server = createReportServer(reports).on('post', '/time-reports/{id}/approve', () => {
    reports[0] = buildReviewedReport('Jonas', {
      status: 'rejected',
      decidedByName: 'Marta Keller',
      decidedAt: '2027-01-11T08:30:00Z',
    });
    return problem(409, 'report_already_decided');
  });
  await renderReport(server);

  await pressButton('Approve');

  expect(await screen.findByText('Rejected by Marta Keller')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('HR reads a submitted report without the buttons', async () => {
  const server = createReportServer([buildReviewedReport('Jonas', { canDecide: false })]);
  await renderReport(server, { me: buildMe('hr') });

  await screen.findByText('Monday 4');

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a waiting report says "You are offline" without a connection', async () => {
  const device = createDevice();
  await renderReport(createReportServer(), { device });
  await screen.findByText('Monday 4');

  await act(async () => device.setOnline(false));

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});
