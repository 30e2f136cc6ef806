import Share08Icon from '@hugeicons/core-free-icons/Share08Icon';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { showErrorToast } from '@/components/common';
import { Banner, Button, Sheet } from '@/components/ui';
import { useServices } from '@/context/services';
import type { DownloadedFile } from '@/types/services';
import { toDataUri } from '@/utils/files';

function Photo({ file }: { file: DownloadedFile }): ReactElement {
  const { t } = useTranslation('attachments');
  const source = useMemo(() => ({ uri: toDataUri(file.bytes, file.mimeType) }), [file]);
  // Older Android versions cannot decode HEIC or AVIF.
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return <Banner tone="neutral" message={t('noPreview')} className="mx-4" />;
  }
  return (
    <View className="mx-4 mt-1 flex-1 overflow-hidden rounded-2xl bg-card">
      <Image
        source={source}
        accessible
        role="img"
        accessibilityLabel={file.name}
        resizeMode="contain"
        onError={() => setHasFailed(true)}
        className="h-full w-full"
      />
    </View>
  );
}

type Props = { file?: DownloadedFile; visible: boolean; onClose(): void; onClosed(): void };

export function PhotoSheet({ file, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation('attachments');
  const { files } = useServices();
  return (
    <Sheet
      {...sheetProps}
      title={file?.name ?? ''}
      layout="fill"
      footer={
        <Button
          label={t('share')}
          icon={Share08Icon}
          onPress={() => void (file && files.share(file).catch(showErrorToast))}
        />
      }
    >
      {file && <Photo file={file} />}
    </Sheet>
  );
}
