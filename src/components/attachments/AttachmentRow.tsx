import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import Pdf01Icon from '@hugeicons/core-free-icons/Pdf01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, ListRow, Spinner } from '@/components/ui';
import type { Attachment } from '@/hooks/attachments/useAttachments';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { getFileSize, isImageType } from '@/utils/files';

type Props = {
  attachment: Attachment;
  isLoading: boolean;
  disabled: boolean;
  onOpen(): void;
  onRemove?(): void;
};

export function AttachmentRow({
  attachment: { fileName, contentType, byteCount, createdAt },
  isLoading,
  disabled,
  onOpen,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation('attachments');
  const { formatInstant, formatNumber } = useFormat();
  const { timeZone } = useMe().firm;
  const isImage = isImageType(contentType);
  const { value, unit } = getFileSize(byteCount);

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          icon={isImage ? Image01Icon : Pdf01Icon}
          tone={isImage ? 'info' : 'danger'}
          title={fileName}
          subtitle={`${formatNumber(value)} ${unit} · ${formatInstant(createdAt, timeZone)}`}
          accessibilityLabel={t('open', { fileName })}
          right={isLoading && <Spinner />}
          hasChevron={!onRemove && !isLoading}
          disabled={disabled}
          onPress={onOpen}
        />
      </View>
      {onRemove && (
        <IconButton
          icon={Delete02Icon}
          label={t('remove.label', { fileName })}
          size={20}
          color="danger"
          disabled={disabled}
          onPress={onRemove}
          className="-mr-2"
        />
      )}
    </View>
  );
}
