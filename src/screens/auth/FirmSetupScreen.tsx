import { getCalendars, getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AuthForm } from '@/components/auth/AuthForm';
import { SignOutLink } from '@/components/auth/SignOutLink';
import { CurrencyField, TimeZoneField } from '@/components/common';
import { TextField } from '@/components/ui';
import { CURRENCY_CODES } from '@/constants/currencies';
import { useAuthForm } from '@/hooks/auth/useAuthForm';
import { createFirm } from '@/lib/auth';
import { requiredChoice, requiredText } from '@/lib/validation';

const schema = object({
  fullName: requiredText(),
  name: requiredText(),
  timeZone: requiredChoice(),
  currency: requiredChoice(),
});

/** Proposes the phone's time zone and currency where the fields offer them. */
function getInitialValues(): Record<keyof typeof schema.fields, string> {
  const timeZone = getCalendars()[0].timeZone;
  const currency = getLocales()[0].currencyCode;
  return {
    fullName: '',
    name: '',
    timeZone: Intl.supportedValuesOf('timeZone').find((zone) => zone === timeZone) ?? '',
    currency: CURRENCY_CODES.find((code) => code === currency) ?? '',
  };
}

export function FirmSetupScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const [initialValues] = useState(getInitialValues);
  const form = useAuthForm({
    initialValues,
    validationSchema: schema,
    onSubmit: (values) => createFirm(schema.cast(values)),
  });

  return (
    <AuthForm
      form={form}
      top="logo"
      title={t('setup.title')}
      subtitle={t('setup.subtitle')}
      submitLabel={t('setup.submit')}
      footer={<SignOutLink />}
    >
      <TextField
        name="fullName"
        label={t('setup.fullName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField name="name" label={t('setup.name')} autoCapitalize="words" />
      <TimeZoneField name="timeZone" />
      <CurrencyField name="currency" />
    </AuthForm>
  );
}
