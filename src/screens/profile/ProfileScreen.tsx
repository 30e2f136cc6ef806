import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenContent, ScreenHeader } from '@/components/ui';
import { signOut } from '@/lib/session';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('profile')} />
      <ScreenContent>
        <Button variant="outline" label={t('actions.signOut')} onPress={signOut} />
      </ScreenContent>
    </Screen>
  );
}
