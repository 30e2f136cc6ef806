import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';

import * as clockDial from '@/components/clock/ClockDial';
import * as clockPanel from '@/components/clock/ClockPanel';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/clock/useClockActions';
import { POSITION_TIMEOUT_MS } from '@/lib/sync/position';
import {
  buildMe,
  createDeferred,
  createDevice,
  createServer,
  page,
  pressButton,
  problem,
  renderScreen,
} from '@dev/testing';
import { answerClockEvents, buildShift, listSentEvents } from '@dev/testing/clockFixtures';
import { buildSchedule, buildScheduleAssignment } from '@dev/testing/scheduleFixtures';

import { ClockScreen } from './ClockScreen';

const refinery = buildScheduleAssignment();
const harbour = buildScheduleAssignment({
  projectId: 'project-2',
  projectCode: 'HB-110',
  projectName: 'Harbour substation',
});

// Thursday, 11:00 in Berlin.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T10:00:00Z') }));
afterEach(() => jest.useRealTimers());

function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function renderClock({ shifts = [], assignments = [refinery], device, code, me } = {}) {
  // Later fetches stay unanswered, so the screen shows the first one with the queue applied.
  let isFirstFetch = true;
  const server = answerClockEvents(createServer(), code)
    .on('get', '/me/schedule', () => buildSchedule({ assignments }))
    .on('get', '/shifts', () => {
      const answer = isFirstFetch ? page(shifts) : createDeferred().promise;
      isFirstFetch = false;
      return answer;
    });
  const rendered = await renderScreen(ClockScreen, { server, me, device: createDevice(device) });
  await advanceTime(1);
  return rendered;
}

async function tapButton(name) {
  await pressButton(name);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

test('without an assignment, Clock in is disabled', async () => {
  await renderClock({ assignments: [] });

  expect(screen.getByText('No projects assigned yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();
});

test.each([
  ['manager', 'Open projects', { screen: 'Manage', params: { tab: 'projects' } }],
  ['hr', 'Open Admin', { screen: 'Admin' }],
  ['approver', 'Open approvals', { screen: 'Manage', params: { tab: 'approvals' } }],
])('without an assignment, the role %s is offered "%s"', async (role, label, params) => {
  const { navigations } = await renderClock({ assignments: [], me: buildMe(role) });

  await pressButton(label);

  expect(navigations).toMatchObject([{ name: 'Tabs', params }]);
});

test('one tap clocks in to the last project, with a haptic tick', async () => {
  const shifts = [buildShift('2027-01-13T07:00:00Z', ['out', '2027-01-13T16:00:00Z'])];
  const { server, device } = await renderClock({ shifts, assignments: [harbour, refinery] });

  await tapButton('Clock in');

  expect(listSentEvents(server)).toMatchObject([{ type: 'in', projectId: refinery.projectId }]);
  expect(screen.getByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
  expect(device.hapticTickCount).toBe(1);
});

test('the second tap of a double tap does not clock out', async () => {
  const { server } = await renderClock();

  await pressButton('Clock in');
  await tapButton('Clock out');

  expect(listSentEvents(server)).toMatchObject([{ type: 'in' }]);
});

test('the screen stays Off when the storage write fails', async () => {
  await renderClock();
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await tapButton('Clock in');

  expect(screen.getByText('Off')).toBeOnTheScreen();
  expect(screen.getByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
});

test('a break offers no clock-out and stops the timer', async () => {
  await renderClock({ shifts: [buildShift('2027-01-14T07:00:00Z')] });

  await tapButton('Break');
  await advanceTime(3000);

  expect(screen.getByText('On break')).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: 'Clocked time 3:00:00' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clock out' })).toBeNull();
});

test("clocking out names the shift and opens Day on the shift's date", async () => {
  const shift = buildShift('2027-01-13T22:00:00Z');
  const { server, navigations } = await renderClock({ shifts: [shift] });

  await tapButton('Clock out');

  expect(listSentEvents(server)).toMatchObject([{ type: 'out', shiftId: shift.id }]);
  expect(navigations).toMatchObject([{ params: { params: { tab: 'day', date: '2027-01-13' } } }]);
});

test('choosing another project switches at one instant', async () => {
  const shifts = [buildShift('2027-01-14T07:00:00Z')];
  const { server } = await renderClock({ shifts, assignments: [refinery, harbour] });

  await pressButton(/^Switch project/);
  await userEvent.press(await screen.findByRole('radio', { name: /Harbour substation/ }));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);

  const [clockOut, clockIn] = listSentEvents(server);
  expect(clockOut.type).toBe('out');
  expect(clockIn).toMatchObject({ type: 'in', projectId: harbour.projectId, at: clockOut.at });
});

test('the running timer re-renders only the dial', async () => {
  const renderPanel = jest.spyOn(clockPanel, 'ClockPanel');
  const renderDial = jest.spyOn(clockDial, 'ClockDial');
  await renderClock({ shifts: [buildShift('2027-01-14T07:00:00Z')] });
  expect(renderPanel).toHaveBeenCalled();
  jest.clearAllMocks();

  for (let second = 0; second < 61; second += 1) await advanceTime(1000);

  expect(screen.getByRole('timer', { name: /^Clocked time 3:01:0[01]$/ })).toBeOnTheScreen();
  expect(renderDial.mock.calls.length).toBeGreaterThanOrEqual(60);
  expect(renderPanel).not.toHaveBeenCalled();
});

test('offline, the event is shown as "Pending sync"', async () => {
  const { device } = await renderClock();
  await act(async () => device.setOnline(false));

  await tapButton('Clock in');

  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});

test('offline, an assignment that starts at midnight becomes available', async () => {
  jest.setSystemTime(new Date('2027-01-14T22:59:45Z'));
  const { device } = await renderClock({ assignments: [{ ...harbour, startDate: '2027-01-15' }] });
  await act(async () => device.setOnline(false));
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();

  await advanceTime(30_000);

  expect(screen.getByRole('button', { name: 'Clock in' })).toBeEnabled();
});

test('a refused clock-in returns to Off and asks for attention', async () => {
  const { navigations } = await renderClock({ code: 'project_not_active' });

  await tapButton('Clock in');
  await pressButton('Review');

  expect(screen.getByText('Off')).toBeOnTheScreen();
  expect(navigations).toMatchObject([{ name: 'Sync' }]);
});

test('a shift that is open for over 16 h asks for its end time', async () => {
  const shift = buildShift('2027-01-13T07:00:00Z');
  const { navigations } = await renderClock({ shifts: [shift] });

  await pressButton('Enter end time');

  expect(screen.queryByRole('timer')).toBeNull();
  expect(navigations).toEqual([
    { name: 'ShiftEditor', params: { date: '2027-01-13', shiftId: shift.id } },
  ]);
});

test('the clock works when only the shifts fail to load', async () => {
  const server = createServer().on('get', '/shifts', () => problem(503, 'database_unavailable'));
  await renderScreen(ClockScreen, { server });

  expect(await screen.findByRole('button', { name: 'Clock in' })).toBeEnabled();
});

describe('location', () => {
  test('is explained before the system asks', async () => {
    const { device } = await renderClock({ device: { locationPermission: 'undetermined' } });

    await pressButton('Turn on');
    expect(await screen.findByText(/never in the background/)).toBeOnTheScreen();
    expect(device.locationPermission).toBe('undetermined');
    await pressButton('Continue');
    await advanceTime(500);

    expect(device.locationPermission).toBe('granted');
  });

  test.each([
    [{ locationPermission: 'blocked' }, /^Location access is off/],
    [{ isLocationPrecise: false }, /^Precise location is off/],
    [{ isLocationEnabled: false }, /^Location is switched off/],
  ])('%j has its notice and does not stop the clock', async (device, notice) => {
    const { server } = await renderClock({ device });

    await tapButton('Clock in');

    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(screen.getByText('No location')).toBeOnTheScreen();
    expect(listSentEvents(server)).toEqual([expect.not.objectContaining({ longitude: 13.405 })]);
  });

  test('that is slow delays the upload by 5 s, and not the screen', async () => {
    const { server } = await renderClock({ device: { position: createDeferred().promise } });

    await tapButton('Clock in');
    expect(screen.getByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
    expect(listSentEvents(server)).toEqual([]);
    await advanceTime(POSITION_TIMEOUT_MS);

    expect(listSentEvents(server)).toHaveLength(1);
    expect(screen.getByText(/^Your location took too long/)).toBeOnTheScreen();
  });

  test('away from the site is flagged with its distance', async () => {
    await renderClock({ device: { position: { latitude: 48.11, longitude: 11.5, mocked: true } } });

    await tapButton('Clock in');

    expect(screen.getByText('1.1 km from East refinery')).toBeOnTheScreen();
    expect(screen.getByText('Outside location')).toBeOnTheScreen();
    expect(screen.getByText('Simulated location')).toBeOnTheScreen();
  });
});
