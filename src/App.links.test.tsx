import { screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Linking } from 'react-native';

import { getLinking } from '@/navigation/linking';
import { areaRoutes } from '@/navigation/routes';
import { buildMe, createDeferred, fillField, pressButton } from '@dev/testing';
import { openLink } from '@dev/testing/nativeEvents';
import { renderApp } from '@dev/testing/renderApp';

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

describe('the launch link', () => {
  test('opens its screen above the tabs', async () => {
    await renderApp({ path: 'notifications' });
    await findHeading('Notifications');
    await pressButton('Back');
    expect(await findHeading('Time')).toBeOnTheScreen();
  });

  test("is awaited without React Navigation's 150 ms timeout", () => {
    const launchUrl = createDeferred().promise;
    jest.spyOn(Linking, 'getInitialURL').mockReturnValueOnce(launchUrl);
    expect(getLinking('signedIn', true).getInitialURL()).toBe(launchUrl);
  });

  test('of an invite opens above sign-in', async () => {
    await renderApp({ me: null, path: 'accept-invite?code=ABCD2345' });
    await screen.findByDisplayValue('ABCD2345');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('to a signed-in screen leads to sign-in while signed out', async () => {
    await renderApp({ me: null, path: 'notifications' });
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('to an unknown screen leads to the first tab', async () => {
    await renderApp({ path: 'no-such-screen' });
    expect(await findHeading('Time')).toBeOnTheScreen();
  });
});

describe('a link in the running app', () => {
  test('fills in the code while the same screen is waiting for it', async () => {
    await renderApp({ me: null, path: 'reset-password?email=ana%40example.com' });
    await screen.findByDisplayValue('ana@example.com');
    await openLink('reset-password?email=ana%40example.com&code=ABCD2345');
    expect(await screen.findByDisplayValue('ABCD2345')).toBeOnTheScreen();
  });

  test('to a tab closes the pushed screens', async () => {
    await renderApp({ path: 'notifications' });
    await findHeading('Notifications');
    await openLink('tasks');
    await findHeading('Tasks');
    expect(
      screen.queryByText('Notifications', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test("closes the previous screen's keyboard", async () => {
    await renderApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openLink('notifications');
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("cancels the previous screen's question", async () => {
    await renderApp({ me: buildMe('manager'), path: 'project-editor' });
    await fillField('Code', 'NE-204');
    await pressButton('Cancel');
    await screen.findByText('Discard changes?');
    await openLink('notifications');
    await waitFor(() => expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen());
  });

  const paths = Object.values(areaRoutes).flatMap(({ path }) => path ?? []);

  test.each(paths)('to %s renders without optional params', async (path) => {
    await renderApp({ me: buildMe('owner') });
    await openLink(path.replace(/:\w+/g, 'unknown-id'));
    expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});
