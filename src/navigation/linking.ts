import {
  getActionFromState,
  StackActions,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import { Linking } from 'react-native';

import type { SessionStatus } from '@/store/session';

import type { AreaRoute } from './areaRoutes';
import { areaRoutes } from './routes';
import type { RootParamList } from './types';

const INITIAL_ROUTES: Record<SessionStatus, keyof RootParamList> = {
  signedOut: 'SignIn',
  profileUnknown: 'ProfileLoading',
  profileNotFound: 'AccountNotSetUp',
  firmSetupRequired: 'FirmSetup',
  signedIn: 'Tabs',
};

const areaPaths = Object.fromEntries(
  Object.entries<AreaRoute>(areaRoutes).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
);

/** Navigating to the current route would keep its state, such as a form, under the new params. */
const getLinkAction: typeof getActionFromState = (state, config) => {
  const route = state.routes.at(-1);
  if (!route || route.name === 'Tabs') return getActionFromState(state, config);
  // Any action is dispatched, although the option's type lists only the common ones.
  const action: NavigationAction = StackActions.push(route.name, route.params);
  return action as ReturnType<typeof getActionFromState>;
};

/** A linked screen opens above the first screen of `status`, so that Back has a target. */
export function getLinking(
  status: SessionStatus,
  opensLaunchLink: boolean,
): LinkingOptions<RootParamList> {
  return {
    prefixes: ['sitehour://'],
    // The default gives up after 150 ms, which drops the link on a slow start.
    getInitialURL: () => (opensLaunchLink ? Linking.getInitialURL() : null),
    getActionFromState: getLinkAction,
    config: {
      initialRouteName: INITIAL_ROUTES[status],
      screens: {
        ...areaPaths,
        Tabs: { screens: { Time: 'time', Tasks: 'tasks', Manage: 'manage', Admin: 'admin' } },
        AcceptInvite: 'accept-invite',
        ForgotPassword: 'forgot-password',
        ResetPassword: 'reset-password',
      },
    },
  };
}
