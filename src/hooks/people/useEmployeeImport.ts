import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { showToast } from '@/components/ui';
import { useServices } from '@/context/services';
import { api, type Schema } from '@/lib/api';
import { getErrorMessage, isRefusal } from '@/lib/errors';
import { useAppNavigation } from '@/navigation/hooks';
import type { PickedFile } from '@/types/services';
import { countActions, type DateOrder } from '@/utils/employeeImport';
import { MAX_UPLOAD_BYTES } from '@/utils/files';

import { invalidateEmployees } from './useEmployees';

type Answers = { dateOrder?: DateOrder; columns?: string };
type Source = Answers & { file: PickedFile };
export type ImportPreview = Schema<'EmployeeImport'> & { source: Source };

/** The server is at work once `uploadedFraction` is 1. */
export type ImportProgress = { isDryRun: boolean; uploadedFraction: number };

export type EmployeeImport = {
  preview: ImportPreview | undefined;
  /** Set while a request runs. */
  progress: ImportProgress | undefined;
  failure: { message: string; retry?(): void } | undefined;
  pickFile(): void;
  /** Previews the same file again with HR's answers. */
  applyAnswers(answers: Answers): void;
  startImport(): void;
};

export function useEmployeeImport(): EmployeeImport {
  const { t } = useTranslation('people');
  const { files } = useServices();
  const navigation = useAppNavigation();
  const [preview, setPreview] = useState<ImportPreview>();
  const [failure, setFailure] = useState<EmployeeImport['failure']>();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const upload = useMutation({
    mutationFn: async ({ file, ...query }: Source & { dryRun: boolean }) =>
      api.upload('/employee-imports', {
        query,
        form: await files.createFormData(file),
        onProgress: setUploadedFraction,
      }),
    // After a lost reply the import may have been stored all the same.
    onSettled: (_result, _error, { dryRun }) => (dryRun ? undefined : invalidateEmployees()),
  });

  function sendFile(source: Source, dryRun: boolean): void {
    setFailure(undefined);
    setUploadedFraction(0);
    upload.mutate(
      { ...source, dryRun },
      {
        onSuccess(result) {
          if (dryRun) return setPreview({ ...result, source });
          const { create, update } = countActions(result.rows);
          showToast({ message: t('import.done', { created: create, updated: update }) });
          navigation.goBack();
        },
        onError(error) {
          if (isRefusal(error, 'import_has_errors')) {
            showErrorToast(error);
            return sendFile(source, true);
          }
          const retry = isRefusal(error) ? undefined : () => sendFile(source, dryRun);
          setFailure({ message: getErrorMessage(error, 'people'), retry });
        },
      },
    );
  }

  async function pickFile(): Promise<void> {
    // Any type is offered, since file providers disagree on the type of a CSV file.
    const file = await files.pickDocument();
    if (!file) return;
    setPreview(undefined);
    if (file.size > MAX_UPLOAD_BYTES) return setFailure({ message: t('import.fileTooLarge') });
    sendFile({ file }, true);
  }

  return {
    preview,
    progress: upload.isPending
      ? { isDryRun: upload.variables.dryRun, uploadedFraction }
      : undefined,
    failure,
    pickFile: () => void pickFile().catch(showErrorToast),
    applyAnswers: (answers) => preview && sendFile({ ...preview.source, ...answers }, true),
    startImport: () => preview && sendFile(preview.source, false),
  };
}

export function useShareImportTemplate(format: Schema<'EmployeeImportFormat'>): {
  shareTemplate(): void;
  isPending: boolean;
} {
  const { t } = useTranslation('people');
  const { files } = useServices();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const fileName = `${t('list.title')}.${format}`;
      const query = { format };
      await files.share(await api.download('/employee-imports/template', { query, fileName }));
    },
    onError: (error) => showErrorToast(error),
  });
  return { shareTemplate: () => mutate(), isPending };
}
