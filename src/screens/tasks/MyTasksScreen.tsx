import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common';
import { NoTasks } from '@/components/tasks/NoTasks';
import { StatusSheet } from '@/components/tasks/StatusSheet';
import { TaskFilters } from '@/components/tasks/TaskFilters';
import { TaskGroupHeader } from '@/components/tasks/TaskGroupHeader';
import { TaskListSkeleton } from '@/components/tasks/TaskListSkeleton';
import { TaskRow } from '@/components/tasks/TaskRow';
import { Button, FloatingAddButton, List } from '@/components/ui';
import { useCreateTaskAction } from '@/hooks/tasks/useCreateTaskAction';
import { useSearchText } from '@/hooks/useSearchText';
import type { MyTasks } from '@/hooks/tasks/taskCache';
import { useProgressActions } from '@/hooks/tasks/useTaskMutations';
import { useMyTasks } from '@/hooks/tasks/useTasks';
import { useMe, usePermission } from '@/hooks/useMe';
import { useAppNavigation, useOpenTab } from '@/navigation/hooks';
import {
  groupByProject,
  matchesFilter,
  searchTasks,
  TASK_STATUSES,
  type Task,
  type TaskFilter,
  type TaskGroup,
} from '@/utils/tasks';

type Row = Task | TaskGroup;

const FILTERS: TaskFilter[] = ['open', ...TASK_STATUSES];

export function MyTasksScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const me = useMe();
  const canSeeTeam = usePermission('manage_tasks');
  const query = useMyTasks();
  const actions = useProgressActions();
  const createAction = useCreateTaskAction();
  const search = useSearchText();
  const [filter, setFilter] = useState<TaskFilter>('open');
  const [collapsedProjects, setCollapsedProjects] = useState<Record<string, boolean>>({});
  const [statusSheetTask, setStatusSheetTask] = useState<Task | null>(null);
  const teamAction = {
    label: t('empty.seeTeam'),
    onPress: () => openTab('Tasks', { tab: 'team' }),
  };

  function listRows(tasks: Task[]): Row[] {
    const filteredTasks = tasks
      .map(actions.applyPendingChanges)
      .filter((task) => matchesFilter(task, filter));
    return groupByProject(searchTasks(filteredTasks, search.text)).flatMap((group) =>
      collapsedProjects[group.projectId] ? [group] : [group, ...group.tasks],
    );
  }

  function renderRow(row: Row): ReactElement {
    if ('id' in row)
      return <TaskRow task={row} actions={actions} onPressStatus={setStatusSheetTask} />;
    const isCollapsed = Boolean(collapsedProjects[row.projectId]);
    return (
      <TaskGroupHeader
        group={row}
        isCollapsed={isCollapsed}
        onPress={() =>
          setCollapsedProjects({ ...collapsedProjects, [row.projectId]: !isCollapsed })
        }
      />
    );
  }

  function clearFilters(): void {
    search.setText('');
    setFilter('open');
  }

  function openDoneTasks(): void {
    navigation.navigate('TaskList', {
      assigneeId: me.id,
      assigneeName: me.fullName,
      filter: 'done',
    });
  }

  function renderList({ items, hasOlderDoneTasks }: MyTasks): ReactElement {
    const rows = listRows(items);
    const isFiltered = items.length > 0 && (filter !== 'open' || search.text !== '');
    const hasNoMatches = isFiltered && rows.length === 0;
    return (
      <>
        <List
          items={rows}
          getKey={(row) => ('id' in row ? row.id : row.projectId)}
          getItemType={(row) => ('id' in row ? 'task' : 'group')}
          renderItem={renderRow}
          gap={0}
          header={
            items.length > 0 && (
              <TaskFilters
                search={search}
                filters={FILTERS}
                filter={filter}
                onChangeFilter={setFilter}
              />
            )
          }
          footer={
            filter === 'done' &&
            hasOlderDoneTasks && (
              <Button
                variant="tinted"
                label={t('list.allDone')}
                onPress={openDoneTasks}
                className="mt-3"
              />
            )
          }
          empty={
            <NoTasks
              isFiltered={isFiltered}
              message={t('empty.mine')}
              action={canSeeTeam ? teamAction : undefined}
              onClearFilters={clearFilters}
            />
          }
          onRefresh={query.refetch}
          hasAddButton={Boolean(createAction)}
        />
        {createAction && !hasNoMatches && <FloatingAddButton {...createAction} />}
      </>
    );
  }

  return (
    <>
      <QueryView query={query} skeleton={<TaskListSkeleton />}>
        {renderList}
      </QueryView>
      <StatusSheet
        task={statusSheetTask}
        onChangeStatus={actions.changeStatus}
        onClose={() => setStatusSheetTask(null)}
      />
    </>
  );
}
