import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { NoTasks } from '@/components/tasks/NoTasks';
import { StatusSheet } from '@/components/tasks/StatusSheet';
import { TaskFilters } from '@/components/tasks/TaskFilters';
import { TaskListSkeleton } from '@/components/tasks/TaskListSkeleton';
import { TaskRow } from '@/components/tasks/TaskRow';
import { FloatingAddButton, Screen, ScreenHeader } from '@/components/ui';
import { useCreateTaskAction } from '@/hooks/tasks/useCreateTaskAction';
import { useSearchText } from '@/hooks/useSearchText';
import { useProgressActions } from '@/hooks/tasks/useTaskMutations';
import { useTaskList } from '@/hooks/tasks/useTasks';
import { useRouteParams } from '@/navigation/hooks';
import { TASK_STATUSES, type Task, type TaskFilter } from '@/utils/tasks';

const FILTERS: TaskFilter[] = ['all', 'open', 'overdue', ...TASK_STATUSES];

/** The tasks of a project, of an assignee or behind a figure of Team progress. */
export function TaskListScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  const params = useRouteParams<'TaskList'>();
  const {
    projectId,
    projectName,
    assigneeId,
    assigneeName,
    filter: initialFilter = 'all',
  } = params;
  const [filter, setFilter] = useState(initialFilter);
  const [statusSheetTask, setStatusSheetTask] = useState<Task | null>(null);
  const search = useSearchText();
  const list = useTaskList({ projectId, assigneeId, filter, search: search.parameter });
  const actions = useProgressActions();
  const createAction = useCreateTaskAction({ projectId, projectName });
  // The initial filter comes first, so that its chip is in view.
  const filters = [...new Set([initialFilter, ...FILTERS])];

  function clearFilters(): void {
    search.setText('');
    setFilter('all');
  }

  function getSubtitle(task: Task): string {
    return joinNames(
      !assigneeName && (task.assigneeName ?? t('unassigned')),
      !projectId && task.projectName,
    );
  }

  return (
    <Screen>
      <ScreenHeader title={joinNames(assigneeName, projectName) || t('list.title')} />
      <QueryList
        list={{ ...list, items: list.items?.map(actions.applyPendingChanges) }}
        getKey={(task) => task.id}
        renderItem={(task) => (
          <TaskRow
            task={task}
            subtitle={getSubtitle(task)}
            actions={actions}
            onPressStatus={setStatusSheetTask}
          />
        )}
        gap={0}
        header={
          <TaskFilters
            search={search}
            filters={filters}
            filter={filter}
            onChangeFilter={setFilter}
          />
        }
        skeleton={<TaskListSkeleton />}
        empty={
          <NoTasks
            isFiltered={filter !== 'all' || search.parameter !== undefined}
            message={t('empty.team')}
            action={createAction}
            onClearFilters={clearFilters}
          />
        }
        hasAddButton={Boolean(createAction)}
      />
      {createAction && Boolean(list.items?.length) && <FloatingAddButton {...createAction} />}
      <StatusSheet
        task={statusSheetTask}
        onChangeStatus={actions.changeStatus}
        onClose={() => setStatusSheetTask(null)}
      />
    </Screen>
  );
}

function joinNames(...names: (string | false | undefined)[]): string {
  return names.filter(Boolean).join(' · ');
}
