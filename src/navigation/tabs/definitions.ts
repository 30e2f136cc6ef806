import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon';
import CheckmarkSquare02Icon from '@hugeicons/core-free-icons/CheckmarkSquare02Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon';
import type { ComponentType } from 'react';

import type { IconSource } from '@/components/ui';
import { AdminHomeScreen } from '@/screens/admin/AdminHomeScreen';
import { ApprovalsScreen } from '@/screens/manage/approvals/ApprovalsScreen';
import { BillingScreen } from '@/screens/manage/billing/BillingScreen';
import { ProjectsScreen } from '@/screens/manage/projects/ProjectsScreen';
import { ScheduleBoardScreen } from '@/screens/manage/schedule/ScheduleBoardScreen';
import { MyTasksScreen } from '@/screens/tasks/MyTasksScreen';
import { TeamProgressScreen } from '@/screens/tasks/TeamProgressScreen';
import { ClockScreen } from '@/screens/time/ClockScreen';
import { DayScreen } from '@/screens/time/DayScreen';
import { MyScheduleScreen } from '@/screens/time/MyScheduleScreen';
import { WeekScreen } from '@/screens/time/WeekScreen';
import type { Permission } from '@/store/session';

import type { ManagePane, TabParamList, TasksPane, TimePane } from '../types';

type Pane = {
  name: TimePane | TasksPane | ManagePane | 'home';
  component: ComponentType;
  permission: Permission;
};

/** A tab is shown when the user has the permission of at least one of its panes. */
export type TabDefinition = { name: keyof TabParamList; icon: IconSource; panes: Pane[] };

export const TABS: TabDefinition[] = [
  {
    name: 'Time',
    icon: Clock01Icon,
    panes: [
      { name: 'clock', component: ClockScreen, permission: 'track_time' },
      { name: 'day', component: DayScreen, permission: 'track_time' },
      { name: 'week', component: WeekScreen, permission: 'track_time' },
      { name: 'schedule', component: MyScheduleScreen, permission: 'track_time' },
    ],
  },
  {
    name: 'Tasks',
    icon: CheckmarkSquare02Icon,
    panes: [
      { name: 'mine', component: MyTasksScreen, permission: 'view_tasks' },
      { name: 'team', component: TeamProgressScreen, permission: 'manage_tasks' },
    ],
  },
  {
    name: 'Manage',
    icon: Briefcase01Icon,
    panes: [
      { name: 'approvals', component: ApprovalsScreen, permission: 'decide_reports' },
      { name: 'projects', component: ProjectsScreen, permission: 'manage_projects' },
      { name: 'schedule', component: ScheduleBoardScreen, permission: 'manage_projects' },
      { name: 'billing', component: BillingScreen, permission: 'manage_billing' },
    ],
  },
  {
    name: 'Admin',
    icon: UserGroupIcon,
    panes: [{ name: 'home', component: AdminHomeScreen, permission: 'manage_people' }],
  },
];
