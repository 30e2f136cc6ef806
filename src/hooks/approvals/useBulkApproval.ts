import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { showToast, useConfirm } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';
import type { ApprovalBatch } from '@/utils/approvalInbox';

import { useApproveBatch } from './useDecisions';

type BulkApproval = {
  /** Asks once, then approves. Resolves with false when cancelled or failed. */
  approveBatch(batch: ApprovalBatch): Promise<boolean>;
  isApproving: boolean;
  results: Schema<'BulkApprovalResult'>[];
  /** True after a batch in which a report was skipped, until `closeResults`. */
  areResultsOpen: boolean;
  closeResults(): void;
};

export function useBulkApproval(): BulkApproval {
  const { t } = useTranslation('approvals');
  const { formatHours } = useFormat();
  const confirm = useConfirm();
  const mutation = useApproveBatch();
  const [areResultsOpen, setAreResultsOpen] = useState(false);

  async function approveBatch({ reports, hours }: ApprovalBatch): Promise<boolean> {
    const warnedCount = reports.filter((report) => !report.requireNoWarnings).length;
    const message = t('bulk.confirmMessage', { hours: formatHours(hours) });
    const isConfirmed = await confirm({
      title: t('bulk.confirmTitle', { count: reports.length }),
      message:
        warnedCount > 0 ? `${t('bulk.confirmWarned', { count: warnedCount })} ${message}` : message,
      confirmLabel: t('approve'),
      ...(warnedCount > 0 ? { tone: 'warning' } : { tone: 'brand', icon: Tick02Icon }),
    });
    if (!isConfirmed) return false;

    try {
      const { results } = await mutation.mutateAsync(reports);
      if (results.some(({ status }) => status === 'skipped')) setAreResultsOpen(true);
      else showToast({ message: t('bulk.approved', { count: results.length }) });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return {
    approveBatch,
    isApproving: mutation.isPending,
    results: mutation.data?.results ?? [],
    areResultsOpen,
    closeResults: () => setAreResultsOpen(false),
  };
}
