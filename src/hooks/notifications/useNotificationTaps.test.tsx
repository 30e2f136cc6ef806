import { act, screen } from '@testing-library/react-native';

import { createDevice, createServer, renderScreen } from '@dev/testing';
import { buildNotification } from '@dev/testing/notificationFixtures';
import { renderApp } from '@dev/testing/renderApp';

import { useNotificationTaps } from './useNotificationTaps';

const PUSH_DATA = {
  id: 'notification-1',
  recipientId: 'employee-ana',
  subjectId: 'subject-1',
  weekStart: '2027-01-04',
};

function TapListener() {
  useNotificationTaps();
  return null;
}

async function tapNotification(data) {
  const server = createServer().on('post', '/notifications/{id}/read', () => buildNotification());
  const rendered = await renderScreen(TapListener, { server });
  await act(async () => rendered.device.tapNotification(data));
  return rendered;
}

function toTabRoute(screenName, params) {
  return { name: 'Tabs', params: { screen: screenName, params } };
}

const WEEK = toTabRoute('Time', { tab: 'week', date: '2027-01-04' });
const LEAVE = { name: 'LeaveDetail', params: { leaveRequestId: 'subject-1' } };
const TIMESHEET = { name: 'ClientTimesheetDetail', params: { timesheetId: 'subject-1' } };
const TASK = { name: 'TaskDetail', params: { taskId: 'subject-1' } };
const PROJECT = { name: 'ProjectDetail', params: { projectId: 'subject-1' } };

test.each([
  ['report_approved', WEEK],
  ['report_rejected', WEEK],
  ['report_missing', WEEK],
  ['report_submitted', { name: 'ReportDetail', params: { reportId: 'subject-1' } }],
  ['reports_waiting', toTabRoute('Manage', { tab: 'approvals' })],
  ['shift_overrun', toTabRoute('Time', { tab: 'clock' })],
  ['assignment_changed', toTabRoute('Time', { tab: 'schedule' })],
  ['leave_requested', LEAVE],
  ['leave_approved', LEAVE],
  ['leave_rejected', LEAVE],
  ['leave_cancelled', LEAVE],
  ['budget_warning', PROJECT],
  ['budget_exceeded', PROJECT],
  ['timesheet_signed', TIMESHEET],
  ['timesheet_disputed', TIMESHEET],
  ['task_assigned', TASK],
  ['task_commented', TASK],
  ['deletion_requested', { name: 'DeletionRequestDetail', params: { requestId: 'subject-1' } }],
  ['kind_of_a_newer_server', { name: 'Notifications' }],
])('a tap on %s opens its screen', async (kind, expected) => {
  const { navigations } = await tapNotification({ ...PUSH_DATA, kind });
  expect(navigations).toEqual([expected]);
});

test('a tap marks the notification read', async () => {
  const { server } = await tapNotification({ ...PUSH_DATA, kind: 'report_approved' });
  expect(server.getRequests('post', '/notifications/{id}/read')).toMatchObject([
    { path: { id: 'notification-1' } },
  ]);
});

test("a tap on another account's alert opens nothing", async () => {
  const { navigations } = await tapNotification({
    ...PUSH_DATA,
    kind: 'report_approved',
    recipientId: 'employee-ben',
  });
  expect(navigations).toEqual([]);
});

test('the tap that started the app opens a tab', async () => {
  const device = createDevice({ launchNotification: { ...PUSH_DATA, kind: 'report_approved' } });
  await renderApp({ device });
  expect(await screen.findByRole('tab', { name: 'Week', selected: true })).toBeOnTheScreen();
  expect(screen.getByText(/^4 – 10 Jan/)).toBeOnTheScreen();
});

test('the tap that started the app opens a pushed screen', async () => {
  const device = createDevice({ launchNotification: { ...PUSH_DATA, kind: 'leave_approved' } });
  const { server } = await renderApp({ device });
  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(server.getRequests('get', '/leave-requests/{id}')).toMatchObject([
    { url: '/leave-requests/subject-1' },
  ]);
});
