import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { FormSheet, showToast, SwitchField, Text, TextField } from '@/components/ui';
import { useSendTimesheet } from '@/hooks/billing/useTimesheets';
import { useApiForm } from '@/hooks/useApiForm';
import { i18n } from '@/lib/i18n';
import { emailAddress, getRequiredMessage } from '@/lib/validation';
import { hasAmounts, MAX_RECIPIENT_COUNT, splitAddresses } from '@/utils/billing';

import type { TimesheetSheetProps } from './sheetProps';

function findRecipientsError(text = ''): string | undefined {
  const addresses = splitAddresses(text);
  if (addresses.length === 0) return getRequiredMessage();
  const address = addresses.find((candidate) => !emailAddress().isValidSync(candidate));
  if (address) return i18n.t('billing:send.invalidAddress', { address });
  if (addresses.length > MAX_RECIPIENT_COUNT)
    return i18n.t('billing:send.tooMany', { max: MAX_RECIPIENT_COUNT });
  return undefined;
}

const schema = object({
  recipients: string().test('addresses', (text, context) => {
    const message = findRecipientsError(text);
    // As a function, so that yup does not read the user's text as a template.
    return message ? context.createError({ message: () => message }) : true;
  }),
});

export function SendSheet({ timesheet, visible, onClose }: TimesheetSheetProps): ReactElement {
  const { t } = useTranslation('billing');
  const sending = useSendTimesheet(timesheet.id);
  const { contacts, suggestedEmails } = timesheet;
  const emails = contacts.length > 0 ? contacts.map(({ email }) => email) : suggestedEmails;
  const form = useApiForm({
    initialValues: {
      recipients: emails.join(', '),
      includeAmounts: contacts.every(({ includesAmounts }) => includesAmounts),
    },
    enableReinitialize: !visible,
    validationSchema: schema,
    area: 'billing',
    fieldsByCode: { validation_failed: 'recipients' },
    async onSubmit({ recipients, includeAmounts }) {
      await sending.mutateAsync({ emails: splitAddresses(recipients), includeAmounts });
      showToast({ message: t('send.done'), tone: 'success' });
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t('send.title')}
      submitLabel={t('send.submit')}
      onClose={onClose}
    >
      <Text variant="secondary">{t('send.explanation')}</Text>
      <TextField
        name="recipients"
        label={t('send.recipients')}
        hint={t('send.recipientsHint')}
        required
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {hasAmounts(timesheet) && <SwitchField name="includeAmounts" label={t('includeAmounts')} />}
    </FormSheet>
  );
}
