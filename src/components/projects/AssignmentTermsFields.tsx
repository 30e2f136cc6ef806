import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkPeriodField } from '@/components/organization/WorkPeriodField';
import { DateField, TextField, type Option } from '@/components/ui';
import { useProject } from '@/hooks/projects/useProjects';
import { useSpanLabel } from '@/hooks/projects/useSpanLabel';
import { useMe } from '@/hooks/useMe';
import { getPlan, hasScheduleChanged, type AssignmentFormValues } from '@/utils/assignmentForm';

import { AssignmentWarningBanner } from './AssignmentWarningBanner';

type Props = { assignmentId?: string; workPeriodOptions: Option[] };

/** The fields that a new and a stored assignment share. */
export function AssignmentTermsFields({ assignmentId, workPeriodOptions }: Props): ReactElement {
  const { t } = useTranslation('projects');
  const { firm } = useMe();
  const getSpanLabel = useSpanLabel();
  const { values, initialValues } = useFormikContext<AssignmentFormValues>();
  const project = useProject(values.projectId || undefined).data;
  const projectEndDate = project?.endDate ?? undefined;
  const needsCheck = !assignmentId || hasScheduleChanged(initialValues, values);

  return (
    <>
      <TextField name="role" label={t('fields.role')} required />
      <WorkPeriodField name="workPeriodId" required initialOptions={workPeriodOptions} />
      <DateField
        name="startDate"
        label={t('fields.startDate')}
        hint={project && t('assignmentEditor.projectDates', { dates: getSpanLabel(project) })}
        required
        minimumDate={project?.startDate}
        maximumDate={projectEndDate}
      />
      <DateField
        name="endDate"
        label={t('fields.endDate')}
        placeholder={t('assignmentEditor.untilProjectEnds')}
        clearable
        minimumDate={values.startDate}
        maximumDate={
          projectEndDate && projectEndDate >= values.startDate ? projectEndDate : undefined
        }
      />
      <AssignmentWarningBanner plan={needsCheck ? getPlan(values, assignmentId) : null} />
      <TextField
        name="hourlyRate"
        label={t('fields.hourlyRate')}
        hint={t('assignmentEditor.rateHint')}
        suffix={firm.currency}
        keyboardType="decimal-pad"
      />
    </>
  );
}
