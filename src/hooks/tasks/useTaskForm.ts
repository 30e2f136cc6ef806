import type { FormikContextType } from 'formik';
import { useState } from 'react';
import { object } from 'yup';

import { useApiForm } from '@/hooks/useApiForm';
import { useFormat } from '@/hooks/useFormat';
import type { BodyOf } from '@/lib/api';
import {
  decimalText,
  MAX_COMMENT_LENGTH,
  optionalText,
  requiredChoice,
  requiredText,
} from '@/lib/validation';
import { pickChangedFields } from '@/utils/changedFields';
import { parseDecimal } from '@/utils/decimal';
import type { Task } from '@/utils/tasks';

import { useCreateTask, useUpdateTask } from './useTaskMutations';

type TaskFormValues = Record<
  'title' | 'projectId' | 'assigneeId' | 'dueDate' | 'estimateHours' | 'description',
  string
>;

type Options = {
  /** The task to edit. Without it the form creates one, by default on `projectId`. */
  task?: Task;
  projectId?: string;
  onSaved(task: Task): void;
};

const schema = object({
  title: requiredText(),
  projectId: requiredChoice(),
  estimateHours: decimalText({ min: 0.25, max: 100_000 }),
  description: optionalText({ max: MAX_COMMENT_LENGTH }),
});

function toBody(values: TaskFormValues): BodyOf<'post', '/tasks'> {
  return {
    ...values,
    assigneeId: values.assigneeId || null,
    dueDate: values.dueDate || null,
    estimateHours: parseDecimal(values.estimateHours),
  };
}

export function useTaskForm({
  task,
  projectId,
  onSaved,
}: Options): FormikContextType<TaskFormValues> {
  const { formatDecimalInput } = useFormat();
  const createTask = useCreateTask();
  const updateTask = useUpdateTask();
  // A refetch must not move the values against which changes are detected.
  const [initialValues] = useState<TaskFormValues>({
    title: task?.title ?? '',
    projectId: task?.projectId ?? projectId ?? '',
    assigneeId: task?.assigneeId ?? '',
    dueDate: task?.dueDate ?? '',
    estimateHours: formatDecimalInput(task?.estimateHours ?? ''),
    description: task?.description ?? '',
  });

  return useApiForm({
    initialValues,
    validationSchema: schema,
    area: 'tasks',
    async onSubmit(values) {
      const body = toBody(values);
      if (!task) return onSaved(await createTask.mutateAsync(body));
      const changes = pickChangedFields(toBody(initialValues), body);
      onSaved(await updateTask.mutateAsync({ id: task.id, body: changes }));
    },
  });
}
