import type { FormikContextType } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { array, object, string, type AnyObjectSchema } from 'yup';

import { showToast, useConfirm } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useMe } from '@/hooks/useMe';
import { i18n } from '@/lib/i18n';
import { decimalText, endDate, requiredChoice, requiredText } from '@/lib/validation';
import {
  getPlan,
  getTerms,
  getUpdate,
  hasRateChanged,
  hasScheduleChanged,
  type AssignmentFormValues,
} from '@/utils/assignmentForm';
import { isDateInRange } from '@/utils/calendarDate';

import {
  fetchAssignmentWarnings,
  useCreateAssignments,
  useUpdateAssignment,
} from './useAssignments';
import { useWarningMessages } from './useWarningMessages';

const MAX_RATE = 999_999_999;

/** At least 2: Intl gives none to some currencies that have a minor unit. The server checks the exact number. */
function getMaxFractionDigits(currency: string): number {
  const options = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions();
  return Math.max(options.maximumFractionDigits ?? 0, 2);
}

function buildSchema(initialValues: AssignmentFormValues, currency: string): AnyObjectSchema {
  return object({
    projectId: requiredChoice(),
    employeeIds: array().min(1, () => i18n.t('errors.too_few')),
    role: requiredText(),
    workPeriodId: requiredChoice(),
    startDate: requiredChoice(),
    endDate: endDate(),
    hourlyRate: decimalText({ max: MAX_RATE, fractionDigits: getMaxFractionDigits(currency) }),
    effectiveDate: string().test(
      'withinAssignment',
      () => i18n.t('errors.assignment_rate_date_outside', { ns: 'projects' }),
      (date, { parent }) =>
        !date ||
        // Formik validates an empty text as undefined.
        !hasRateChanged(initialValues, { ...parent, hourlyRate: parent.hourlyRate ?? '' }) ||
        isDateInRange(date, parent.startDate, parent.endDate),
    ),
  });
}

type Options = {
  /** Undefined for new assignments. */
  assignmentId: string | undefined;
  /** Read on the first render only. */
  initialValues: AssignmentFormValues;
  onSaved(): void;
};

export function useAssignmentForm({
  assignmentId,
  onSaved,
  ...options
}: Options): FormikContextType<AssignmentFormValues> {
  const { t } = useTranslation('projects');
  const { firm } = useMe();
  const confirm = useConfirm();
  const listWarningMessages = useWarningMessages();
  const createAssignments = useCreateAssignments();
  const updateAssignment = useUpdateAssignment();
  const [initialValues] = useState(options.initialValues);
  const [schema] = useState(() => buildSchema(initialValues, firm.currency));

  async function confirmWarnings(values: AssignmentFormValues): Promise<boolean> {
    const plan = getPlan(values, assignmentId);
    if (!plan || (assignmentId && !hasScheduleChanged(initialValues, values))) return true;
    const messages = listWarningMessages(await fetchAssignmentWarnings(plan));
    if (messages.length === 0) return true;
    return confirm({
      title: t('warnings.confirmTitle'),
      message: messages.join('\n'),
      confirmLabel: t('warnings.confirm'),
      tone: 'warning',
    });
  }

  async function saveAssignments(values: AssignmentFormValues): Promise<string> {
    if (assignmentId) {
      await updateAssignment.mutateAsync({
        id: assignmentId,
        body: getUpdate(initialValues, values),
      });
      return t('assignmentEditor.saved');
    }
    const { projectId, employeeIds } = values;
    await createAssignments.mutateAsync({ projectId, employeeIds, ...getTerms(values) });
    return t('assignmentEditor.created', { count: employeeIds.length });
  }

  return useApiForm({
    initialValues,
    validationSchema: schema,
    area: 'projects',
    async onSubmit(values) {
      if (!(await confirmWarnings(values))) return;
      showToast({ message: await saveAssignments(values), tone: 'success' });
      onSaved();
    },
  });
}
