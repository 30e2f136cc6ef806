import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';

import { DateField, FormSheet } from '@/components/ui';
import { i18n } from '@/lib/i18n';
import { endDate, getRequiredMessage, requiredChoice } from '@/lib/validation';
import { isValidPeriod, type Period } from '@/utils/billing';

const schema = object({
  from: requiredChoice(),
  to: endDate('from')
    .required(getRequiredMessage)
    .test(
      'periodLength',
      () => i18n.t('payroll:errors.payroll_range_too_long'),
      (to, { parent: { from } }) => to < from || isValidPeriod({ from, to }),
    ),
});

type Props = { period: Period; visible: boolean; onChange(period: Period): void; onClose(): void };

export function PeriodSheet({ period, visible, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation('payroll');
  const form = useFormik({
    initialValues: period,
    enableReinitialize: true,
    validationSchema: schema,
    async onSubmit(values) {
      onChange(values);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t('period.choose')}
      submitLabel={t('period.apply')}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-3">
        <DateField name="from" label={t('period.from')} required className="min-w-40 flex-1" />
        <DateField name="to" label={t('period.to')} required className="min-w-40 flex-1" />
      </View>
    </FormSheet>
  );
}
