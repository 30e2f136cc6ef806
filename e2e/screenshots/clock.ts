import type { Page } from '@playwright/test';

import {
  addDays,
  createShift,
  goOffline,
  goOnline,
  pickDateOrTime,
  stubFailure,
  stubLoading,
  type Translate,
} from '../support';
import { demoUsers, expect, pressButton, scene } from '../support/screenshots';

const SITE = { latitude: 48.1, longitude: 11.5 };
const LONG_NAME = 'Compressor retrofit and control system migration, phase two';

async function clockInOffline(page: Page, t: Translate): Promise<void> {
  await expect(page.getByRole('timer')).toBeVisible();
  await goOffline(page);
  await pressButton(page, t('clock:actions.in'));
  await expect(page.getByText(t('sync:pending'))).toBeVisible();
}

scene.describe('with location', () => {
  scene.use({ permissions: ['geolocation'], geolocation: SITE });

  scene('with a rejected week', async ({ page, signIn }) => {
    await signIn(demoUsers.consultant);
    await expect(page.getByRole('timer')).toBeVisible();
  });

  scene('after a break', async ({ firm, page, signIn }) => {
    const employee = await firm.createEmployee();
    const location = await firm.createLocation(SITE);
    const project = await firm.createProject({ workLocationId: location.id });
    await firm.createAssignment(employee, project);
    await firm.createAssignment(employee, await firm.createProject({ name: 'Harbour substation' }));
    const at = (time: string): Date => firm.getInstant(firm.today, time);
    const taps: Parameters<typeof createShift>[3] = [
      ['break_start', at('12:00')],
      ['break_end', at('12:30')],
    ];
    await createShift(employee, project, at('08:00'), taps, SITE);
    await page.clock.setFixedTime(at('14:17'));
    await signIn(employee);
    await expect(page.getByRole('timer')).toBeVisible();
  });

  scene('on break outside the site', async ({ firm, page, signIn, t }) => {
    const employee = await firm.createEmployee();
    const location = await firm.createLocation({ ...SITE, latitude: 48.11 });
    const project = await firm.createProject({ name: LONG_NAME, workLocationId: location.id });
    await firm.createAssignment(employee, project);
    await createShift(employee, project, firm.getInstant(firm.today, '07:00'));
    await page.clock.setFixedTime(firm.getInstant(firm.today, '17:08'));
    await signIn(employee);
    await pressButton(page, t('clock:actions.break_start'));
    await expect(page.getByText(t('clock:flags.outside_location'))).toBeVisible();
  });
});

scene('offline', async ({ consultant, page, signIn, t }) => {
  await signIn(consultant);
  await clockInOffline(page, t);
});

scene('off', async ({ consultant, page, signIn }) => {
  await signIn(consultant);
  await expect(page.getByRole('timer')).toBeVisible();
});

scene('location explained', async ({ consultant, page, signIn, t }) => {
  await signIn(consultant);
  await pressButton(page, t('clock:location.turnOn'));
  await expect(page.getByRole('dialog').last()).toBeVisible();
});

scene('no projects', async ({ firm, page, signIn, t }) => {
  await signIn(await firm.createEmployee());
  await expect(page.getByText(t('clock:noProjects.title'))).toBeVisible();
});

scene('no projects as a manager', async ({ firm, page, signIn, t }) => {
  await signIn(firm.owner);
  await expect(page.getByText(t('clock:noProjects.managerMessage'))).toBeVisible();
});

scene('two banners', async ({ page, signIn, t }) => {
  await signIn(demoUsers.consultant);
  await expect(page.getByText(t('timesheet:callout.open'))).toBeVisible();
  await goOffline(page);
  // The demo consultant is clocked in only at some hours of the day.
  const actionName = new RegExp(`^(${t('clock:actions.in')}|${t('clock:actions.out')})$`);
  await expect(page.getByRole('button', { name: actionName })).toBeInViewport();
});

scene('project picker', async ({ firm, consultant, page, signIn, t }) => {
  await firm.createAssignment(consultant, await firm.createProject({ name: LONG_NAME }));
  await signIn(consultant);
  await pressButton(page, new RegExp(`^${t('clock:project.choose')}`));
  await expect(page.getByRole('radio', { name: LONG_NAME })).toBeVisible();
});

scene('forgotten clock-out', async ({ firm, project, consultant, page, signIn, t }) => {
  await createShift(consultant, project, firm.getInstant(addDays(firm.today, -1), '08:00'));
  await signIn(consultant);
  await expect(page.getByText(t('clock:forgotten.title'))).toBeVisible();
});

scene('end time', async ({ firm, project, consultant, page, signIn, t }) => {
  await createShift(consultant, project, firm.getInstant(addDays(firm.today, -1), '08:00'));
  await signIn(consultant);
  await pressButton(page, t('clock:forgotten.action'));
  await pickDateOrTime(page, t('clock:editor.end'), '02:30');
});

scene('added shift with errors', async ({ consultant, page, signIn, t }) => {
  await signIn(consultant);
  await pressButton(page, t('clock:shifts.link'));
  await pressButton(page, t('clock:shifts.add'));
  await pressButton(page, t('ui:save'));
  await expect(page.getByText(t('clock:errors.event_in_future'))).toBeVisible();
});

scene('my shifts', async ({ firm, project, consultant, page, signIn, t }) => {
  const at = (time: string): Date => firm.getInstant(firm.today, time);
  await createShift(consultant, project, at('01:00'), [['out', at('05:00')]]);
  await createShift(consultant, project, at('06:00'), [['out', at('09:40')]]);
  const [shift] = await consultant.api.list('/shifts');
  await consultant.api.post('/shift-corrections', {
    id: shift!.events[1].id,
    shiftId: shift!.id,
    projectId: project.id,
    startedAt: at('06:00'),
    endedAt: at('09:00'),
    breakMinutes: 15,
    reason: 'Clocked out in the car park',
  });
  await signIn(consultant);
  await pressButton(page, t('clock:shifts.link'));
  await expect(page.getByText(t('clock:shifts.title'))).toBeVisible();
});

scene('sync needs attention', async ({ firm, project, consultant, page, signIn, t }) => {
  await signIn(consultant);
  await clockInOffline(page, t);
  await createShift(consultant, project, firm.getInstant(firm.today, '07:00'));
  await goOnline(page);
  await expect(page.getByRole('button', { name: t('sync:banner.review') })).toBeVisible();
  await goOffline(page);
  await pressButton(page, t('clock:actions.break_start'));
  await pressButton(page, t('sync:banner.review'));
  await expect(page.getByText(t('clock:errors.shift_already_open'))).toBeVisible();
});

scene('sync empty', async ({ consultant, page, signIn, t }) => {
  await signIn(consultant);
  await page.goto('/sync');
  await expect(page.getByText(t('sync:empty.title'))).toBeVisible();
});

scene('loading', async ({ consultant, page, signIn }) => {
  await stubLoading(page, '/me/schedule');
  await signIn(consultant);
});

scene('failure', async ({ consultant, page, signIn, t }) => {
  await stubFailure(page, '/me/schedule');
  await signIn(consultant);
  await expect(page.getByRole('button', { name: t('ui:retry') })).toBeVisible();
});
