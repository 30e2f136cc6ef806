import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { CurrencyField, TimeZoneField } from '@/components/common';
import { FormScreen, showToast, TextField } from '@/components/ui';
import { useUpdateFirm } from '@/hooks/organization/useUpdateFirm';
import { useApiForm } from '@/hooks/useApiForm';
import { useMe } from '@/hooks/useMe';
import { requiredChoice, requiredText } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/hooks';

const validationSchema = object({
  name: requiredText(),
  timeZone: requiredChoice(),
  currency: requiredChoice(),
});

export function FirmSettingsScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const { name, timeZone, currency } = useMe().firm;
  const updateFirm = useUpdateFirm();
  const form = useApiForm({
    initialValues: { name, timeZone, currency },
    validationSchema,
    area: 'organization',
    async onSubmit(values) {
      await updateFirm(values);
      showToast({ message: t('firm.saved'), tone: 'success' });
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('firm.title')}>
      <TextField name="name" label={t('firm.name')} required autoCapitalize="words" />
      <TimeZoneField name="timeZone" hint={t('firm.timeZoneHint')} required />
      <CurrencyField name="currency" hint={t('firm.currencyHint')} required />
    </FormScreen>
  );
}
