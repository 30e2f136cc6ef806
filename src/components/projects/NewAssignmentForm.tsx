import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toOptions } from '@/utils/toOptions';

import { FormScreen, SelectField } from '@/components/ui';
import { useEmployeePicker } from '@/hooks/people/useEmployeePicker';
import { useAssignee, type Assignee } from '@/hooks/projects/useAssignee';
import { useAssignmentForm } from '@/hooks/projects/useAssignmentForm';
import type { Project } from '@/hooks/projects/useProjects';
import { useProjectPicker } from '@/hooks/projects/useProjectPicker';
import { clampDateToSpan } from '@/utils/projectDates';

import { AssignmentTermsFields } from './AssignmentTermsFields';

type Props = { project?: Project; employee?: Assignee; startDate: string; onSaved(): void };

export function NewAssignmentForm({ project, employee, startDate, onSaved }: Props): ReactElement {
  const { t } = useTranslation('projects');
  const projectPicker = useProjectPicker();
  const employeePicker = useEmployeePicker();
  const form = useAssignmentForm({
    assignmentId: undefined,
    initialValues: {
      projectId: project?.id ?? '',
      employeeIds: employee ? [employee.id] : [],
      role: '',
      workPeriodId: employee?.defaultWorkPeriodId ?? '',
      startDate: project ? clampDateToSpan(startDate, project) : startDate,
      endDate: '',
      hourlyRate: '',
      effectiveDate: '',
    },
    onSaved,
  });

  const { values, setFieldValue } = form;
  const firstEmployee = useAssignee(values.employeeIds[0]).data;
  const suggestedWorkPeriodId = values.workPeriodId ? null : firstEmployee?.defaultWorkPeriodId;
  useEffect(() => {
    if (suggestedWorkPeriodId) void setFieldValue('workPeriodId', suggestedWorkPeriodId);
  }, [suggestedWorkPeriodId, setFieldValue]);

  return (
    <FormScreen form={form} title={t('assignmentEditor.createTitle')}>
      <SelectField
        name="projectId"
        label={t('fields.project')}
        required
        initialOptions={toOptions(project?.id, project?.name)}
        emptyMessage={t('list.emptyMessage')}
        {...projectPicker}
      />
      <SelectField
        name="employeeIds"
        label={t('fields.people')}
        hint={t('assignmentEditor.chosenCount', { count: values.employeeIds.length })}
        required
        multiple
        initialOptions={toOptions(employee?.id, employee?.fullName)}
        {...employeePicker}
      />
      <AssignmentTermsFields
        workPeriodOptions={toOptions(
          firstEmployee?.defaultWorkPeriodId,
          firstEmployee?.defaultWorkPeriodName,
        )}
      />
    </FormScreen>
  );
}
