import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AuthForm } from '@/components/auth/AuthForm';
import { EmailField } from '@/components/auth/EmailField';
import { TextLink } from '@/components/ui';
import { useAuthForm } from '@/hooks/auth/useAuthForm';
import { requestPasswordReset } from '@/lib/auth';
import { emailAddress } from '@/lib/validation';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';

const schema = object({ email: emailAddress() });

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const params = useRouteParams<'ForgotPassword'>();
  const form = useAuthForm({
    initialValues: { email: params?.email ?? '' },
    validationSchema: schema,
    async onSubmit(values) {
      const { email } = schema.cast(values);
      await requestPasswordReset(email);
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <AuthForm
      form={form}
      top="back"
      title={t('forgot.title')}
      subtitle={t('forgot.subtitle')}
      submitLabel={t('forgot.submit')}
      footer={
        <TextLink
          label={t('forgot.haveCode')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.values.email })}
        />
      }
    >
      <EmailField returnKeyType="send" onSubmitEditing={() => form.handleSubmit()} />
    </AuthForm>
  );
}
