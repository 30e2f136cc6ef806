import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { NoTasks } from '@/components/tasks/NoTasks';
import { ProjectProgressCard } from '@/components/tasks/ProjectProgressCard';
import {
  FloatingAddButton,
  SearchField,
  StatStrip,
  type Stat,
  type TextColor,
} from '@/components/ui';
import { useCreateTaskAction } from '@/hooks/tasks/useCreateTaskAction';
import { useSearchText } from '@/hooks/useSearchText';
import { useTeamProgress } from '@/hooks/tasks/useTasks';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/hooks';
import type { TaskFilter } from '@/utils/tasks';

/** A shorter list has no search field. */
const MIN_SEARCHABLE_PROJECT_COUNT = 6;

export function TeamProgressScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const { formatNumber } = useFormat();
  const search = useSearchText();
  const list = useTeamProgress(search.parameter);
  const createAction = useCreateTaskAction();
  const totals = list.firstPage?.totals;
  const isSearchable = search.wasUsed || (list.items?.length ?? 0) >= MIN_SEARCHABLE_PROJECT_COUNT;

  function buildStat(filter: TaskFilter, count: number, color?: TextColor): Stat {
    return {
      label: t(`filters.${filter}`),
      value: formatNumber(count),
      color: count > 0 ? color : undefined,
      onPress: () => navigation.navigate('TaskList', { filter }),
    };
  }

  return (
    <>
      <QueryList
        list={list}
        getKey={(progress) => progress.projectId}
        renderItem={(progress) => <ProjectProgressCard progress={progress} />}
        header={
          totals && (
            <>
              <StatStrip
                stats={[
                  buildStat('open', totals.openCount),
                  buildStat('overdue', totals.overdueCount, 'danger'),
                  buildStat('done', totals.doneCount, 'success'),
                ]}
              />
              {isSearchable && (
                <SearchField
                  placeholder={t('team.search')}
                  value={search.text}
                  onChangeText={search.setText}
                />
              )}
            </>
          )
        }
        empty={
          <NoTasks
            isFiltered={search.parameter !== undefined}
            message={t('empty.team')}
            action={createAction}
            onClearFilters={() => search.setText('')}
          />
        }
        hasAddButton
      />
      {createAction && Boolean(list.items?.length) && <FloatingAddButton {...createAction} />}
    </>
  );
}
