import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Banner, FormScreen, TextField } from '@/components/ui';
import { usePasswordForm } from '@/hooks/profile/usePasswordForm';
import { useAppNavigation } from '@/navigation/hooks';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const navigation = useAppNavigation();
  const form = usePasswordForm(() => navigation.goBack());
  const newPasswordInput = useRef<TextInput>(null);

  return (
    <FormScreen form={form} title={t('password.title')}>
      <TextField
        name="currentPassword"
        label={t('password.current')}
        password
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordInput.current?.focus()}
      />
      <TextField
        ref={newPasswordInput}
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
