import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveFields } from '@/components/leave/LeaveFields';
import { FormScreen, SelectField } from '@/components/ui';
import { useEmployeePicker } from '@/hooks/people/useEmployeePicker';
import { useLeaveForm } from '@/hooks/leave/useLeaveForm';
import { useMe } from '@/hooks/useMe';

/** HR's record of an employee's leave. */
export function LeaveRecordEditorScreen(): ReactElement {
  const { t } = useTranslation('leave');
  const form = useLeaveForm('');
  const employeePicker = useEmployeePicker();
  const isOwn = useMe().id === form.values.employeeId;

  return (
    <FormScreen form={form} title={t('record.action')}>
      <SelectField
        name="employeeId"
        label={t('fields.employee')}
        hint={t(isOwn ? 'record.ownIsRequest' : 'record.approvedAtOnce')}
        required
        {...employeePicker}
      />
      <LeaveFields noteHint={t(isOwn ? 'request.noteHint' : 'record.noteHint')} />
    </FormScreen>
  );
}
