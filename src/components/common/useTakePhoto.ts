import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useServices } from '@/context/services';
import type { PickedFile } from '@/types/services';

/** Returns `files.takePhoto` behind its permission. A refusal shows a toast and gives null. */
export function useTakePhoto(): () => Promise<PickedFile | null> {
  const { t } = useTranslation();
  const { files } = useServices();

  return async () => {
    const permission = await files.requestCameraPermission();
    if (permission === 'granted') return files.takePhoto();
    const settingsAction = { label: t('actions.openSettings'), onPress: files.openSettings };
    showToast({
      tone: 'warning',
      message: t('cameraDenied'),
      action: permission === 'blocked' ? settingsAction : undefined,
    });
    return null;
  };
}
