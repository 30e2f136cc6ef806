import type { FormikContextType, FormikValues } from 'formik';

import { useApiForm, type ApiFormConfig } from '@/hooks/useApiForm';

/** A form for `AuthForm`, which shows the last failure, kept in `status`, above its button. */
export function useAuthForm<Values extends FormikValues>({
  onSubmit,
  ...config
}: ApiFormConfig<Values>): FormikContextType<Values> {
  const form: FormikContextType<Values> = useApiForm<Values>({
    ...config,
    area: 'auth',
    // A second deep link replaces the address and the code.
    enableReinitialize: true,
    onFailure: (message) => form.setStatus(message),
    onSubmit(values, helpers) {
      helpers.setStatus(undefined);
      return onSubmit(values, helpers);
    },
  });
  return form;
}
