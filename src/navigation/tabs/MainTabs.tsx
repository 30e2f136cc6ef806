import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createTabIcon, TabBar } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useSignedInEffects } from '@/hooks/useSignedInEffects';
import { useSessionStore } from '@/store/session';

import type { TabParamList } from '../types';
import { TABS } from './definitions';
import { TabHost } from './TabHost';

const Tab = createBottomTabNavigator<TabParamList>();

/** A component of its own, so that the effects' state does not render the tabs again. */
function SignedInEffects(): null {
  useSignedInEffects();
  return null;
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useMe();
  const isNewFirm = useSessionStore((session) => session.isNewFirm);
  const tabs = TABS.filter(({ panes }) =>
    panes.some(({ permission }) => permissions.includes(permission)),
  );
  const opensOnAdmin = isNewFirm && tabs.some(({ name }) => name === 'Admin');

  return (
    <>
      <Tab.Navigator
        initialRouteName={opensOnAdmin ? 'Admin' : undefined}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {tabs.map((tab) => (
          <Tab.Screen
            key={tab.name}
            name={tab.name}
            options={{ title: t(`tabs.${tab.name}`), tabBarIcon: createTabIcon(tab.icon) }}
          >
            {() => <TabHost tab={tab} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
      <SignedInEffects />
    </>
  );
}
