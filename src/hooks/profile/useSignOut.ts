import Logout03Icon from '@hugeicons/core-free-icons/Logout03Icon';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { useConfirm } from '@/components/ui';
import { useUnsyncedGroups } from '@/hooks/sync/useQueueItems';
import { useEntryDrafts } from '@/hooks/timesheet/useEntryDrafts';
import { signOut } from '@/lib/session';

/** Returns a function that signs out, after a warning when the phone holds unsent work. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation(['profile', 'common']);
  const confirm = useConfirm();
  const { pending, refused } = useUnsyncedGroups();
  const counts = {
    pending: pending.length,
    refused: refused.length,
    draft: useEntryDrafts().length,
  };
  const warnings = (['pending', 'refused', 'draft'] as const)
    .filter((kind) => counts[kind] > 0)
    .map((kind) => t(`signOut.${kind}`, { count: counts[kind] }));

  return async function requestSignOut() {
    const isConfirmed =
      warnings.length === 0 ||
      (await confirm({
        title: t('signOut.title'),
        message: `${warnings.join('\n')}\n\n${t('signOut.keptOnPhone')}`,
        confirmLabel: t('common:actions.signOut'),
        tone: 'warning',
        icon: Logout03Icon,
      }));
    if (isConfirmed) await signOut().catch(showErrorToast);
  };
}
