import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, ProgressBar, Text } from '@/components/ui';
import type { AttachmentUpload } from '@/hooks/attachments/useAttachmentUpload';
import { getErrorMessage, isRefusal } from '@/lib/errors';

export function UploadStatus({ upload }: { upload: AttachmentUpload }): ReactElement | null {
  const { t } = useTranslation(['attachments', 'common']);
  const { state } = upload;

  switch (state.status) {
    case 'idle':
      return null;
    case 'uploading': {
      const label = t('uploading', { fileName: state.file.name });
      return (
        <Card className="gap-2.5">
          <Text variant="smallLabel">{label}</Text>
          <ProgressBar label={label} percent={state.fraction * 100} size="thin" />
        </Card>
      );
    }
    case 'tooLarge':
      return <Banner tone="danger" title={t('failed')} message={t('tooLarge')} />;
    case 'failed':
      return (
        <Banner
          tone="danger"
          title={t('failed')}
          message={getErrorMessage(state.error)}
          action={
            isRefusal(state.error)
              ? undefined
              : { label: t('common:actions.retry'), onPress: () => upload.uploadFile(state.file) }
          }
        />
      );
  }
}
