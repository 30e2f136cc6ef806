import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet, SelectField } from '@/components/ui';
import { useEmployeePicker } from '@/hooks/people/useEmployeePicker';
import { useRecordDeletionRequest } from '@/hooks/privacy/useDeletionRequests';
import { useApiForm } from '@/hooks/useApiForm';
import { requiredChoice } from '@/lib/validation';

const schema = object({ employeeId: requiredChoice() });

type Props = { visible: boolean; onRecorded(): void; onClose(): void };

export function RecordRequestSheet({ visible, onRecorded, onClose }: Props): ReactElement {
  const { t } = useTranslation('privacy');
  const employees = useEmployeePicker({ anonymized: false });
  const recordRequest = useRecordDeletionRequest();
  const form = useApiForm({
    initialValues: { employeeId: '' },
    validationSchema: schema,
    async onSubmit({ employeeId }) {
      await recordRequest(employeeId);
      onRecorded();
      onClose();
    },
  });

  return (
    <FormSheet form={form} visible={visible} title={t('record.title')} onClose={onClose}>
      <SelectField
        {...employees}
        name="employeeId"
        label={t('record.employee')}
        hint={t('record.hint')}
        required
      />
    </FormSheet>
  );
}
