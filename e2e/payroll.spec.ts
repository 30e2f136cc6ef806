import { readFile } from 'node:fs/promises';

import { addDays, expect, pickDateOrTime, pressButton, test } from './support';

test("HR reads a week's payroll summary and exports it", async ({
  firm,
  project,
  page,
  signIn,
  openAdminRow,
}) => {
  const employee = await firm.createEmployee({ fullName: '=2+3 Łódź', employeeNo: 'P-1' });
  await firm.createAssignment(employee, project);
  await firm.createApprovedWeek(employee, project, { dailyHours: [10.25, 6, 8] });
  const [from, to] = [firm.lastWeekStart, addDays(firm.lastWeekStart, 4)];
  await signIn(firm.owner);
  await openAdminRow('Payroll summary');

  await pressButton(page, 'Choose dates');
  await pickDateOrTime(page, 'From', from);
  await pickDateOrTime(page, 'To', to);
  await pressButton(page, 'Show');
  await expect(page.getByLabel('Approved: 24.25 h')).toBeVisible();
  await expect(page.getByLabel('Above daily target: 2.25 h')).toBeVisible();
  await expect(page.getByText("No country's pay law is applied.")).toBeVisible();
  await pressButton(page, 'Export');
  const download = page.waitForEvent('download');
  await pressButton(page, 'CSV');

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `\r\n'=2+3 Łódź,P-1,${from},${to},40,24.25,0,0,2.25,0,0,0,0,0,\r\n`,
  );
});
