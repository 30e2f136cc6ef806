import { screen } from '@testing-library/react-native';

import { createServer, pressButton, problem, renderScreen } from '@dev/testing';
import { buildSchedule, buildScheduleAssignment, DAY_SHIFT } from '@dev/testing/scheduleFixtures';

import { MyScheduleScreen } from './MyScheduleScreen';

function renderWeek(overrides) {
  const server = createServer().on('get', '/me/schedule', () => buildSchedule(overrides));
  return renderScreen(MyScheduleScreen, { server, params: { date: '2027-01-14' } });
}

test('each working day shows project, client, location and shift', async () => {
  await renderWeek();

  expect(await screen.findAllByText('Refinery turnaround')).toHaveLength(5);
  expect(screen.getAllByText('Norvale Energy · East refinery')).toHaveLength(5);
  expect(screen.getAllByText('08:00 – 17:00')).toHaveLength(5);
  expect(screen.getAllByText('Day off')).toHaveLength(2);
});

test('a holiday replaces the shift', async () => {
  await renderWeek({
    holidays: [{ date: '2027-01-13', name: 'Founders Day', workLocationId: null }],
  });

  expect(await screen.findByText('Holiday · Founders Day')).toBeOnTheScreen();
  expect(screen.getAllByText('Refinery turnaround')).toHaveLength(4);
});

test('pending leave is marked and keeps the shift', async () => {
  await renderWeek({
    leave: [
      {
        id: 'leave-1',
        kind: 'vacation',
        status: 'pending',
        startDate: '2027-01-15',
        endDate: '2027-01-17',
      },
    ],
  });

  expect(await screen.findByText('Leave requested')).toBeOnTheScreen();
  expect(screen.getAllByText('Refinery turnaround')).toHaveLength(5);
});

test('a night shift in another time zone says both', async () => {
  const workPeriod = { ...DAY_SHIFT, weekdays: [7], startTime: '22:00', endTime: '06:00' };
  await renderWeek({
    assignments: [buildScheduleAssignment({ workPeriod, timeZone: 'America/Sao_Paulo' })],
  });

  expect(await screen.findByText('Ends next day')).toBeOnTheScreen();
  expect(screen.getByText('Sao Paulo time')).toBeOnTheScreen();
});

test('the next week needs no request', async () => {
  const { server } = await renderWeek({
    assignments: [buildScheduleAssignment({ endDate: '2027-01-19' })],
  });

  await pressButton('Next week');

  expect(screen.getAllByText('Refinery turnaround')).toHaveLength(2);
  expect(server.getRequests('get', '/me/schedule')).toHaveLength(1);
});

test('an employee without assignments is told so', async () => {
  await renderWeek({ assignments: [] });

  expect(await screen.findByText('No projects assigned yet')).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  const server = createServer().on('get', '/me/schedule', () =>
    problem(503, 'database_unavailable'),
  );
  await renderScreen(MyScheduleScreen, { server });
  server.on('get', '/me/schedule', () => buildSchedule());

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Request leave' })).toBeOnTheScreen();
});
