import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';

/** Ends the first steps, and suggests the holidays while the firm has none. */
export function FirstStepsDoneBanner({ hasHolidays }: { hasHolidays: boolean }): ReactElement {
  const { t } = useTranslation(['organization', 'common']);
  const navigation = useAppNavigation();
  const addAction = {
    label: t('common:actions.add'),
    onPress: () => navigation.navigate('Holidays'),
  };
  return (
    <Banner
      tone="success"
      title={t('firstSteps.finished.title')}
      message={t(hasHolidays ? 'firstSteps.finished.message' : 'firstSteps.finished.addHolidays')}
      action={hasHolidays ? undefined : addAction}
    />
  );
}
