import approvals from './approvals.json';
import attachments from './attachments.json';
import auth from './auth.json';
import billing from './billing.json';
import clock from './clock.json';
import common from './common.json';
import leave from './leave.json';
import notifications from './notifications.json';
import organization from './organization.json';
import payroll from './payroll.json';
import people from './people.json';
import privacy from './privacy.json';
import profile from './profile.json';
import projects from './projects.json';
import schedule from './schedule.json';
import sync from './sync.json';
import tasks from './tasks.json';
import timesheet from './timesheet.json';
import ui from './ui.json';

export const ptBR = {
  approvals,
  attachments,
  auth,
  billing,
  clock,
  common,
  leave,
  notifications,
  organization,
  payroll,
  people,
  privacy,
  profile,
  projects,
  schedule,
  sync,
  tasks,
  timesheet,
  ui,
};
