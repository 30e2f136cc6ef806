import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { DeleteRecordButton } from '@/components/organization/DeleteRecordButton';
import { RecordLoader } from '@/components/organization/RecordLoader';
import { WorkLocationField } from '@/components/organization/WorkLocationField';
import { DateField, FormScreen, TextField } from '@/components/ui';
import { useRecordForm } from '@/hooks/organization/useRecordForm';
import type { Schema } from '@/lib/api';
import { requiredChoice, requiredText } from '@/lib/validation';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { getDateParts } from '@/utils/calendarDate';

const validationSchema = object({ name: requiredText(), date: requiredChoice() });

function HolidayForm({ holiday }: { holiday?: Schema<'Holiday'> }): ReactElement {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const workLocationId = holiday?.workLocationId ?? '';
  const form = useRecordForm({
    resource: 'holidays',
    id: holiday?.id,
    validationSchema,
    initialValues: { name: holiday?.name ?? '', date: holiday?.date ?? '', workLocationId },
    toBody: (values) => ({ ...values, workLocationId: values.workLocationId || null }),
    onSaved: ({ date }) => navigation.popTo('Holidays', { year: getDateParts(date).year }),
  });

  return (
    <FormScreen
      form={form}
      title={t(holiday ? 'holidays.editTitle' : 'holidays.newTitle')}
      headerRight={holiday && <DeleteRecordButton resource="holidays" record={holiday} />}
    >
      <TextField name="name" label={t('name')} required />
      <DateField name="date" label={t('holidays.date')} required />
      <WorkLocationField
        name="workLocationId"
        label={t('holidays.scope')}
        placeholder={t('holidays.wholeFirm')}
        hint={t('holidays.scopeHint')}
        initialOptions={[{ value: workLocationId, label: holiday?.workLocationName ?? '' }]}
        clearable
      />
    </FormScreen>
  );
}

export function HolidayEditorScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const id = useRouteParams<'HolidayEditor'>()?.holidayId;
  if (!id) return <HolidayForm />;
  return (
    <RecordLoader resource="holidays" id={id} title={t('holidays.editTitle')}>
      {(holiday) => <HolidayForm holiday={holiday} />}
    </RecordLoader>
  );
}
