import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { RemindMissingAction } from '@/components/approvals/RemindMissingAction';
import {
  createDeferred,
  createDevice,
  createServer,
  page,
  pressButton,
  problem,
  renderScreen,
} from '@dev/testing';
import { buildNotification } from '@dev/testing/notificationFixtures';

import { NotificationPreferencesScreen } from './NotificationPreferencesScreen';
import { NotificationsScreen } from './NotificationsScreen';

describe('the list', () => {
  const UNREAD_NAME = /^Unread: Week approved/;

  function createInbox(items = [buildNotification()]) {
    return createServer()
      .on('get', '/notifications', ({ query }) => page(query.unread ? [] : items))
      .on('get', '/notifications/unread-count', () => ({ unreadCount: 1 }));
  }

  test('notifications are grouped by day', async () => {
    const server = createInbox([
      buildNotification(),
      buildNotification({ id: 'second' }),
      buildNotification({ id: 'old', createdAt: '2025-03-03T23:30:00Z' }),
    ]);
    await renderScreen(NotificationsScreen, { server });
    expect(await screen.findAllByText('Today')).toHaveLength(1);
    expect(screen.getByText('4 March 2025')).toBeOnTheScreen();
  });

  test('a tap opens the screen and shows the item as read without waiting', async () => {
    const server = createInbox().on(
      'post',
      '/notifications/{id}/read',
      () => createDeferred().promise,
    );
    const { navigations } = await renderScreen(NotificationsScreen, { server });
    await pressButton(UNREAD_NAME);
    expect(await screen.findByRole('button', { name: /^Week approved/ })).toBeOnTheScreen();
    expect(navigations).toMatchObject([
      { params: { params: { tab: 'week', date: '2027-01-04' } } },
    ]);
  });

  test('marking all as read removes the action', async () => {
    const server = createInbox().on(
      'post',
      '/notifications/read-all',
      () => createDeferred().promise,
    );
    await renderScreen(NotificationsScreen, { server });
    await pressButton('Mark all as read');
    await waitFor(() => expect(screen.queryByLabelText('Mark all as read')).toBeNull());
    expect(screen.queryByLabelText(UNREAD_NAME)).toBeNull();
  });

  test('marking all as read offline leaves them unread and says why', async () => {
    const { device } = await renderScreen(NotificationsScreen, { server: createInbox() });
    await screen.findByLabelText(UNREAD_NAME);
    device.setOnline(false);
    await pressButton('Mark all as read');
    expect(await screen.findAllByText(/You are offline/)).not.toHaveLength(0);
    expect(screen.getByLabelText(UNREAD_NAME)).toBeOnTheScreen();
  });

  test('the unread filter has its own empty state', async () => {
    await renderScreen(NotificationsScreen, { server: createInbox() });
    await userEvent.press(await screen.findByRole('radio', { name: /^Unread/ }));
    expect(await screen.findByText('You are up to date')).toBeOnTheScreen();
  });

  test('an empty list leads to the settings', async () => {
    const { navigations } = await renderScreen(NotificationsScreen);
    await pressButton('Choose notifications');
    expect(navigations).toEqual([{ name: 'NotificationPreferences' }]);
  });
});

describe('the settings', () => {
  const findSwitch = () => screen.findByRole('switch', { name: 'Task assigned to you' });

  function createSettings(answer) {
    return createServer()
      .on('get', '/notification-preferences', () => ({
        preferences: [{ kind: 'task_assigned', enabled: true }],
      }))
      .on('patch', '/notification-preferences', answer);
  }

  test('a switch moves at once and is sent to the server', async () => {
    const server = createSettings(() => createDeferred().promise);
    await renderScreen(NotificationPreferencesScreen, { server });
    await userEvent.press(await findSwitch());
    await waitFor(async () => expect(await findSwitch()).not.toBeChecked());
    expect(server.getRequests('patch', '/notification-preferences')).toMatchObject([
      { body: { kind: 'task_assigned', enabled: false } },
    ]);
  });

  test('a switch that was not stored moves back with a message', async () => {
    await renderScreen(NotificationPreferencesScreen, {
      server: createSettings(() => problem(403, 'forbidden')),
    });
    await userEvent.press(await findSwitch());
    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
    expect(await findSwitch()).toBeChecked();
  });

  test('a section without a switch is left out', async () => {
    await renderScreen(NotificationPreferencesScreen, { server: createSettings(() => undefined) });
    await findSwitch();
    expect(screen.queryByText('Approvals')).toBeNull();
  });

  test('a denied permission can be granted from the banner', async () => {
    await renderScreen(NotificationPreferencesScreen, {
      device: createDevice({ notificationPermission: 'denied' }),
    });
    await userEvent.press(await screen.findByText('Turn on'));
    await waitFor(() => expect(screen.queryByText(/Alerts are off/)).toBeNull());
  });

  test('a blocked permission leads to the system settings', async () => {
    const device = createDevice({ notificationPermission: 'blocked' });
    await renderScreen(NotificationPreferencesScreen, { device });
    await userEvent.press(await screen.findByText('Settings'));
    expect(device.openedSettingsCount).toBe(1);
  });
});

test.each([
  [3, 3, 'Reminded 3 people'],
  [3, 1, /^Reminded 1 of 3\./],
  [3, 0, 'Everyone was reminded today or has reminders off.'],
])(
  'reminding %i missing people, %i of them newly, says so',
  async (missingCount, remindedCount, expected) => {
    const server = createServer().on('post', '/reminders', () => ({ missingCount, remindedCount }));
    await renderScreen(() => <RemindMissingAction weekStart="2027-01-04" />, { server });
    await pressButton('Remind everyone');
    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(server.getRequests('post', '/reminders')).toMatchObject([
      { body: { weekStart: '2027-01-04' } },
    ]);
  },
);
