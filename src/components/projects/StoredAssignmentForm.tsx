import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toOptions } from '@/utils/toOptions';

import { Avatar, DateField, FormScreen, IconButton, ListRow, RowGroup } from '@/components/ui';
import { useAssignmentForm } from '@/hooks/projects/useAssignmentForm';
import { useAssignmentRemoval } from '@/hooks/projects/useAssignmentRemoval';
import type { Assignment } from '@/hooks/projects/useAssignments';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { hasRateChanged } from '@/utils/assignmentForm';
import { getPhase } from '@/utils/projectDates';

import { AssignmentTermsFields } from './AssignmentTermsFields';

type Props = { assignment: Assignment; onDone(): void };

export function StoredAssignmentForm({ assignment, onDone }: Props): ReactElement {
  const { t } = useTranslation('projects');
  const { formatDecimalInput } = useFormat();
  const today = useToday();
  // A new rate leaves the days already worked at the old one, unless the manager says otherwise.
  const isRateInUse = Boolean(assignment.hourlyRate) && getPhase(assignment, today) === 'current';
  const form = useAssignmentForm({
    assignmentId: assignment.id,
    initialValues: {
      projectId: assignment.projectId,
      employeeIds: [assignment.employeeId],
      role: assignment.role,
      workPeriodId: assignment.workPeriodId,
      startDate: assignment.startDate,
      endDate: assignment.endDate ?? '',
      hourlyRate: formatDecimalInput(assignment.hourlyRate ?? ''),
      effectiveDate: isRateInUse ? today : '',
    },
    onSaved: onDone,
  });
  const removeAssignment = useAssignmentRemoval(assignment, form, onDone);
  const { values, initialValues } = form;

  return (
    <FormScreen
      form={form}
      title={t('assignmentEditor.editTitle')}
      headerRight={
        <IconButton
          icon={Delete02Icon}
          label={t('assignmentEditor.remove.label')}
          color="danger"
          disabled={form.isSubmitting}
          onPress={() => void removeAssignment()}
          className="-mr-2"
        />
      }
    >
      <RowGroup>
        <ListRow
          left={<Avatar name={assignment.employeeName} />}
          title={assignment.employeeName}
          subtitle={`${assignment.projectCode} · ${assignment.projectName}`}
        />
      </RowGroup>
      <AssignmentTermsFields
        assignmentId={assignment.id}
        workPeriodOptions={toOptions(assignment.workPeriodId, assignment.workPeriodName)}
      />
      {hasRateChanged(initialValues, values) && (
        <DateField
          name="effectiveDate"
          label={t('fields.effectiveDate')}
          hint={t(
            values.effectiveDate ? 'assignmentEditor.splitHint' : 'assignmentEditor.correctionHint',
          )}
          placeholder={t('assignmentEditor.wholeAssignment')}
          clearable
          minimumDate={values.startDate}
          maximumDate={values.endDate}
        />
      )}
    </FormScreen>
  );
}
