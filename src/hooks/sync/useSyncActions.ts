import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { discardRefused, retryRefused } from '@/lib/sync/actions';
import { uploadQueue } from '@/lib/sync/upload';

export type SyncActions = {
  syncNow(): Promise<void>;
  retry(subjectId: string): Promise<void>;
  /** Asks first. */
  discard(subjectId: string): Promise<void>;
};

export function useSyncActions(): SyncActions {
  const { t } = useTranslation('sync');
  const { id } = useMe();
  const confirm = useConfirm();
  const showSaveFailure = (): void => showToast({ message: t('saveFailed'), tone: 'danger' });

  return {
    syncNow: () => uploadQueue(id),
    retry: (subjectId) => retryRefused(id, subjectId).catch(showSaveFailure),
    async discard(subjectId) {
      const isConfirmed = await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.action'),
        tone: 'danger',
      });
      if (isConfirmed) await discardRefused(id, subjectId).catch(showSaveFailure);
    },
  };
}
