import {
  getIn,
  setIn,
  useFormik,
  type FormikConfig,
  type FormikContextType,
  type FormikErrors,
  type FormikHelpers,
  type FormikValues,
} from 'formik';

import { showToast } from '@/components/ui';
import { getErrorMessage, getFieldErrors, isRefusal } from '@/lib/errors';
import type { Namespace } from '@/lib/i18n';

export type ApiFormConfig<Values> = Omit<FormikConfig<Values>, 'onSubmit'> & {
  onSubmit(values: Values, helpers: FormikHelpers<Values>): Promise<unknown>;
  /** The locale file that is searched first for error codes. */
  area?: Namespace;
  /** The field beside which a refusal is shown, by its code: `{ invalid_code: 'code' }`. */
  fieldsByCode?: Record<string, keyof Values & string>;
  /** Receives a failure that belongs to no field. The default shows a toast. */
  onFailure?(message: string): void;
};

function showFailureToast(message: string): void {
  showToast({ message, tone: 'danger' });
}

/** `useFormik` for a form that saves through the API: a failed save is shown and keeps the input. */
export function useApiForm<Values extends FormikValues>({
  onSubmit,
  area,
  fieldsByCode = {},
  onFailure = showFailureToast,
  ...config
}: ApiFormConfig<Values>): FormikContextType<Values> {
  function showError(error: unknown, values: Values, helpers: FormikHelpers<Values>): void {
    const message = getErrorMessage(error, area);
    const codeField = isRefusal(error) ? fieldsByCode[error.code] : undefined;
    const fieldMessages = Object.entries({
      ...getFieldErrors(error, area),
      ...(codeField && { [codeField]: message }),
    }).filter(([field]) => getIn(values, field) !== undefined);

    if (fieldMessages.length === 0) return onFailure(message);
    helpers.setErrors(
      fieldMessages.reduce<FormikErrors<Values>>(
        (errors, [field, text]) => setIn(errors, field, text),
        {},
      ),
    );
  }

  return useFormik<Values>({
    ...config,
    async onSubmit(values, helpers) {
      try {
        await onSubmit(values, helpers);
      } catch (error) {
        showError(error, values, helpers);
      }
    },
  });
}
