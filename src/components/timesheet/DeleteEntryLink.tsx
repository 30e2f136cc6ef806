import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showStorageFailure } from '@/components/sync/showStorageFailure';
import { TextLink, useConfirm } from '@/components/ui';
import { useEntryQueue } from '@/hooks/sync/useEntryQueue';
import { useFormat } from '@/hooks/useFormat';
import type { EntryValues } from '@/types/sync';

type Props = { entry: EntryValues; onDeleted(): void };

export function DeleteEntryLink({ entry, onDeleted }: Props): ReactElement {
  const { t } = useTranslation(['timesheet', 'common']);
  const { formatHours } = useFormat();
  const confirm = useConfirm();
  const { deleteEntry } = useEntryQueue();

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      tone: 'danger',
      icon: Delete02Icon,
      title: t('delete.title'),
      message: t('delete.message', { hours: formatHours(entry.hours), project: entry.projectName }),
      confirmLabel: t('common:actions.delete'),
    });
    if (!isConfirmed) return;
    try {
      await deleteEntry(entry);
      onDeleted();
    } catch {
      showStorageFailure();
    }
  }

  return (
    <TextLink
      icon={Delete02Icon}
      color="danger"
      label={t('delete.action')}
      onPress={requestDeletion}
      className="-my-2"
    />
  );
}
