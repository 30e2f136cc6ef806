import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { PickerField, useFormField } from '@/components/ui';
import { useServices } from '@/context/services';
import type { PickedFile } from '@/types/services';
import { MAX_UPLOAD_BYTES } from '@/utils/files';

/** The formik value is a `PickedFile`, or `''`. */
export function CalendarFileField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('organization');
  const { files } = useServices();
  const { value, setValue } = useFormField<PickedFile | ''>(name);
  const [isTooLarge, setIsTooLarge] = useState(false);

  async function pickFile(): Promise<void> {
    // Any type is offered, since Android's file providers often give an .ics file a generic one.
    const file = await files.pickDocument();
    if (!file) return;
    setIsTooLarge(file.size > MAX_UPLOAD_BYTES);
    setValue(file.size > MAX_UPLOAD_BYTES ? '' : file);
  }

  return (
    <PickerField
      label={t('import.file')}
      required
      icon={FileImportIcon}
      text={value && value.name}
      placeholder={t('import.chooseFile')}
      error={isTooLarge ? t('import.fileTooLarge') : undefined}
      onPress={() => void pickFile().catch(showErrorToast)}
    />
  );
}
