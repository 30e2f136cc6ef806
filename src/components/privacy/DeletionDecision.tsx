import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Footer, showToast, useConfirm } from '@/components/ui';
import { useServices } from '@/context/services';
import { useDeletionDecision, type DeletionRequest } from '@/hooks/privacy/useDeletionRequests';
import { useErasurePreview } from '@/hooks/privacy/useErasurePreview';

export function DeletionDecision({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation('privacy');
  const confirm = useConfirm();
  const { haptics } = useServices();
  const mutation = useDeletionDecision(request.id);
  const preview = useErasurePreview(request.employeeId);
  // An erasure is permanent, so it waits until the files that it deletes are listed.
  const canApprove = preview.data !== undefined && !request.isLastHrAdministrator;
  const pendingDecision = mutation.isPending ? mutation.variables : null;

  async function confirmDecision(decision: 'approve' | 'decline'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${decision}.title`, { name: request.employeeName }),
      message: t(`${decision}.message`),
      confirmLabel: t(`${decision}.confirm`),
      ...(decision === 'approve' && { tone: 'danger', icon: Delete02Icon }),
    });
    if (!isConfirmed) return;
    // The mutation shows its own error.
    const decided = await mutation.mutateAsync(decision).catch(() => null);
    if (!decided) return;
    haptics.tick();
    showToast({ message: t(`${decision}.done`) });
  }

  return (
    <Footer>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('decline.action')}
          loading={pendingDecision === 'decline'}
          disabled={pendingDecision === 'approve'}
          onPress={() => void confirmDecision('decline')}
        />
        <Button
          variant="danger"
          label={t('approve.action')}
          loading={pendingDecision === 'approve'}
          disabled={pendingDecision === 'decline' || !canApprove}
          onPress={() => void confirmDecision('approve')}
        />
      </ButtonRow>
    </Footer>
  );
}
