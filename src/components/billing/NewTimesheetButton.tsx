import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAddButton } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';

export function NewTimesheetButton(): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useAppNavigation();
  return (
    <FloatingAddButton
      label={t('editor.title')}
      onPress={() => navigation.navigate('ClientTimesheetEditor')}
    />
  );
}
