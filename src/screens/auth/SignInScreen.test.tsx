import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createDevice, renderScreen } from '@dev/testing';

import { SignInScreen } from './SignInScreen';

async function renderSignedOutOffline() {
  const device = createDevice({ isOnline: false });
  await renderScreen(SignInScreen, { me: null, device });
  device.notificationResetCount = 0;
  return device;
}

test('a signed-out start resets the push token', async () => {
  const { device } = await renderScreen(SignInScreen, { me: null });

  expect(device.notificationResetCount).toBe(1);
});

test('a reset that could not reach the push service is repeated on reconnect', async () => {
  const device = await renderSignedOutOffline();

  await act(async () => device.setOnline(true));

  expect(device.notificationResetCount).toBe(1);
});

test('the reset is repeated on foreground', async () => {
  const device = await renderSignedOutOffline();

  await act(async () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));

  expect(device.notificationResetCount).toBe(1);
});

test("the next account's token is not reset", async () => {
  const device = await renderSignedOutOffline();
  screen.unmount();

  await act(async () => device.setOnline(true));

  expect(device.notificationResetCount).toBe(0);
});
