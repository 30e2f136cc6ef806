import type { FormikContextType, FormikHelpers } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { showStorageFailure } from '@/components/sync/showStorageFailure';
import { showToast, useConfirm } from '@/components/ui';
import { useServices } from '@/context/services';
import { useEntryQueue } from '@/hooks/sync/useEntryQueue';
import { useApiForm } from '@/hooks/useApiForm';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { getCodeMessage } from '@/lib/errors';
import { i18n } from '@/lib/i18n';
import { getRequiredMessage, requiredChoice, requiredText } from '@/lib/validation';
import type { EntryValues } from '@/types/sync';
import { getWeekStart } from '@/utils/calendarDate';
import { findProject } from '@/utils/eligibleProjects';
import { findEntryRefusal, isMoved, type EntryRefusalCode } from '@/utils/timesheet/entryRules';
import { parseEntryHours } from '@/utils/timesheet/hours';
import { getNonWorkingReason, type MySchedule } from '@/utils/workCalendar';

import { storeEntryDraft, type EntryFormValues } from './useEntryDrafts';
import type { EditorSession } from './useEntryEditor';
import { useTimesheetWeek } from './useTimesheetWeek';

export const entrySchema = object({
  projectId: requiredChoice(),
  workDate: requiredChoice(),
  hours: string()
    .trim()
    .required(getRequiredMessage)
    .test(
      'hours',
      () => i18n.t('errors.fields.hours.invalid_step', { ns: 'timesheet' }),
      (text) => !text || parseEntryHours(text) !== null,
    ),
  description: requiredText({ min: 3, max: 1000 }),
});

const FIELDS_BY_REFUSAL: Record<EntryRefusalCode, keyof EntryFormValues> = {
  project_not_active: 'projectId',
  not_assigned: 'projectId',
  report_locked: 'workDate',
  date_too_far_ahead: 'workDate',
  daily_hours_exceeded: 'hours',
};

type Options = { session: EditorSession; schedule: MySchedule; isOpen: boolean; onClose(): void };

type EntryForm = {
  form: FormikContextType<EntryFormValues>;
  /** Call it when the date field changes, so that validation uses that date's week. */
  selectDate(date: string): void;
  /** Closes the sheet and removes the stored draft. */
  close(): void;
};

function toEntry(
  { entryId, previous }: EditorSession,
  schedule: MySchedule,
  values: EntryFormValues,
): EntryValues {
  const project = findProject(schedule, values.projectId) ?? previous;
  return {
    ...values,
    id: entryId,
    projectCode: project?.projectCode ?? '',
    projectName: project?.projectName ?? '',
    hours: Number(parseEntryHours(values.hours)),
    description: values.description.trim(),
  };
}

/** Validates an entry, stores it as a draft while it is typed, and queues it on Save. */
export function useEntryForm({ session, schedule, isOpen, onClose }: Options): EntryForm {
  const { t } = useTranslation('timesheet');
  const { formatDate } = useFormat();
  const { haptics } = useServices();
  const { id: accountId } = useMe();
  const confirm = useConfirm();
  const { createEntries, updateEntry } = useEntryQueue();
  const [workDate, selectDate] = useState(session.values.workDate);
  const week = useTimesheetWeek(getWeekStart(workDate)).data;
  const { entryId, previous } = session;

  function close(): void {
    onClose();
    void storeEntryDraft(accountId, entryId, null);
  }

  async function confirmDate(entry: EntryValues): Promise<boolean> {
    const reason = getNonWorkingReason(schedule, entry.workDate, entry.projectId);
    if (!reason || !isMoved(entry, previous)) return true;
    return confirm({
      tone: 'warning',
      title: t('nonWorking.title'),
      message: t(`nonWorking.questions.${reason}`, { date: formatDate(entry.workDate, 'full') }),
      confirmLabel: t('nonWorking.confirm'),
    });
  }

  async function saveEntry(
    values: EntryFormValues,
    { setFieldError }: FormikHelpers<EntryFormValues>,
  ): Promise<void> {
    if (session.mode === 'edit' && !form.dirty) return close();
    const entry = toEntry(session, schedule, values);
    // A week that is not cached is left to the server's checks.
    const context = week ?? { schedule, entries: [], report: null };
    const refusalCode = findEntryRefusal(context, entry, previous);
    if (refusalCode) {
      return setFieldError(
        FIELDS_BY_REFUSAL[refusalCode],
        getCodeMessage(refusalCode, 'timesheet'),
      );
    }
    if (!(await confirmDate(entry))) return;

    await (previous ? updateEntry(previous, entry) : createEntries([entry]));
    haptics.tick();
    close();
    if (entry.workDate !== session.values.workDate) {
      showToast({ message: t('editor.moved', { date: formatDate(entry.workDate, 'full') }) });
    }
  }

  const form: FormikContextType<EntryFormValues> = useApiForm<EntryFormValues>({
    initialValues: session.values,
    validationSchema: entrySchema,
    onSubmit: saveEntry,
    onFailure: showStorageFailure,
  });

  const dirty = form.dirty || session.mode === 'resume';
  const { values } = form;
  useEffect(() => {
    if (!isOpen) return;
    void storeEntryDraft(accountId, entryId, dirty ? { entryId, previous, values } : null);
  }, [isOpen, dirty, accountId, entryId, previous, values]);

  return { form: { ...form, dirty }, selectDate, close };
}
