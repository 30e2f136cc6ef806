import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentList } from '@/components/attachments/AttachmentList';
import { AttachmentsError } from '@/components/attachments/AttachmentsError';
import { SectionHeader } from '@/components/ui';
import { useReportAttachments } from '@/hooks/attachments/useAttachments';
import type { Schema } from '@/lib/api';
import { isOffline } from '@/lib/errors';

/** The files of a report, below its days in report detail. */
export function ReportAttachments({
  report,
}: {
  report: Schema<'TimeReport'>;
}): ReactElement | null {
  const { t } = useTranslation('attachments');
  const { data: attachments, error, refetch } = useReportAttachments(report.id);
  // The screen itself says when it is offline.
  if (error && !isOffline(error)) return <AttachmentsError error={error} onRetry={refetch} />;
  if (!attachments?.length) return null;
  return (
    <>
      <SectionHeader title={t('title')} />
      <AttachmentList attachments={attachments} />
    </>
  );
}
