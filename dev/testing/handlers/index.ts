import type { TestServer } from '../server';
import { registerApprovalsHandlers } from './approvals';
import { registerAuthHandlers } from './auth';
import { registerBillingHandlers } from './billing';
import { registerClockHandlers } from './clock';
import { registerLeaveHandlers } from './leave';
import { registerNotificationsHandlers } from './notifications';
import { registerOrganizationHandlers } from './organization';
import { registerPayrollHandlers } from './payroll';
import { registerPrivacyHandlers } from './privacy';
import { registerProjectsHandlers } from './projects';
import { registerScheduleHandlers } from './schedule';
import { registerTasksHandlers } from './tasks';
import { registerTimesheetHandlers } from './timesheet';

export function registerDefaultHandlers(server: TestServer): void {
  registerApprovalsHandlers(server);
  registerAuthHandlers(server);
  registerBillingHandlers(server);
  registerClockHandlers(server);
  registerLeaveHandlers(server);
  registerNotificationsHandlers(server);
  registerOrganizationHandlers(server);
  registerPayrollHandlers(server);
  registerPrivacyHandlers(server);
  registerProjectsHandlers(server);
  registerScheduleHandlers(server);
  registerTasksHandlers(server);
  registerTimesheetHandlers(server);
}
