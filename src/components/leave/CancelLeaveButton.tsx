import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { Button, showToast, useConfirm } from '@/components/ui';
import { useCancelLeave } from '@/hooks/leave/useLeaveMutations';
import { useFormat } from '@/hooks/useFormat';
import type { LeaveRequest } from '@/utils/leave';

export function CancelLeaveButton({ leave }: { leave: LeaveRequest }): ReactElement {
  const { t } = useTranslation('leave');
  const { formatDateRange } = useFormat();
  const confirm = useConfirm();
  const cancellation = useCancelLeave(leave.id);

  async function cancelLeave(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cancel.title'),
      message: t('cancel.message', { dates: formatDateRange(leave.startDate, leave.endDate) }),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    // The callbacks of `mutate` are skipped once this button has unmounted.
    await cancellation
      .mutateAsync()
      .then(() => showToast({ message: t('cancel.done') }), showErrorToast);
  }

  return (
    <Button
      variant="dangerOutline"
      label={t('cancel.action')}
      loading={cancellation.isPending}
      onPress={() => void cancelLeave()}
    />
  );
}
