import type { FormikContextType, FormikErrors } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { showStorageFailure } from '@/components/sync/showStorageFailure';
import { showToast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useMe } from '@/hooks/useMe';
import { getCodeMessage } from '@/lib/errors';
import { createId } from '@/lib/ids';
import { enqueueCorrection } from '@/lib/sync/actions';
import { decimalText, getRequiredMessage, requiredChoice, requiredText } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/hooks';
import type { CorrectionChange, QueuedShift } from '@/types/sync';
import { toShiftProject } from '@/utils/clockTaps';
import { findProject, getIneligibilityCode } from '@/utils/eligibleProjects';
import {
  countWorkedSeconds,
  findShiftFormError,
  getCorrectedWorkDate,
  toShiftTimes,
  type ShiftFormValues,
} from '@/utils/shiftForm';
import type { MySchedule } from '@/utils/workCalendar';

const schema = object({
  projectId: requiredChoice(),
  date: requiredChoice(),
  startTime: requiredChoice(),
  endTime: requiredChoice(),
  breakMinutes: decimalText({ fractionDigits: 0, max: 1440 }).required(getRequiredMessage),
  reason: requiredText({ min: 3, max: 1000 }),
});

export type ShiftFormSource = {
  schedule: MySchedule;
  initialValues: ShiftFormValues;
  /** The shift that the server has or will have. Without it, the form adds a shift. */
  original: QueuedShift | undefined;
  /** What the form starts from: `original`, with any of its refused changes applied. */
  edited: QueuedShift | undefined;
  otherShifts: QueuedShift[];
};

type Draft = Omit<CorrectionChange, 'id' | 'shiftId' | 'createdAt'>;

/** Returns null until the values name a project and both times. */
function buildDraft(values: ShiftFormValues, source: ShiftFormSource): Draft | null {
  const { schedule, original, edited, otherShifts } = source;
  const project =
    [original, edited].find((shift) => shift?.projectId === values.projectId) ??
    findProject(schedule, values.projectId);
  if (!project || !values.date || !values.startTime || !values.endTime) return null;
  const times = toShiftTimes(values, project.timeZone, edited, otherShifts);
  return {
    ...times,
    kind: 'correction',
    project: toShiftProject(project),
    workDate: getCorrectedWorkDate(original, times.startedAt, project.timeZone),
    reason: values.reason.trim(),
  };
}

function validateShift(
  values: ShiftFormValues,
  source: ShiftFormSource,
): FormikErrors<ShiftFormValues> {
  const { schedule, original, otherShifts } = source;
  const draft = buildDraft(values, source);
  if (!draft) return {};
  const needsAssignment =
    original?.projectId !== values.projectId || original.workDate !== draft.workDate;
  // Only the server knows whether a closed project was active at the time.
  const ineligibility = getIneligibilityCode(schedule, values.projectId, draft.workDate);
  if (needsAssignment && ineligibility === 'not_assigned') {
    return { projectId: getCodeMessage(ineligibility) };
  }
  const error = findShiftFormError(draft, otherShifts, Date.now());
  return error ? { [error.field]: getCodeMessage(error.code, 'clock') } : {};
}

export function useShiftForm(source: ShiftFormSource): {
  form: FormikContextType<ShiftFormValues>;
  /** The clocked time that the values give, once they give one. */
  workedHours: number | null;
} {
  const { t } = useTranslation('clock');
  const me = useMe();
  const navigation = useAppNavigation();

  const form = useApiForm<ShiftFormValues>({
    initialValues: source.initialValues,
    validationSchema: schema,
    validate: (values) => validateShift(values, source),
    onFailure: showStorageFailure,
    async onSubmit(values) {
      const draft = buildDraft(values, source);
      if (!draft) throw new Error(`projectId ${values.projectId} is not in the schedule`);
      const id = createId();
      const shiftId = source.original?.id ?? id;
      const correction = { ...draft, id, shiftId, createdAt: new Date().toISOString() };
      await enqueueCorrection(me.id, correction, source.edited?.id);
      showToast({ message: t('editor.saved'), tone: 'success' });
      navigation.goBack();
    },
  });

  const draft = buildDraft(form.values, source);
  const workedSeconds = draft ? countWorkedSeconds(draft) : NaN;
  return { form, workedHours: workedSeconds >= 0 ? workedSeconds / 3600 : null };
}
