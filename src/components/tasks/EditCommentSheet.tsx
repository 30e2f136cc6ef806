import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet, TextField } from '@/components/ui';
import { commentBodySchema, useEditComment, type TaskComment } from '@/hooks/tasks/useTaskComments';
import { useApiForm } from '@/hooks/useApiForm';

const schema = object({ body: commentBodySchema });

type Props = {
  /** The sheet is open while there is a comment. */
  comment: TaskComment | null;
  onClose(): void;
};

export function EditCommentSheet({ comment, onClose }: Props): ReactElement {
  const { t } = useTranslation('tasks');
  const editComment = useEditComment();
  const form = useApiForm({
    initialValues: { id: comment?.id ?? '', body: comment?.body ?? '' },
    enableReinitialize: true,
    validationSchema: schema,
    async onSubmit(values) {
      await editComment.mutateAsync(values);
      onClose();
    },
  });
  return (
    <FormSheet form={form} visible={comment !== null} title={t('comments.edit')} onClose={onClose}>
      <TextField name="body" label={t('comments.label')} required multiline />
    </FormSheet>
  );
}
