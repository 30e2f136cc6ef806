import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { useLanguageSync } from '@/hooks/profile/useLanguageSync';
import { refetchStaleQueries } from '@/lib/query/queryClient';
import { useSessionStore } from '@/store/session';
import { useSettingsStore } from '@/store/settings';
import {
  buildMe,
  createServer,
  file,
  fillField,
  page,
  pressButton,
  PREVIOUS_SCREEN_TEXT,
  problem,
  renderScreen,
} from '@dev/testing';
import { buildDeletionRequest } from '@dev/testing/privacyFixtures';

import { ChangePasswordScreen } from './ChangePasswordScreen';
import { OwnDeletionRequestScreen } from './OwnDeletionRequestScreen';
import { ProfileScreen } from './ProfileScreen';

function SyncedProfile() {
  useLanguageSync();
  return <ProfileScreen />;
}

async function choose(rowName, optionName) {
  await pressButton(rowName);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

async function changePassword(server) {
  await renderScreen(ChangePasswordScreen, { server });
  await fillField('Current password', 'old password ');
  await fillField('New password', 'a new password');
  await pressButton('Save');
}

describe('Profile', () => {
  test('a chosen language translates the screen and reaches the server', async () => {
    const server = createServer();
    await renderScreen(SyncedProfile, { server });

    await choose(/^Language/, 'Español');

    expect(await screen.findByText('Privacidad')).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.getRequests('patch', '/me').map(({ body }) => body)).toEqual([
        { language: 'es' },
      ]),
    );
  });

  test('a language that failed to reach the server is sent again', async () => {
    const server = createServer().on('patch', '/me', () => problem(503, 'unavailable'));
    await renderScreen(SyncedProfile, { server, me: { ...buildMe('employee'), language: 'es' } });
    await waitFor(() => expect(server.getRequests('patch', '/me')).toHaveLength(1));

    await waitFor(() => {
      refetchStaleQueries();
      expect(server.getRequests('patch', '/me').length).toBeGreaterThan(1);
    });
  });

  test('a chosen appearance is stored', async () => {
    await renderScreen(ProfileScreen);

    await choose(/^Appearance/, 'Dark');

    expect(useSettingsStore.getState().appearance).toBe('dark');
  });

  test('sign-out asks nothing when all work is uploaded', async () => {
    await renderScreen(ProfileScreen);

    await pressButton('Sign out');

    await waitFor(() => expect(useSessionStore.getState().status).toBe('signedOut'));
  });

  test('the downloaded data opens the share sheet', async () => {
    const server = createServer().on('get', '/me/data-export', () => file('application/zip', 'PK'));
    const { device } = await renderScreen(ProfileScreen, { server });

    await pressButton(/^Download my data/);

    await waitFor(() => expect(device.sharedFiles[0]?.name).toMatch(/^sitehour-data-.*\.zip$/));
  });
});

describe('changing the password', () => {
  test('sends both passwords as typed', async () => {
    const server = createServer().on('post', '/auth/password-change', () => undefined);
    await changePassword(server);

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
    expect(server.getRequests('post', '/auth/password-change')[0].body).toEqual({
      currentPassword: 'old password ',
      newPassword: 'a new password',
    });
  });

  test('shows that the current password is wrong', async () => {
    await changePassword(
      createServer().on('post', '/auth/password-change', () => problem(422, 'wrong_password')),
    );

    expect(await screen.findByText("This isn't your current password.")).toBeOnTheScreen();
  });
});

test('a declined deletion request names who declined it and can be sent again', async () => {
  const declined = buildDeletionRequest({
    status: 'declined',
    decidedByName: 'Helen Brandt',
    decidedAt: '2027-01-13T09:00:00Z',
  });
  const server = createServer().on('get', '/deletion-requests', () => page([declined]));
  await renderScreen(OwnDeletionRequestScreen, { server });

  expect(await screen.findByText(/Helen Brandt declined it on 13 Jan 2027/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send request to HR' })).toBeEnabled();
});
