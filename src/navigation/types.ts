import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AreaParamList } from './routes';

export type TimePane = 'clock' | 'day' | 'week' | 'schedule';
export type TasksPane = 'mine' | 'team';
export type ManagePane = 'approvals' | 'projects' | 'schedule' | 'billing';

export type TabParamList = {
  Time: { tab?: TimePane; date?: string } | undefined;
  Tasks: { tab?: TasksPane } | undefined;
  Manage: { tab?: ManagePane } | undefined;
  Admin: undefined;
};

type CodeParams = { email?: string; code?: string } | undefined;

export type RootParamList = AreaParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: undefined;
  AcceptInvite: CodeParams;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: CodeParams;
  ProfileLoading: undefined;
  AccountNotSetUp: undefined;
  FirmSetup: undefined;
};

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends AppParamList {}
  }
}
