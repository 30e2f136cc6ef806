import type { FormikContextType } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { showToast, useConfirm } from '@/components/ui';

import { useDeleteAssignment, type Assignment } from './useAssignments';

/** Returns a function that asks, removes `assignment` while `form` is locked, and calls `onRemoved`. */
export function useAssignmentRemoval(
  assignment: Assignment,
  form: Pick<FormikContextType<unknown>, 'isSubmitting' | 'setSubmitting'>,
  onRemoved: () => void,
): () => Promise<void> {
  const { t } = useTranslation('projects');
  const confirm = useConfirm();
  const deleteAssignment = useDeleteAssignment();

  // Only a form that has rendered as submitting is left without the question about unsaved changes.
  const canLeave = deleteAssignment.isSuccess && form.isSubmitting;
  const leaveEditor = useEffectEvent(onRemoved);
  useEffect(() => {
    if (canLeave) leaveEditor();
  }, [canLeave]);

  return async () => {
    const isConfirmed = await confirm({
      title: t('assignmentEditor.remove.question'),
      message: t('assignmentEditor.remove.message', {
        name: assignment.employeeName,
        project: assignment.projectName,
      }),
      confirmLabel: t('assignmentEditor.remove.confirm'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    form.setSubmitting(true);
    try {
      await deleteAssignment.mutateAsync(assignment.id);
      showToast({ message: t('assignmentEditor.remove.done'), tone: 'success' });
    } catch (error) {
      showErrorToast(error);
      form.setSubmitting(false);
    }
  };
}
