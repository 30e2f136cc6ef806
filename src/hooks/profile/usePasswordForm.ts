import type { FormikContextType } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { showToast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { api } from '@/lib/api';
import { getRequiredMessage, password } from '@/lib/validation';

type PasswordValues = { currentPassword: string; newPassword: string };

const schema = object({
  currentPassword: string().required(getRequiredMessage),
  newPassword: password(),
});

/** Uses no mutation, so that passwords stay out of the mutation cache. */
export function usePasswordForm(onSaved: () => void): FormikContextType<PasswordValues> {
  const { t } = useTranslation('profile');
  return useApiForm<PasswordValues>({
    initialValues: { currentPassword: '', newPassword: '' },
    validationSchema: schema,
    async onSubmit(body) {
      await api.post('/auth/password-change', { body });
      showToast({ message: t('password.changed'), tone: 'success' });
      onSaved();
    },
  });
}
