import {
  anonymousApi,
  expect,
  fillField,
  goOffline,
  pressButton,
  test,
  waitForMail,
} from './support';

test('the chosen language applies to screens, errors and mail', async ({
  consultant,
  page,
  signIn,
}) => {
  await signIn(consultant);
  await pressButton(page, 'Profile');
  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Português (Brasil)' }).click();

  await pressButton(page, 'Alterar senha');
  await fillField(page, 'Senha atual', 'not the password');
  await fillField(page, 'Nova senha', 'uma senha nova');
  await pressButton(page, 'Salvar');
  await expect(page.getByText('Esta não é sua senha atual.')).toBeVisible();

  await expect.poll(async () => (await consultant.api.get('/me')).language).toBe('pt-BR');
  await anonymousApi.post('/auth/password-reset', { email: consultant.email });
  await waitForMail(consultant.email, /senha/);
});

test('sign-out warns of a clock-in that is not uploaded', async ({ consultant, page, signIn }) => {
  await signIn(consultant);
  await expect(page.getByRole('button', { name: 'Clock in', exact: true })).toBeEnabled();
  await goOffline(page);
  await pressButton(page, 'Clock in');
  await expect(page.getByText('Pending sync').first()).toBeVisible();
  await pressButton(page, 'Profile');

  await pressButton(page, 'Sign out');
  await expect(page.getByText('1 item is waiting to sync.')).toBeVisible();
  await pressButton(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
