import { screen } from '@testing-library/react-native';

import {
  buildMe,
  createDevice,
  createServer,
  fillField,
  pressButton,
  problem,
  TEST_PASSWORD,
  throwTimeout,
} from '@dev/testing';
import { renderApp } from '@dev/testing/renderApp';

async function signIn(password = TEST_PASSWORD) {
  await fillField('E-mail', ' ana@example.com ');
  await fillField('Password', password);
  await pressButton('Sign in');
}

test('a sign-in opens the first tab and stores the tokens', async () => {
  const { device } = await renderApp({ me: null });
  await signIn();
  expect(await screen.findByRole('tab', { name: 'Time', selected: true })).toBeOnTheScreen();
  expect(device.tokens).not.toBeNull();
});

test('the address is trimmed and the password is not', async () => {
  const { server } = await renderApp({ me: null });
  await signIn(' with spaces ');
  expect(server.getRequests('post', '/auth/login')[0].body).toEqual({
    email: 'ana@example.com',
    password: ' with spaces ',
  });
});

test('an empty form sends nothing', async () => {
  const { server } = await renderApp({ me: null });
  await pressButton('Sign in');
  expect(await screen.findAllByText('This field is required.')).toHaveLength(2);
  expect(server.getRequests('post', '/auth/login')).toEqual([]);
});

test.each([
  ['Wrong e-mail or password.', () => problem(401, 'invalid_credentials')],
  [/Too many attempts/, () => problem(429, 'too_many_attempts')],
  [/took too long/, throwTimeout],
])('a failure shows %s and keeps the input', async (message, handler) => {
  await renderApp({ me: null, server: createServer().on('post', '/auth/login', handler) });
  await signIn();
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
});

test('a sign-in without a connection says so', async () => {
  await renderApp({ me: null, device: createDevice({ isOnline: false }) });
  await signIn();
  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

test('an account without a profile is told to contact HR, and enters once it has one', async () => {
  const { server } = await renderApp({ me: null });
  server.me = 'profile_not_found';
  await signIn();
  expect(await screen.findByText('Account not set up, contact HR')).toBeOnTheScreen();

  server.me = buildMe();
  await pressButton('Check again');
  expect(await screen.findByRole('tab', { name: 'Time' })).toBeOnTheScreen();
});

test('a profile that failed to load is retried without a second sign-in', async () => {
  const { server } = await renderApp({ me: null });
  server.on('get', '/me', throwTimeout);
  await signIn();
  await screen.findByText(/took too long/);

  server.on('get', '/me', () => buildMe());
  await pressButton('Retry');
  expect(await screen.findByRole('tab', { name: 'Time' })).toBeOnTheScreen();
});
