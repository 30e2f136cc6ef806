import FilterHorizontalIcon from '@hugeicons/core-free-icons/FilterHorizontalIcon';
import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/common';
import { BoardFilterPanel } from '@/components/schedule/BoardFilterPanel';
import { BoardGrid } from '@/components/schedule/BoardGrid';
import { BoardSkeleton } from '@/components/schedule/BoardSkeleton';
import { WeekStepper } from '@/components/schedule/WeekStepper';
import { ActionSheet, Chips, EmptyState, IconButton, ScreenContent } from '@/components/ui';
import { useAssignmentActions } from '@/hooks/schedule/useAssignmentActions';
import { BOARD_GROUPS, useBoardFilters } from '@/hooks/schedule/useBoardFilters';
import { useScheduleBoard } from '@/hooks/schedule/useScheduleBoard';
import { useToday } from '@/hooks/useToday';
import { getWeekStart } from '@/utils/calendarDate';

export function ScheduleBoardScreen(): ReactElement {
  const { t } = useTranslation('schedule');
  const today = useToday();
  const [date, setDate] = useState(today);
  const weekStart = getWeekStart(date);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const { filters, search, query, changeFilters, clearFilters } = useBoardFilters();
  const board = useScheduleBoard({ ...query, weekStart });
  const { sheetProps, ...actions } = useAssignmentActions(
    weekStart === getWeekStart(today) ? today : weekStart,
    query.projectId,
  );
  const panelFilterCount = [query.search, filters.client, filters.project].filter(Boolean).length;

  const emptyState =
    panelFilterCount > 0 || filters.group !== 'everyone' ? (
      <EmptyState
        icon={UserGroupIcon}
        title={t('board.noMatchTitle')}
        message={t('board.noMatchMessage')}
        action={{ label: t('board.clearFilters'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon={UserGroupIcon}
        title={t('board.emptyTitle')}
        message={t('board.emptyMessage')}
        action={{ label: t('thisWeek'), onPress: () => setDate(today) }}
      />
    );

  return (
    <>
      <View className="gap-3 px-4 pt-3">
        <View className="flex-row items-center gap-2.5">
          <View className="flex-1">
            <WeekStepper date={date} onChange={setDate} />
          </View>
          <IconButton
            icon={FilterHorizontalIcon}
            label={t('board.filters')}
            size={22}
            color={isPanelOpen ? 'brand' : undefined}
            count={panelFilterCount}
            onPress={() => setIsPanelOpen(!isPanelOpen)}
            className="-my-1.5 -mr-2"
          />
        </View>
        {isPanelOpen && (
          <BoardFilterPanel filters={filters} search={search} onChange={changeFilters} />
        )}
        <Chips
          options={BOARD_GROUPS.map((value) => ({
            value,
            label: t(`board.groups.${value}`),
            count: value === 'everyone' ? undefined : board.firstPage?.counts[value],
          }))}
          value={filters.group}
          onChange={(group) => changeFilters({ group })}
        />
      </View>
      <QueryView query={{ ...board, data: board.firstPage }} skeleton={<BoardSkeleton />}>
        {(page) =>
          page.items.length === 0 ? (
            <ScreenContent onRefresh={board.refetch}>{emptyState}</ScreenContent>
          ) : (
            <View className={`flex-1 pt-3 ${page.weekStart === weekStart ? '' : 'opacity-40'}`}>
              <BoardGrid
                board={board}
                weekStart={page.weekStart}
                filterKey={JSON.stringify(query)}
                {...actions}
              />
            </View>
          )
        }
      </QueryView>
      <ActionSheet {...sheetProps} />
    </>
  );
}
