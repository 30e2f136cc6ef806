import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet, showToast, TextField } from '@/components/ui';
import { useRejectReport } from '@/hooks/approvals/useDecisions';
import { useApiForm } from '@/hooks/useApiForm';
import { i18n } from '@/lib/i18n';
import { MAX_COMMENT_LENGTH, optionalText } from '@/lib/validation';
import type { ReportReview } from '@/utils/reportReview';

type Props = {
  /** The sheet is open while there is a report. */
  report: ReportReview | null;
  onClose(): void;
  onRejected(): void;
};

const schema = object({
  comment: optionalText({ max: MAX_COMMENT_LENGTH }).required(() =>
    i18n.t('approvals:rejection.commentRequired'),
  ),
});

export function RejectSheet({ report, onClose, onRejected }: Props): ReactElement {
  const { t } = useTranslation('approvals');
  const rejection = useRejectReport();
  const form = useApiForm({
    initialValues: { comment: '' },
    validationSchema: schema,
    area: 'approvals',
    async onSubmit({ comment }) {
      if (!report) return;
      const { id, version, employeeName } = report;
      await rejection.mutateAsync({ id, version, comment: comment.trim() });
      showToast({ message: t('rejected', { name: employeeName }) });
      onClose();
      onRejected();
    },
  });
  return (
    <FormSheet
      form={form}
      visible={report !== null}
      title={t('rejection.title')}
      submitLabel={t('rejection.submit')}
      submitVariant="danger"
      onClose={onClose}
    >
      <TextField
        name="comment"
        label={t('rejection.comment')}
        placeholder={t('rejection.placeholder')}
        hint={t('rejection.hint', { name: report?.employeeName })}
        required
        multiline
      />
    </FormSheet>
  );
}
