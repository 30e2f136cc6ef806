import { act, waitFor } from '@testing-library/react-native';

import { useQueueSync } from '@/hooks/sync/useQueueSync';
import { invalidateResources } from '@/lib/query/queryClient';
import { enqueueClockEvents } from '@/lib/sync/actions';
import { buildClockIn } from '@/utils/clockTaps';
import { createDevice, createServer, page, renderScreen } from '@dev/testing';

import { useShiftReminder } from './useShiftReminder';

const OPEN_SHIFT = {
  id: 'shift-1',
  projectId: 'project-1',
  timeZone: 'Europe/Berlin',
  workDate: '2027-01-14',
  startedAt: '2027-01-14T07:00:00Z',
  endedAt: null,
  events: [],
  flags: [],
};

function Reminder() {
  useQueueSync();
  useShiftReminder();
  return null;
}

async function renderAt(now, server = createServer()) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));
  server.on('get', '/shifts', () => page([OPEN_SHIFT]));
  const device = createDevice({ notificationPermission: 'granted' });
  await renderScreen(Reminder, { server, device });
  await act(() => invalidateResources('shifts', 'notification-preferences'));
  return { server, device, listReminders: () => [...device.scheduledNotifications.values()] };
}

afterEach(() => Date.now.mockRestore());

test('an open shift schedules a reminder an hour past its end', async () => {
  const { listReminders } = await renderAt('2027-01-14T10:00:00Z');
  await waitFor(() =>
    expect(listReminders()).toMatchObject([
      { at: new Date('2027-01-14T17:00:00Z'), body: expect.stringContaining('17:00') },
    ]),
  );
});

test('the end of the shift cancels the reminder', async () => {
  const { server, listReminders } = await renderAt('2027-01-14T10:00:00Z');
  await waitFor(() => expect(listReminders()).toHaveLength(1));
  server.on('get', '/shifts', () => page([{ ...OPEN_SHIFT, endedAt: '2027-01-14T10:00:00Z' }]));
  await act(() => invalidateResources('shifts'));
  await waitFor(() => expect(listReminders()).toEqual([]));
});

test('switching the reminder off cancels it', async () => {
  const { server, listReminders } = await renderAt('2027-01-14T10:00:00Z');
  await waitFor(() => expect(listReminders()).toHaveLength(1));
  server.on('get', '/notification-preferences', () => ({
    preferences: [{ kind: 'shift_overrun', enabled: false }],
  }));
  await act(() => invalidateResources('notification-preferences'));
  await waitFor(() => expect(listReminders()).toEqual([]));
});

test('starting the app after the reminder does not repeat it', async () => {
  const { listReminders } = await renderAt('2027-01-14T17:30:00Z');
  expect(listReminders()).toEqual([]);
});

test('a clock-in made offline schedules the reminder', async () => {
  const { server, device, listReminders } = await renderAt('2027-01-14T07:00:00Z');
  server.on('get', '/shifts', () => page([]));
  await act(() => invalidateResources('shifts'));
  await waitFor(() => expect(listReminders()).toEqual([]));
  await act(async () => device.setOnline(false));

  const clockIn = buildClockIn('shift-2', OPEN_SHIFT, Date.now());
  await act(() => enqueueClockEvents('employee-ana', [clockIn], async () => null));

  await waitFor(() =>
    expect(listReminders()).toMatchObject([{ at: new Date('2027-01-14T17:00:00Z') }]),
  );
});
