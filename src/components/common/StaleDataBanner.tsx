import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { isOffline } from '@/lib/errors';

type Props = { error: unknown; onRetry(): unknown; className?: string };

/** Says that the data on screen is cached because its refetch failed. Empty without `error`. */
export function StaleDataBanner({ error, onRetry, className }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const content = isOffline(error)
    ? { icon: WifiDisconnected01Icon, message: t('states.staleOffline') }
    : { message: t('states.stale'), action: { label: t('actions.retry'), onPress: onRetry } };
  return <Banner tone="warning" className={className} {...content} />;
}
