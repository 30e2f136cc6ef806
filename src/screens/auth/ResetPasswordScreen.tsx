import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/auth/CodeForm';
import { showToast, TextLink } from '@/components/ui';
import type { Schema } from '@/lib/api/types';
import { confirmPasswordReset, signIn } from '@/lib/auth';
import { useAppNavigation } from '@/navigation/hooks';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();

  async function resetPassword(values: Schema<'CodeRedemption'>): Promise<void> {
    await confirmPasswordReset(values);
    showToast({ message: t('reset.done') });
    // The code is used up, so a failed sign-in is repeated on the sign-in screen.
    await signIn({ email: values.email, password: values.password }).catch(() =>
      navigation.popToTop(),
    );
  }

  return (
    <CodeForm
      purpose="reset"
      onSubmit={resetPassword}
      renderFooter={(email) => (
        <TextLink
          label={t('reset.newCode')}
          onPress={() => navigation.popTo('ForgotPassword', { email })}
        />
      )}
    />
  );
}
