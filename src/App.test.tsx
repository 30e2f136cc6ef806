import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { invalidateResources } from '@/lib/query/queryClient';
import { buildMe, createDevice } from '@dev/testing';
import { renderApp } from '@dev/testing/renderApp';

function listTabs(names) {
  return names.filter((name) => screen.queryByRole('tab', { name }));
}

test.each([
  ['employee', ['Time', 'Tasks']],
  ['approver', ['Time', 'Tasks', 'Manage']],
  ['hr', ['Time', 'Tasks', 'Admin']],
  ['owner', ['Time', 'Tasks', 'Manage', 'Admin']],
])('an %s has the tabs %j', async (access, expectedTabs) => {
  await renderApp({ me: buildMe(access) });
  await screen.findByRole('tab', { name: 'Time' });
  expect(listTabs(['Time', 'Tasks', 'Manage', 'Admin'])).toEqual(expectedTabs);
});

test('a link selects a top tab, and a tap selects another', async () => {
  await renderApp({ me: buildMe('manager'), path: 'manage?tab=billing' });
  await screen.findByRole('tab', { name: 'Billing', selected: true });
  await userEvent.press(screen.getByRole('tab', { name: 'Projects' }));
  expect(await screen.findByRole('tab', { name: 'Projects', selected: true })).toBeOnTheScreen();
});

test('a link does not give an approver the panes of a manager', async () => {
  await renderApp({ me: buildMe('approver'), path: 'manage?tab=billing' });
  await screen.findByRole('tab', { name: 'Manage', selected: true });
  expect(listTabs(['Projects', 'Billing'])).toEqual([]);
});

test('a removed role closes its tab', async () => {
  const { server } = await renderApp({ me: buildMe('hr'), path: 'admin' });
  await screen.findByRole('tab', { name: 'Admin', selected: true });
  server.me = buildMe('employee');
  await act(() => invalidateResources('me'));
  await waitFor(() => expect(listTabs(['Time', 'Admin'])).toEqual(['Time']));
});

test('the app starts offline', async () => {
  await renderApp({ device: createDevice({ isOnline: false }) });
  expect(await screen.findByRole('tab', { name: 'Clock', selected: true })).toBeOnTheScreen();
});

test('a session that the server ended leads to sign-in with the reason', async () => {
  const { server, restartApp } = await renderApp();
  server.endSessions();
  await restartApp();
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
