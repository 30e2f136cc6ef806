import { useTranslation } from 'react-i18next';

import { showStorageFailure } from '@/components/sync/showStorageFailure';
import { useConfirm } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { discardRefused, retryRefused } from '@/lib/sync/actions';
import { uploadQueue } from '@/lib/sync/upload';

type SyncActions = {
  syncNow(): Promise<void>;
  retry(subjectId: string): Promise<void>;
  /** Asks for confirmation first. */
  discard(subjectId: string): Promise<void>;
};

export function useSyncActions(): SyncActions {
  const { t } = useTranslation('sync');
  const { id } = useMe();
  const confirm = useConfirm();

  return {
    syncNow: () => uploadQueue(id),
    retry: (subjectId) => retryRefused(id, subjectId).catch(showStorageFailure),
    async discard(subjectId) {
      const isConfirmed = await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.action'),
        tone: 'danger',
      });
      if (isConfirmed) await discardRefused(id, subjectId).catch(showStorageFailure);
    },
  };
}
