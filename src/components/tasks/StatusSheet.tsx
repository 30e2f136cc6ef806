import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/ui';
import { TASK_STATUSES, type Task, type TaskStatus } from '@/utils/tasks';

type Props = {
  /** The sheet is open while there is a task. */
  task: Task | null;
  onChangeStatus(task: Task, status: TaskStatus): void;
  onClose(): void;
};

export function StatusSheet({ task, onChangeStatus, onClose }: Props): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <PickerSheet
      visible={task !== null}
      title={t('fields.status')}
      options={TASK_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
      selectedValues={task ? [task.status] : []}
      onSelect={({ value }) => task && onChangeStatus(task, value)}
      onClose={onClose}
    />
  );
}
