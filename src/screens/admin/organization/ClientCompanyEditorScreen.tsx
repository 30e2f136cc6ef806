import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { DeleteRecordButton } from '@/components/organization/DeleteRecordButton';
import { RecordLoader } from '@/components/organization/RecordLoader';
import { FormScreen, SwitchField, TextField } from '@/components/ui';
import { useRecordForm } from '@/hooks/organization/useRecordForm';
import type { Schema } from '@/lib/api';
import { MAX_COMMENT_LENGTH, optionalText, requiredText } from '@/lib/validation';
import { useRouteParams } from '@/navigation/hooks';

const validationSchema = object({
  name: requiredText(),
  taxId: optionalText(),
  notes: optionalText({ max: MAX_COMMENT_LENGTH }),
});

function ClientCompanyForm({ client }: { client?: Schema<'ClientCompany'> }): ReactElement {
  const { t } = useTranslation('organization');
  const form = useRecordForm({
    resource: 'client-companies',
    id: client?.id,
    validationSchema,
    initialValues: {
      name: client?.name ?? '',
      taxId: client?.taxId ?? '',
      notes: client?.notes ?? '',
      active: client?.active ?? true,
    },
    toBody: (values) => values,
  });

  return (
    <FormScreen
      form={form}
      title={t(client ? 'clients.editTitle' : 'clients.newTitle')}
      headerRight={client && <DeleteRecordButton resource="client-companies" record={client} />}
    >
      <TextField name="name" label={t('name')} required autoCapitalize="words" />
      <TextField
        name="taxId"
        label={t('clients.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField name="notes" label={t('clients.notes')} hint={t('clients.notesHint')} multiline />
      {client && (
        <SwitchField name="active" label={t('clients.active')} hint={t('clients.activeHint')} />
      )}
    </FormScreen>
  );
}

export function ClientCompanyEditorScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const id = useRouteParams<'ClientCompanyEditor'>()?.clientCompanyId;
  if (!id) return <ClientCompanyForm />;
  return (
    <RecordLoader resource="client-companies" id={id} title={t('clients.editTitle')}>
      {(client) => <ClientCompanyForm client={client} />}
    </RecordLoader>
  );
}
