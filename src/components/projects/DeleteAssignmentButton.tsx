import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { IconButton, showToast, useConfirm } from '@/components/ui';
import { useDeleteAssignment, type Assignment } from '@/hooks/projects/useAssignments';

type Props = { assignment: Assignment; onDeleted(): void };

export function DeleteAssignmentButton({ assignment, onDeleted }: Props): ReactElement {
  const { t } = useTranslation('projects');
  const confirm = useConfirm();
  const { isSubmitting, setSubmitting } = useFormikContext();
  const deleteAssignment = useDeleteAssignment();

  // A form that has rendered as submitting is left without the question about unsaved changes.
  const canLeave = deleteAssignment.isSuccess && isSubmitting;
  const leaveEditor = useEffectEvent(onDeleted);
  useEffect(() => {
    if (canLeave) leaveEditor();
  }, [canLeave]);

  async function removeAssignment(): Promise<void> {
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
    setSubmitting(true);
    try {
      await deleteAssignment.mutateAsync(assignment.id);
      showToast({ message: t('assignmentEditor.remove.done'), tone: 'success' });
    } catch (error) {
      showErrorToast(error);
      setSubmitting(false);
    }
  }

  return (
    <IconButton
      icon={Delete02Icon}
      label={t('assignmentEditor.remove.label')}
      color="danger"
      disabled={isSubmitting}
      onPress={() => void removeAssignment()}
      className="-mr-2"
    />
  );
}
