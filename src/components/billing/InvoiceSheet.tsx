import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Banner, FormSheet, showToast, TextField } from '@/components/ui';
import { useInvoiceTimesheet } from '@/hooks/billing/useTimesheets';
import { useApiForm } from '@/hooks/useApiForm';
import { optionalText } from '@/lib/validation';

import type { TimesheetSheetProps } from './sheetProps';

const schema = object({ invoiceNumber: optionalText() });

export function InvoiceSheet({ timesheet, visible, onClose }: TimesheetSheetProps): ReactElement {
  const { t } = useTranslation('billing');
  const invoicing = useInvoiceTimesheet(timesheet.id);
  const form = useApiForm({
    initialValues: { invoiceNumber: '' },
    validationSchema: schema,
    area: 'billing',
    async onSubmit(values) {
      await invoicing.mutateAsync(values);
      showToast({ message: t('invoice.done'), tone: 'success' });
      onClose();
    },
  });
  const isSigned = timesheet.events.some(({ status }) => status === 'signed');

  return (
    <FormSheet form={form} visible={visible} title={t('invoice.title')} onClose={onClose}>
      {!isSigned && <Banner tone="warning" message={t('invoice.unsigned')} />}
      <TextField
        name="invoiceNumber"
        label={t('invoice.number')}
        hint={t('invoice.numberHint')}
        autoCorrect={false}
      />
    </FormSheet>
  );
}
