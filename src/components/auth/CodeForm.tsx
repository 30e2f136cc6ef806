import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { Banner, TextField } from '@/components/ui';
import { useAuthForm } from '@/hooks/auth/useAuthForm';
import type { Schema } from '@/lib/api/types';
import { emailAddress, password, requiredText } from '@/lib/validation';
import { useRouteParams } from '@/navigation/hooks';
import { useSessionStore } from '@/store/session';

import { AuthForm } from './AuthForm';
import { EmailField } from './EmailField';

const MAX_CODE_LENGTH = 64;

const schema = object({
  email: emailAddress(),
  code: requiredText({ max: MAX_CODE_LENGTH }),
  password: password(),
});

type Props = {
  purpose: 'invite' | 'reset';
  onSubmit(values: Schema<'CodeRedemption'>): Promise<void>;
  renderFooter(email: string): ReactNode;
};

/** Redeems a mailed code for a new password. A deep link fills in the address and the code. */
export function CodeForm({ purpose, onSubmit, renderFooter }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const { email = '', code = '' } = useRouteParams<'AcceptInvite' | 'ResetPassword'>() ?? {};
  const signedInEmail = useSessionStore((session) => session.me?.email);
  const codeInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const form = useAuthForm({
    initialValues: { email, code, password: '' },
    validationSchema: schema,
    fieldsByCode: { invalid_code: 'code' },
    onSubmit: (values) => onSubmit(schema.cast(values)),
  });

  return (
    <AuthForm
      form={form}
      top="back"
      title={t(`${purpose}.title`)}
      subtitle={t(`${purpose}.subtitle`)}
      submitLabel={t(`${purpose}.submit`)}
      footer={renderFooter(form.values.email)}
    >
      {signedInEmail ? (
        <Banner tone="warning" message={t('switchAccount', { email: signedInEmail })} />
      ) : null}
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => codeInput.current?.focus()}
      />
      <TextField
        ref={codeInput}
        name="code"
        label={t(`${purpose}.code`)}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        name="password"
        label={t('fields.newPassword')}
        hint={t('fields.passwordHint')}
        password
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => form.handleSubmit()}
      />
    </AuthForm>
  );
}
