import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { showErrorToast } from '@/components/common';
import { Button, Footer, FormSheet, showToast, TextField } from '@/components/ui';
import { useServices } from '@/context/services';
import { useApproveLeave, useRejectLeave } from '@/hooks/leave/useLeaveMutations';
import { useApiForm } from '@/hooks/useApiForm';
import { MAX_COMMENT_LENGTH, requiredText } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/hooks';
import type { LeaveRequest } from '@/utils/leave';

const rejectionSchema = object({ comment: requiredText({ max: MAX_COMMENT_LENGTH }) });

/** Reject and Approve, shown while the user may decide `leave`. A decision closes the screen. */
export function LeaveDecision({ leave }: { leave: LeaveRequest }): ReactElement {
  const { t } = useTranslation('leave');
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const approval = useApproveLeave(leave.id);
  const rejection = useRejectLeave(leave.id);
  const [isRejecting, setIsRejecting] = useState(false);

  function finishDecision(message: string): void {
    haptics.tick();
    showToast({ message });
    if (navigation.isFocused()) navigation.goBack();
  }

  function approveLeave(): void {
    approval.mutateAsync().then(() => finishDecision(t('decision.approved')), showErrorToast);
  }

  const rejectionForm = useApiForm({
    area: 'leave',
    initialValues: { comment: '' },
    validationSchema: rejectionSchema,
    async onSubmit({ comment }) {
      await rejection.mutateAsync(comment.trim());
      setIsRejecting(false);
      finishDecision(t('decision.rejected'));
    },
  });

  return (
    <>
      {leave.canDecide && (
        <Footer>
          <Button
            variant="dangerOutline"
            label={t('decision.reject')}
            disabled={approval.isPending}
            onPress={() => setIsRejecting(true)}
          />
          <Button
            label={t('decision.approve')}
            loading={approval.isPending}
            onPress={approveLeave}
          />
        </Footer>
      )}
      <FormSheet
        form={rejectionForm}
        visible={isRejecting}
        title={t('decision.rejectTitle')}
        submitLabel={t('decision.rejectConfirm')}
        submitVariant="danger"
        onClose={() => setIsRejecting(false)}
      >
        <TextField
          name="comment"
          label={t('fields.comment')}
          hint={t('decision.commentHint', { name: leave.employeeName })}
          required
          multiline
        />
      </FormSheet>
    </>
  );
}
