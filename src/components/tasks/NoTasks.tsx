import CheckmarkSquare02Icon from '@hugeicons/core-free-icons/CheckmarkSquare02Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type Action } from '@/components/ui';

type Props = {
  isFiltered: boolean;
  /** The message and action of a list that is empty without a filter. */
  message: string;
  action?: Action;
  onClearFilters(): void;
};

export function NoTasks({ isFiltered, onClearFilters, ...content }: Props): ReactElement {
  const { t } = useTranslation('tasks');
  if (!isFiltered)
    return <EmptyState icon={CheckmarkSquare02Icon} title={t('empty.title')} {...content} />;
  return (
    <EmptyState
      icon={Search01Icon}
      title={t('empty.title')}
      message={t('empty.noMatch')}
      action={{ label: t('empty.clearFilters'), onPress: onClearFilters }}
    />
  );
}
