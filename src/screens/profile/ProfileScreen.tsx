import Logout03Icon from '@hugeicons/core-free-icons/Logout03Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivacySection } from '@/components/privacy/PrivacySection';
import { OwnRecord } from '@/components/profile/OwnRecord';
import { SettingsSection } from '@/components/profile/SettingsSection';
import { Button, Screen, ScreenContent, ScreenHeader } from '@/components/ui';
import { useSignOut } from '@/hooks/profile/useSignOut';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const requestSignOut = useSignOut();
  return (
    <Screen>
      <ScreenHeader title={t('profile')} />
      <ScreenContent>
        <OwnRecord />
        <SettingsSection />
        <PrivacySection />
        <Button
          variant="outline"
          icon={Logout03Icon}
          label={t('actions.signOut')}
          className="mt-2"
          onPress={() => void requestSignOut()}
        />
      </ScreenContent>
    </Screen>
  );
}
