import { approvalsRoutes, type ApprovalsParamList } from './approvals';
import { billingRoutes, type BillingParamList } from './billing';
import { clockRoutes, type ClockParamList } from './clock';
import { leaveRoutes, type LeaveParamList } from './leave';
import { notificationsRoutes, type NotificationsParamList } from './notifications';
import { organizationRoutes, type OrganizationParamList } from './organization';
import { payrollRoutes, type PayrollParamList } from './payroll';
import { peopleRoutes, type PeopleParamList } from './people';
import { privacyRoutes, type PrivacyParamList } from './privacy';
import { profileRoutes, type ProfileParamList } from './profile';
import { projectsRoutes, type ProjectsParamList } from './projects';
import { syncRoutes, type SyncParamList } from './sync';
import { tasksRoutes, type TasksParamList } from './tasks';
import { timesheetRoutes, type TimesheetParamList } from './timesheet';

export type AreaParamList = ApprovalsParamList &
  BillingParamList &
  ClockParamList &
  LeaveParamList &
  NotificationsParamList &
  OrganizationParamList &
  PayrollParamList &
  PeopleParamList &
  PrivacyParamList &
  ProfileParamList &
  ProjectsParamList &
  SyncParamList &
  TasksParamList &
  TimesheetParamList;

/** The screens that open above the tabs. */
export const areaRoutes = {
  ...approvalsRoutes,
  ...billingRoutes,
  ...clockRoutes,
  ...leaveRoutes,
  ...notificationsRoutes,
  ...organizationRoutes,
  ...payrollRoutes,
  ...peopleRoutes,
  ...privacyRoutes,
  ...profileRoutes,
  ...projectsRoutes,
  ...syncRoutes,
  ...tasksRoutes,
  ...timesheetRoutes,
};
