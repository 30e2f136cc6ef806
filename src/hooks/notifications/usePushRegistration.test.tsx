import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/lib/session';
import { createDevice, renderScreen } from '@dev/testing';

import { usePushRegistration } from './usePushRegistration';

function Registration() {
  usePushRegistration();
  return null;
}

test('the native device token is registered', async () => {
  const { server, device } = await renderScreen(Registration);
  expect(server.getRequests('post', '/push-tokens')).toMatchObject([{ body: device.deviceToken }]);
});

test('a phone without a push transport registers nothing', async () => {
  const { server } = await renderScreen(Registration, {
    device: createDevice({ deviceToken: null }),
  });
  expect(server.getRequests('post', '/push-tokens')).toEqual([]);
});

test('a registration that failed offline is repeated on reconnect', async () => {
  const { server, device } = await renderScreen(Registration, {
    device: createDevice({ isOnline: false }),
  });
  await act(async () => device.setOnline(true));
  await waitFor(() => expect(server.getRequests('post', '/push-tokens')).toHaveLength(1));
});

test('the permission is requested at the first sign-in', async () => {
  const { device } = await renderScreen(Registration);
  await waitFor(() => expect(device.notificationPermission).toBe('granted'));
});

test('a denied permission is not requested again', async () => {
  const device = createDevice({ notificationPermission: 'denied' });
  await renderScreen(Registration, { device });
  expect(device.notificationPermission).toBe('denied');
});

test('sign-out clears the alerts and the token of the phone', async () => {
  const { device } = await renderScreen(Registration);
  await act(signOut);
  expect(device.notificationResetCount).toBe(1);
});

test('closing the app keeps the alerts and the token', async () => {
  const { device } = await renderScreen(Registration);
  screen.unmount();
  expect(device.notificationResetCount).toBe(0);
});
