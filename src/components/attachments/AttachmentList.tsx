import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { RowGroup, useConfirm } from '@/components/ui';
import {
  useDeleteAttachment,
  useDownloadAttachment,
  useShareAttachment,
  type Attachment,
} from '@/hooks/attachments/useAttachments';
import { isImageType } from '@/utils/files';

import { AttachmentRow } from './AttachmentRow';
import { PhotoSheet } from './PhotoSheet';

type Props = { attachments: Attachment[]; isRemovable?: boolean };

/** A photo opens in a sheet. A PDF opens in the share sheet, which offers the phone's viewers. */
export function AttachmentList({ attachments, isRemovable = false }: Props): ReactElement {
  const { t } = useTranslation('attachments');
  const confirm = useConfirm();
  const photo = useDownloadAttachment();
  const sharing = useShareAttachment();
  const deletion = useDeleteAttachment();
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const loadingId = [photo, sharing, deletion].find(({ isPending }) => isPending)?.variables?.id;

  function openAttachment(attachment: Attachment): void {
    if (isImageType(attachment.contentType)) {
      photo.mutate(attachment, { onSuccess: () => setIsPhotoOpen(true), onError: showErrorToast });
    } else {
      sharing.mutate(attachment, { onError: showErrorToast });
    }
  }

  async function removeAttachment(attachment: Attachment): Promise<void> {
    const isConfirmed = await confirm({
      title: t('remove.title'),
      message: t('remove.message', { fileName: attachment.fileName }),
      confirmLabel: t('remove.confirm'),
      tone: 'danger',
      icon: Delete02Icon,
    });
    if (isConfirmed) await deletion.mutateAsync(attachment).catch(showErrorToast);
  }

  return (
    <>
      <RowGroup>
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            isLoading={attachment.id === loadingId}
            disabled={loadingId !== undefined}
            onOpen={() => openAttachment(attachment)}
            onRemove={isRemovable ? () => void removeAttachment(attachment) : undefined}
          />
        ))}
      </RowGroup>
      <PhotoSheet
        file={photo.data}
        visible={isPhotoOpen}
        onClose={() => setIsPhotoOpen(false)}
        onClosed={photo.reset}
      />
    </>
  );
}
