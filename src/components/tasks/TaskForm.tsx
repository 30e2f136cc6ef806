import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormScreen, SelectField, TextField, type Option } from '@/components/ui';
import { useProjectPicker } from '@/hooks/projects/useProjectPicker';
import { useTaskForm } from '@/hooks/tasks/useTaskForm';
import { useAssigneePicker } from '@/hooks/tasks/useTasks';
import type { Task } from '@/utils/tasks';
import { toOptions } from '@/utils/toOptions';

type Props = {
  title: string;
  task?: Task;
  project?: { projectId?: string; projectName?: string };
  onSaved(task: Task): void;
};

export function TaskForm({ title, task, project, onSaved }: Props): ReactElement {
  const { t } = useTranslation('tasks');
  const initialProject = task ?? project;
  const form = useTaskForm({ task, projectId: initialProject?.projectId, onSaved });
  const { projectId } = form.values;
  const projectPicker = useProjectPicker();
  const assigneePicker = useAssigneePicker(projectId);

  function clearAssignee({ value }: Option): void {
    if (value !== projectId) void form.setFieldValue('assigneeId', '', false);
  }

  return (
    <FormScreen form={form} title={title}>
      <TextField name="title" label={t('fields.title')} required />
      <SelectField
        name="projectId"
        label={t('fields.project')}
        required
        initialOptions={toOptions(initialProject?.projectId, initialProject?.projectName)}
        onSelect={clearAssignee}
        {...projectPicker}
      />
      <SelectField
        name="assigneeId"
        label={t('fields.assignee')}
        placeholder={t('unassigned')}
        hint={t(projectId ? 'editor.assigneeHint' : 'editor.chooseProjectFirst')}
        emptyMessage={t('editor.noAssignees')}
        disabled={!projectId}
        clearable
        initialOptions={toOptions(task?.assigneeId, task?.assigneeName)}
        {...assigneePicker}
      />
      <DateField name="dueDate" label={t('fields.dueDate')} clearable />
      <TextField
        name="estimateHours"
        label={t('fields.estimate')}
        keyboardType="decimal-pad"
        suffix="h"
      />
      <TextField name="description" label={t('fields.description')} multiline />
    </FormScreen>
  );
}
