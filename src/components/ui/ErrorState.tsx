import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

const kindStyles = {
  failure: { icon: Alert02Icon, tone: 'danger' },
  offline: { icon: WifiDisconnected01Icon, tone: 'warning' },
  forbidden: { icon: SquareLock02Icon, tone: 'neutral' },
} as const;

type ErrorStateProps = {
  kind?: keyof typeof kindStyles;
  title?: string;
  message?: string;
  onRetry?: () => void;
};

export function ErrorState({
  kind = 'failure',
  title,
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <EmptyState
      {...kindStyles[kind]}
      title={title ?? t(`error.${kind}.title`)}
      message={message ?? t(`error.${kind}.message`)}
      action={onRetry && { label: t('retry'), icon: RefreshIcon, onPress: onRetry }}
    />
  );
}
