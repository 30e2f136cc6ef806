import type { FormikContextType, FormikValues } from 'formik';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';

import { showToast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useAppNavigation } from '@/navigation/hooks';

import { useSaveRecord, type RecordBody, type Resource } from './records';

type Config<R extends Resource, Values> = {
  resource: R;
  /** Absent for a new record. */
  id: string | undefined;
  initialValues: Values;
  validationSchema: AnyObjectSchema;
  toBody(values: Values): RecordBody<R>;
  /** Leaves the editor after a save. The default goes back. */
  onSaved?(values: Values): void;
};

/** The form of an editor: it saves the record, says so and leaves. */
export function useRecordForm<R extends Resource, Values extends FormikValues & { name: string }>({
  resource,
  id,
  toBody,
  onSaved,
  ...config
}: Config<R, Values>): FormikContextType<Values> {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const saveRecord = useSaveRecord(resource, id);
  return useApiForm({
    ...config,
    area: 'organization',
    async onSubmit(values) {
      await saveRecord(toBody(values));
      showToast({ message: t('saved', { name: values.name.trim() }), tone: 'success' });
      if (onSaved) onSaved(values);
      else navigation.goBack();
    },
  });
}
