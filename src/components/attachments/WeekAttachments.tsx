import Attachment01Icon from '@hugeicons/core-free-icons/Attachment01Icon';
import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import Folder01Icon from '@hugeicons/core-free-icons/Folder01Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { Button, ListRow, ListSkeleton, RowGroup, Sheet, showToast, Text } from '@/components/ui';
import { useReportAttachments } from '@/hooks/attachments/useAttachments';
import { useAttachmentUpload } from '@/hooks/attachments/useAttachmentUpload';
import type { TimeReport } from '@/utils/timesheet/entryRules';

import { AttachmentList } from './AttachmentList';
import { AttachmentsError } from './AttachmentsError';
import { UploadStatus } from './UploadStatus';

const SOURCES = [
  { source: 'camera', icon: Camera01Icon },
  { source: 'photos', icon: Image01Icon },
  { source: 'files', icon: Folder01Icon },
] as const;

function AttachButton({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation('attachments');
  const [isOpen, setIsOpen] = useState(false);
  const { data: attachments = [], error, isPending, refetch } = useReportAttachments(reportId);
  const upload = useAttachmentUpload(reportId, () => {
    if (!isOpen) showToast({ message: t('failed'), tone: 'danger' });
  });
  const count = attachments.length;

  return (
    <>
      <Button
        variant="tinted"
        icon={Attachment01Icon}
        label={count > 0 ? t('count', { count }) : t('attach')}
        className="flex-1"
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('title')} onClose={() => setIsOpen(false)}>
        <Text variant="secondary" className="text-center">
          {t('hint')}
        </Text>
        {isPending && <ListSkeleton count={1} />}
        {error && upload.state.status === 'idle' && (
          <AttachmentsError error={error} onRetry={refetch} />
        )}
        {count > 0 && <AttachmentList attachments={attachments} isRemovable />}
        <UploadStatus upload={upload} />
        <RowGroup>
          {SOURCES.map(({ source, icon }) => (
            <ListRow
              key={source}
              icon={icon}
              title={t(`sources.${source}`)}
              hasChevron={false}
              disabled={upload.state.status === 'uploading'}
              onPress={() => void upload.pickFile(source).catch(showErrorToast)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

/** The key keeps a failed upload of one week from being retried on another. */
export function WeekAttachments({ report }: { report: TimeReport }): ReactElement {
  return <AttachButton key={report.id} reportId={report.id} />;
}
