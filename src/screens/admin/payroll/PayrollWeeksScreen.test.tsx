import { screen } from '@testing-library/react-native';

import { buildMe, createServer, page, pressButton, renderScreen } from '@dev/testing';
import { buildTimeReport } from '@dev/testing/timesheetFixtures';

import { PayrollWeeksScreen } from './PayrollWeeksScreen';

const query = { employeeId: 'employee-jonas', from: '2026-12-01', to: '2026-12-31' };

function renderWeek(weekStart) {
  const report = buildTimeReport({ id: 'report-7', weekStart, status: 'submitted' });
  return renderScreen(PayrollWeeksScreen, {
    me: buildMe('hr'),
    server: createServer().on('get', '/time-reports', () => page([report])),
    params: { ...query, employeeName: 'Jonas Okafor' },
  });
}

test("a week of the person's period opens its report", async () => {
  const { server, navigations } = await renderWeek('2026-12-07');

  await pressButton(/13 Dec/);

  expect(server.getRequests('get', '/time-reports').at(-1).query).toEqual(query);
  expect(navigations).toEqual([{ name: 'ReportDetail', params: { reportId: 'report-7' } }]);
});

test("a week that crosses the period's edge is explained", async () => {
  await renderWeek('2026-12-28');

  expect(await screen.findByText(/only their days inside the period/)).toBeOnTheScreen();
});
