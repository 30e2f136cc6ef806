import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Avatar, Screen, TabHeader, TopTabs } from '@/components/ui';
import { useMe } from '@/hooks/useMe';

import type { TabDefinition } from './definitions';
import { useDateRollover } from './useDateRollover';

function HeaderButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fullName } = useMe();
  return (
    <>
      <NotificationBell />
      <Pressable
        role="button"
        aria-label={t('profile')}
        onPress={() => navigation.navigate('Profile')}
        className="h-11 w-11 items-center justify-center active:opacity-60"
      >
        <Avatar name={fullName} size={40} tone="brand" round />
      </Pressable>
    </>
  );
}

/** A bottom tab: its header, its top tabs, and the pane that the route's `tab` param selects. */
export function TabHost({ tab }: { tab: TabDefinition }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<{ setParams(params: { tab: string }): void }>();
  const params: { tab?: string } | undefined = useRoute().params;
  const { permissions } = useMe();
  useDateRollover();

  const panes = tab.panes.filter(({ permission }) => permissions.includes(permission));
  const selectedPane = panes.find(({ name }) => name === params?.tab) ?? panes[0];

  return (
    <Screen>
      <TabHeader title={t(`tabs.${tab.name}`)} right={<HeaderButtons />} />
      {selectedPane && panes.length > 1 && (
        <TopTabs
          tabs={panes.map(({ name }) => ({ value: name, label: t(`panes.${name}`) }))}
          value={selectedPane.name}
          onChange={(name) => navigation.setParams({ tab: name })}
        />
      )}
      <View className="flex-1">{selectedPane && <selectedPane.component />}</View>
    </Screen>
  );
}
