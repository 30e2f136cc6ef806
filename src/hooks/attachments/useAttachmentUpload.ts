import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTakePhoto } from '@/components/common';
import { useServices } from '@/context/services';
import { api } from '@/lib/api';
import { invalidateResources } from '@/lib/query/queryClient';
import type { PickedFile } from '@/types/services';
import { MAX_UPLOAD_BYTES } from '@/utils/files';

export type AttachmentSource = 'camera' | 'photos' | 'files';

export type UploadState =
  | { status: 'idle' }
  | { status: 'tooLarge'; file: PickedFile }
  | { status: 'uploading'; file: PickedFile; fraction: number }
  | { status: 'failed'; file: PickedFile; error: Error };

export type AttachmentUpload = {
  state: UploadState;
  /** Opens the system picker and uploads the choice. Rejects only when the picker fails. */
  pickFile(source: AttachmentSource): Promise<void>;
  uploadFile(file: PickedFile): void;
};

const DOCUMENT_TYPES = ['application/pdf', 'image/*'];

/** A failed upload keeps its file for a retry, since a photo just taken exists nowhere else. */
export function useAttachmentUpload(
  reportId: string,
  onError: (error: Error) => void,
): AttachmentUpload {
  const { t } = useTranslation('attachments');
  const { files, haptics } = useServices();
  const takePhoto = useTakePhoto();
  const [state, setState] = useState<UploadState>({ status: 'idle' });
  const { mutate: uploadFile } = useMutation({
    async mutationFn(file: PickedFile) {
      setState({ status: 'uploading', file, fraction: 0 });
      await api.upload('/time-reports/{id}/attachments', {
        path: { id: reportId },
        form: await files.createFormData(file),
        onProgress: (fraction) => setState({ status: 'uploading', file, fraction }),
      });
    },
    async onSuccess() {
      await invalidateResources('attachments');
      haptics.tick();
      setState({ status: 'idle' });
    },
    onError(error, file) {
      setState({ status: 'failed', file, error });
      onError(error);
    },
  });

  /** The picker names its copy by a random id. The server adds the extension. */
  function namePhoto(photo: PickedFile | null): PickedFile | null {
    const time = lightFormat(new Date(), 'HH.mm.ss');
    return photo && { ...photo, name: t('photoName', { time }) };
  }

  async function pickFile(source: AttachmentSource): Promise<void> {
    const pickers = {
      camera: async () => namePhoto(await takePhoto()),
      photos: async () => namePhoto(await files.pickPhoto()),
      files: () => files.pickDocument(DOCUMENT_TYPES),
    };
    const file = await pickers[source]();
    if (!file) return;
    if (file.size > MAX_UPLOAD_BYTES) setState({ status: 'tooLarge', file });
    else uploadFile(file);
  }

  return { state, pickFile, uploadFile };
}
