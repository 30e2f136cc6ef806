import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { object } from 'yup';

import { AuthForm } from '@/components/auth/AuthForm';
import { EmailField } from '@/components/auth/EmailField';
import { Banner, Button, TextField, TextLink } from '@/components/ui';
import { useAuthForm } from '@/hooks/auth/useAuthForm';
import { usePushReset } from '@/hooks/notifications/usePushReset';
import { signIn } from '@/lib/auth';
import { emailAddress, password } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/hooks';
import { useSessionStore } from '@/store/session';

const schema = object({ email: emailAddress(), password: password() });

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const hasExpired = useSessionStore((session) => session.hasExpired);
  const passwordInput = useRef<TextInput>(null);
  const form = useAuthForm({
    initialValues: { email: '', password: '' },
    validationSchema: schema,
    onSubmit: (values) => signIn(schema.cast(values)),
  });
  const email = form.values.email.trim();
  usePushReset();

  return (
    <AuthForm
      form={form}
      top="logo"
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      submitLabel={t('signIn.submit')}
      footer={
        <View className="grow justify-end">
          <Button
            variant="outline"
            icon={Mail01Icon}
            label={t('signIn.haveInvite')}
            onPress={() => navigation.navigate('AcceptInvite', { email })}
          />
        </View>
      }
    >
      {hasExpired && <Banner tone="info" message={t('signIn.expired')} />}
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        name="password"
        label={t('fields.password')}
        password
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => form.handleSubmit()}
      />
      <TextLink
        label={t('signIn.forgotPassword')}
        className="-my-2.5 self-end"
        onPress={() => navigation.navigate('ForgotPassword', { email })}
      />
    </AuthForm>
  );
}
