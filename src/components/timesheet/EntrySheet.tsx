import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField, FormSheet, SelectField, SwitchField, Text, TextField } from '@/components/ui';
import { useMySchedule } from '@/hooks/schedule/useMySchedule';
import { useRecentEntries } from '@/hooks/timesheet/useEntries';
import type { EditorSession, EntryEditor } from '@/hooks/timesheet/useEntryEditor';
import { useEntryForm } from '@/hooks/timesheet/useEntryForm';
import { useFormat } from '@/hooks/useFormat';
import { findProject, listEligibleProjects } from '@/utils/eligibleProjects';
import { getLatestEntryDate } from '@/utils/timesheet/entryRules';
import { listRecentDescriptions } from '@/utils/timesheet/suggestions';
import type { MySchedule } from '@/utils/workCalendar';

import { DeleteEntryLink } from './DeleteEntryLink';
import { HoursField } from './HoursField';
import { RecentDescriptions } from './RecentDescriptions';

type FormProps = { editor: EntryEditor; session: EditorSession; schedule: MySchedule };

function EntryFormSheet({ editor, session, schedule }: FormProps): ReactElement {
  const { t } = useTranslation('timesheet');
  const { formatDate } = useFormat();
  const recentEntries = useRecentEntries();
  const { isOpen, close: onClose } = editor;
  const { form, selectDate, close } = useEntryForm({ session, schedule, isOpen, onClose });
  const { previous, mode } = session;
  const { workDate, projectId, description } = form.values;

  const projectOptions = listEligibleProjects(schedule, workDate).map((project) => ({
    value: project.projectId,
    label: project.projectName,
    description: `${project.projectCode} · ${project.clientCompanyName}`,
  }));
  // The entry's own project keeps its label after it has left the options.
  const currentProjectName = (findProject(schedule, projectId) ?? previous)?.projectName ?? '';
  const descriptions = listRecentDescriptions(recentEntries, projectId);
  const isSuggestionShown = description === '' || descriptions.includes(description);
  const hasDateField =
    mode !== 'new' || Boolean(form.errors.workDate) || workDate !== session.values.workDate;

  return (
    <FormSheet
      form={form}
      visible={isOpen}
      title={t(previous || mode === 'fix' ? 'editor.editTitle' : 'editor.newTitle')}
      onClose={close}
    >
      {!hasDateField && (
        <Text variant="secondary" className="-mb-2 -mt-1 text-center">
          {formatDate(workDate, 'full')}
        </Text>
      )}
      <SelectField
        name="projectId"
        label={t('editor.project')}
        placeholder={t('editor.chooseProject')}
        required
        searchable
        options={projectOptions}
        initialOptions={[{ value: projectId, label: currentProjectName }]}
      />
      {hasDateField && (
        <DateField
          name="workDate"
          label={t('editor.date')}
          required
          maximumDate={getLatestEntryDate(schedule)}
          onChange={selectDate}
        />
      )}
      <HoursField name="hours" />
      <View className="gap-1">
        <TextField name="description" label={t('editor.description')} required multiline />
        {isSuggestionShown && !previous && (
          <RecentDescriptions
            descriptions={descriptions}
            onSelect={(text) => void form.setFieldValue('description', text)}
          />
        )}
      </View>
      <SwitchField name="billable" label={t('entry.billable')} />
      {previous && mode !== 'fix' && <DeleteEntryLink entry={previous} onDeleted={close} />}
    </FormSheet>
  );
}

/** Adds, edits or repairs one entry. `useEntryEditor` opens it. */
export function EntrySheet({ editor }: { editor: EntryEditor }): ReactElement | null {
  const schedule = useMySchedule().data;
  const { session } = editor;
  if (!session || !schedule) return null;
  return <EntryFormSheet key={session.key} editor={editor} session={session} schedule={schedule} />;
}
