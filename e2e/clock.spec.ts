import type { Page } from '@playwright/test';

import {
  addDays,
  createShift,
  expect,
  goOffline,
  goOnline,
  pickDateOrTime,
  pressButton,
  restartApp,
  test,
  trackRequests,
} from './support';

/** The server answers an expired token and a damaged one alike, with 401. */
function invalidateAccessToken(page: Page): Promise<void> {
  return page.evaluate(() => {
    const tokens = JSON.parse(localStorage.getItem('tokens')!);
    localStorage.setItem('tokens', JSON.stringify({ ...tokens, accessToken: 'expired' }));
  });
}

test('acceptance check 3: an employee without an assignment cannot clock in', async ({
  firm,
  page,
  signIn,
}) => {
  await signIn(await firm.createEmployee());

  await expect(page.getByText('No projects assigned yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Clock in' })).toBeDisabled();
});

test('acceptance check 4: 08:00 to 17:00 with a 30 min break is 8.5 h', async ({
  firm,
  consultant,
  page,
  signIn,
}) => {
  // Installed in a running page, the fixed clock would show 1970 for a moment.
  await page.clock.setFixedTime(firm.getInstant(firm.today, '08:00'));
  await signIn(consultant);

  const taps = {
    '08:00': 'Clock in',
    '12:00': 'Break',
    '12:30': 'End break',
    '17:00': 'Clock out',
  };
  for (const [time, name] of Object.entries(taps)) {
    await page.clock.setFixedTime(firm.getInstant(firm.today, time));
    await pressButton(page, name);
  }

  await expect(page.getByRole('tab', { name: 'Day' })).toHaveAttribute('aria-selected', 'true');
  await page.getByRole('tab', { name: 'Clock' }).click();
  await expect(page.getByText('8.5 h', { exact: true })).toBeVisible();
  await expect.poll(() => consultant.api.list('/shifts')).toMatchObject([{ clockedHours: 8.5 }]);
});

test('acceptance check 6: an offline clock-in is pending until reconnect', async ({
  consultant,
  page,
  signIn,
}) => {
  await signIn(consultant);
  await expect(page.getByRole('button', { name: 'Clock in' })).toBeEnabled();
  await goOffline(page);

  await pressButton(page, 'Clock in');
  await expect(page.getByText('Pending sync')).toBeVisible();
  expect(await consultant.api.list('/clock-events')).toEqual([]);
  await goOnline(page);

  await expect(page.getByText('Pending sync')).toBeHidden();
  expect(await consultant.api.list('/clock-events')).toMatchObject([{ type: 'in' }]);
});

test('an offline clock-in survives a restart', async ({ firm, consultant, page, signIn }) => {
  const startedAt = firm.getInstant(firm.today, '07:00');
  await page.clock.setFixedTime(startedAt);
  await signIn(consultant);
  await expect(page.getByRole('button', { name: 'Clock in' })).toBeEnabled();
  await goOffline(page);
  await pressButton(page, 'Clock in');
  await expect(page.getByText('Pending sync')).toBeVisible();

  await invalidateAccessToken(page);
  await page.clock.setFixedTime(firm.getInstant(firm.today, '09:15'));
  await restartApp(page);
  await expect(page.getByRole('timer')).toHaveAccessibleName('Clocked time 2:15:00');
  await expect(page.getByText('Pending sync')).toBeVisible();
  await goOnline(page);

  await expect(page.getByText('Pending sync')).toBeHidden();
  const events = await consultant.api.list('/clock-events');
  expect(events.map(({ at }) => new Date(at))).toEqual([startedAt]);
});

test('after one sign-in, every Time screen opens offline', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  const entry = await firm.createEntry(consultant, project);
  const waitUntilIdle = trackRequests(page);
  await signIn(consultant);
  await expect(page.getByRole('button', { name: 'Clock in' })).toBeEnabled();
  await waitUntilIdle();
  await goOffline(page);

  await invalidateAccessToken(page);
  await restartApp(page);

  await expect(page.getByRole('button', { name: 'Clock in' })).toBeEnabled();
  await page.getByRole('tab', { name: 'Day' }).click();
  await expect(page.getByText(entry.description)).toBeVisible();
  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(page.getByText(project.code)).toBeVisible();
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(page.getByText('Turbine Retrofit').first()).toBeVisible();
});

test('a forgotten shift ends at its real time', async ({
  firm,
  project,
  consultant,
  page,
  signIn,
}) => {
  await createShift(consultant, project, firm.getInstant(addDays(firm.today, -1), '08:00'));
  await signIn(consultant);

  await pressButton(page, 'Enter end time');
  await pickDateOrTime(page, 'End', '16:30');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Clock in' })).toBeEnabled();
  await expect
    .poll(() => consultant.api.list('/shifts'))
    .toMatchObject([{ clockedHours: 8.5, corrections: [{ reason: 'Forgot to clock out' }] }]);
});
