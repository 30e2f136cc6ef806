import { screen, userEvent } from '@testing-library/react-native';

import {
  buildMe,
  createDevice,
  createServer,
  fillField,
  pressButton,
  problem,
  TEST_CODE,
  TEST_PASSWORD,
  throwNetworkError,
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

describe('invite', () => {
  test('a link fills in the address and the code, and accepting signs in', async () => {
    await renderApp({
      me: null,
      path: `accept-invite?email=ana%2Bsite%40example.com&code=${TEST_CODE}`,
    });
    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('ana+site@example.com');
    await fillField('New password', 'a new password');
    await pressButton('Accept invite');
    expect(await screen.findByRole('tab', { name: 'Time' })).toBeOnTheScreen();
  });

  test('a wrong code is reported at its field', async () => {
    await renderApp({ me: null, path: 'accept-invite?email=ana%40example.com&code=WRONG' });
    await fillField('New password', 'a new password');
    await pressButton('Accept invite');
    expect(await screen.findByHintText(/This code is wrong/)).toHaveDisplayValue('WRONG');
  });

  test('Back from a link leads to sign-in', async () => {
    await renderApp({ me: null, path: 'accept-invite' });
    await pressButton('Back');
    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  test('a link accepted while signed in replaces the account', async () => {
    const { server } = await renderApp({
      path: `accept-invite?email=jonas%40example.com&code=${TEST_CODE}`,
    });
    await screen.findByText(/You are signed in as ana@example.com/);
    server.me = buildMe('hr', { id: 'employee-jonas' });
    await fillField('New password', 'a new password');
    await pressButton('Accept invite');
    expect(await screen.findByRole('tab', { name: 'Admin' })).toBeOnTheScreen();
    expect(server.getRequests('post', '/auth/logout')).toHaveLength(1);
  });
});

describe('password reset', () => {
  test('a mailed code sets the password and signs in', async () => {
    await renderApp({ me: null });
    await fillField('E-mail', 'ana@example.com');
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await fillField('Reset code', TEST_CODE);
    await fillField('New password', 'a new password');
    await pressButton('Set password');
    expect(await screen.findByRole('tab', { name: 'Time' })).toBeOnTheScreen();
  });

  test('a sign-in that fails after the reset leads to the sign-in screen', async () => {
    const server = createServer().on('post', '/auth/login', throwTimeout);
    await renderApp({
      me: null,
      server,
      path: `reset-password?email=ana%40example.com&code=${TEST_CODE}`,
    });
    await fillField('New password', 'a new password');
    await pressButton('Set password');
    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });
});

describe('first-run setup', () => {
  async function chooseOption(label, searchText, optionName) {
    await pressButton(label);
    await fillField('Search', searchText);
    await userEvent.press(await screen.findByRole('radio', { name: optionName }));
  }

  async function fillSetup() {
    const { server } = await renderApp({ me: null });
    server.me = 'firm_setup_required';
    await signIn();
    await fillField('Your name', 'Ana Ribeiro');
    await fillField('Firm name', 'Northfield');
    await chooseOption('Time zone', 'são paulo', 'Sao Paulo');
    await chooseOption('Currency', 'brazil', 'BRL · Brazilian Real');
    return server;
  }

  test('it creates the firm and opens Admin', async () => {
    const server = await fillSetup();
    await pressButton('Create firm');
    expect(await screen.findByRole('tab', { name: 'Admin', selected: true })).toBeOnTheScreen();
    expect(server.getRequests('post', '/firms')[0].body).toEqual({
      fullName: 'Ana Ribeiro',
      name: 'Northfield',
      timeZone: 'America/Sao_Paulo',
      currency: 'BRL',
    });
  });

  test('a retry after a lost reply opens the firm that was created', async () => {
    const server = await fillSetup();
    server.on('post', '/firms', throwNetworkError);
    await pressButton('Create firm');
    await screen.findByText(/Can't reach the server/);

    server.me = buildMe('owner');
    server.on('post', '/firms', () => problem(403, 'forbidden'));
    await pressButton('Create firm');
    expect(await screen.findByRole('tab', { name: 'Admin', selected: true })).toBeOnTheScreen();
  });
});
