import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { cancelConfirmation, useNavigationTheme } from '@/components/ui';
import { MeContext } from '@/context/me';
import { refetchStaleQueries } from '@/lib/query/queryClient';
import { AcceptInviteScreen } from '@/screens/auth/AcceptInviteScreen';
import { AccountNotSetUpScreen } from '@/screens/auth/AccountNotSetUpScreen';
import { FirmSetupScreen } from '@/screens/auth/FirmSetupScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { ProfileLoadingScreen } from '@/screens/auth/ProfileLoadingScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { useSessionStore } from '@/store/session';

import type { AreaRoute } from './areaRoutes';
import { getLinking } from './linking';
import { areaRoutes, type AreaParamList } from './routes';
import { MainTabs } from './tabs/MainTabs';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

const areaScreens = Object.entries<AreaRoute>(areaRoutes).map(([name, { component }]) => (
  <Stack.Screen key={name} name={name as keyof AreaParamList} component={component} />
));

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 the default swipes back from anywhere, which pre-empts a row's own swipe.
  fullScreenGestureEnabled: false,
};

/** A link, a notification or the session's end can replace a screen at any time. */
function dismissPreviousScreenInput(): void {
  Keyboard.dismiss();
  cancelConfirmation();
}

/** The session's status decides which screens exist; no screen navigates to change it. */
export function RootNavigator({ opensLaunchLink }: { opensLaunchLink: boolean }): ReactElement {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const { status, me, signInCount } = useSessionStore();
  const linking = useMemo(() => getLinking(status, opensLaunchLink), [status, opensLaunchLink]);

  return (
    <MeContext value={me}>
      <NavigationContainer
        theme={theme}
        linking={linking}
        documentTitle={{ formatter: () => t('appName') }}
        onStateChange={refetchStaleQueries}
      >
        <Stack.Navigator
          screenOptions={SCREEN_OPTIONS}
          screenListeners={{ focus: dismissPreviousScreenInput }}
        >
          {status === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
          {status === 'profileUnknown' && (
            <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />
          )}
          {status === 'profileNotFound' && (
            <Stack.Screen name="AccountNotSetUp" component={AccountNotSetUpScreen} />
          )}
          {status === 'firmSetupRequired' && (
            <Stack.Screen name="FirmSetup" component={FirmSetupScreen} />
          )}
          {me && (
            <Stack.Group navigationKey={me.id}>
              <Stack.Screen name="Tabs" component={MainTabs} />
              {areaScreens}
            </Stack.Group>
          )}
          {/* A mailed link opens these in any status; the key closes them when it changes. */}
          <Stack.Group navigationKey={`${status}:${signInCount}`}>
            <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </MeContext>
  );
}
