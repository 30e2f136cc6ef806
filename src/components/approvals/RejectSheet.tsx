import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet, TextField } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { i18n } from '@/lib/i18n';
import { MAX_COMMENT_LENGTH, optionalText } from '@/lib/validation';

type Props = {
  visible: boolean;
  employeeName: string;
  /** A failure is shown and keeps the comment. */
  onReject(comment: string): Promise<void>;
  onClose(): void;
};

const schema = object({
  comment: optionalText({ max: MAX_COMMENT_LENGTH }).required(() =>
    i18n.t('approvals:rejection.commentRequired'),
  ),
});

export function RejectSheet({ visible, employeeName, onReject, onClose }: Props): ReactElement {
  const { t } = useTranslation('approvals');
  const form = useApiForm({
    initialValues: { comment: '' },
    validationSchema: schema,
    area: 'approvals',
    onSubmit: ({ comment }) => onReject(comment.trim()),
  });
  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t('rejection.title')}
      submitLabel={t('rejection.submit')}
      submitVariant="danger"
      onClose={onClose}
    >
      <TextField
        name="comment"
        label={t('rejection.comment')}
        placeholder={t('rejection.placeholder')}
        hint={t('rejection.hint', { name: employeeName })}
        required
        multiline
      />
    </FormSheet>
  );
}
