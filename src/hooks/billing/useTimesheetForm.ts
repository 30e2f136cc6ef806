import type { UseQueryResult } from '@tanstack/react-query';
import type { FormikContextType } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useConfirm } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import type { Schema } from '@/lib/api';
import { i18n } from '@/lib/i18n';
import { endDate, getRequiredMessage, requiredChoice } from '@/lib/validation';
import { isPartlyRated, isValidPeriod, type ClientTimesheet, type Period } from '@/utils/billing';

import { useCreateTimesheet, useTimesheetPreview, type Selection } from './useTimesheets';

export type TimesheetFormValues = Period & { clientCompanyId: string; projectId: string };

const schema = object({
  clientCompanyId: requiredChoice(),
  from: requiredChoice(),
  to: endDate('from')
    .required(getRequiredMessage)
    .test(
      'periodLength',
      () => i18n.t('billing:errors.timesheet_range_too_long'),
      (to, { parent: { from } }) => !from || !to || to < from || isValidPeriod({ from, to }),
    ),
});

function toSelection({ projectId, ...values }: TimesheetFormValues): Selection {
  return { ...values, projectId: projectId || undefined };
}

type TimesheetForm = {
  form: FormikContextType<TimesheetFormValues>;
  /** Undefined until the client and a valid period are chosen. */
  preview?: UseQueryResult<Schema<'ClientTimesheetPreview'>>;
};

export function useTimesheetForm(
  initialValues: TimesheetFormValues,
  onCreated: (timesheet: ClientTimesheet) => void,
): TimesheetForm {
  const { t } = useTranslation('billing');
  const confirm = useConfirm();
  const creation = useCreateTimesheet();
  const form = useApiForm({
    initialValues,
    validationSchema: schema,
    area: 'billing',
    onSubmit: createTimesheet,
  });
  const isComplete = form.values.clientCompanyId !== '' && isValidPeriod(form.values);
  const preview = useTimesheetPreview(toSelection(form.values), isComplete);

  async function createTimesheet(values: TimesheetFormValues): Promise<void> {
    const isConfirmed =
      !isPartlyRated(preview.data?.people ?? []) ||
      (await confirm({
        title: t('preview.unratedQuestion'),
        message: t('preview.unratedMessage'),
        confirmLabel: t('preview.unratedConfirm'),
        tone: 'warning',
      }));
    if (isConfirmed) onCreated(await creation.mutateAsync(toSelection(values)));
  }

  return { form, preview: isComplete ? preview : undefined };
}
