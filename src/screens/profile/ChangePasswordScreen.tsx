import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FormScreen, TextField } from '@/components/ui';
import { usePasswordForm } from '@/hooks/profile/usePasswordForm';
import { useAppNavigation } from '@/navigation/hooks';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const navigation = useAppNavigation();
  const form = usePasswordForm(() => navigation.goBack());

  return (
    <FormScreen form={form} title={t('password.title')}>
      <TextField
        name="currentPassword"
        label={t('password.current')}
        password
        autoComplete="current-password"
      />
      <TextField
        name="newPassword"
        label={t('auth:fields.newPassword')}
        hint={t('auth:fields.passwordHint')}
        password
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => form.handleSubmit()}
      />
      <Banner tone="info" message={t('password.otherPhones')} />
    </FormScreen>
  );
}
