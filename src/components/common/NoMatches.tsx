import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NoMatches(): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <EmptyState icon={Search01Icon} title={t('noMatches.title')} message={t('noMatches.message')} />
  );
}
