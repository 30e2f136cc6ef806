import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common';
import { KIND_GROUPS } from '@/components/notifications/kindAppearance';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { PreferenceGroup } from '@/components/notifications/PreferenceGroup';
import { Screen, ScreenContent, ScreenHeader, Text } from '@/components/ui';
import {
  useNotificationPreferences,
  useSetNotificationPreference,
} from '@/hooks/notifications/useNotificationPreferences';

export function NotificationPreferencesScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const query = useNotificationPreferences();
  const setPreference = useSetNotificationPreference();

  return (
    <Screen>
      <ScreenHeader title={t('preferences.title')} />
      <QueryView query={query}>
        {(preferences) => (
          <ScreenContent>
            <PermissionBanner />
            <Text color="secondary">{t('preferences.intro')}</Text>
            {KIND_GROUPS.map((group) => (
              <PreferenceGroup
                key={group}
                group={group}
                preferences={preferences}
                onChange={setPreference.mutate}
              />
            ))}
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
