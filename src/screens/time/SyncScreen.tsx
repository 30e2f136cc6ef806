import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components/ui';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
    </Screen>
  );
}
