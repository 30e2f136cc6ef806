import ReloadIcon from '@hugeicons/core-free-icons/ReloadIcon';
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useUnsyncedGroups } from '@/hooks/sync/useQueueItems';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/hooks';
import { useQueueStore } from '@/store/queue';

/** Says that items need attention, that the phone is offline, or that an upload failed. */
export function SyncBanner({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { pending, refused } = useUnsyncedGroups();
  const hasFailed = useQueueStore((queue) => queue.failure !== null) && pending.length > 0;
  const onPress = (): void => navigation.navigate('Sync');

  return (
    <>
      {refused.length > 0 && (
        <Banner
          tone="danger"
          message={t('banner.refused', { count: refused.length })}
          action={{ label: t('banner.review'), onPress }}
          className={className}
        />
      )}
      {(!isOnline || hasFailed) && (
        <Banner
          tone="warning"
          icon={isOnline ? ReloadIcon : WifiDisconnected01Icon}
          message={t(isOnline ? 'banner.unreachable' : 'banner.offline')}
          action={pending.length > 0 ? { label: t('banner.view'), onPress } : undefined}
          className={className}
        />
      )}
    </>
  );
}
