import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../Button';
import { ButtonRow } from '../layout/ButtonRow';

export type SubmitProps = {
  /** Defaults to "Save". */ submitLabel?: string;
  submitVariant?: 'primary' | 'danger';
  submitDisabled?: boolean;
};

export function FormButtons({
  submitLabel,
  submitVariant,
  submitDisabled,
  onCancel,
}: SubmitProps & { onCancel: () => void }): ReactElement {
  const { t } = useTranslation('ui');
  const { isSubmitting, handleSubmit } = useFormikContext();

  function submitForm(): void {
    Keyboard.dismiss();
    handleSubmit();
  }

  return (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('cancel')}
        disabled={isSubmitting}
        onPress={onCancel}
        className="grow"
      />
      <Button
        variant={submitVariant}
        label={submitLabel ?? t('save')}
        loading={isSubmitting}
        disabled={submitDisabled}
        onPress={submitForm}
        className="grow"
      />
    </ButtonRow>
  );
}
