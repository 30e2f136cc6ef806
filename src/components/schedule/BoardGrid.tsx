import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { Spinner, Text } from '@/components/ui';
import { ListCell } from '@/components/ui/layout/ListCell';
import { useRefreshControl } from '@/components/ui/layout/useRefreshControl';
import type { BoardActions } from '@/hooks/schedule/useAssignmentActions';
import type { Board } from '@/hooks/schedule/useScheduleBoard';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { listWeekDates } from '@/utils/calendarDate';
import type { BoardRow } from '@/utils/scheduleBoard';

import { BoardEmployeeRow } from './BoardEmployeeRow';
import { BOARD_FONT_SCALE, useBoardLayout } from './boardLayout';
import { PinnedColumn } from './PinnedColumn';

type Props = BoardActions & {
  board: Board;
  /** The week of the loaded rows, which differs from the selected week while that loads. */
  weekStart: string;
  /** The list returns to its first row when this changes. */
  filterKey: string;
};

/** A virtualized list inside a horizontal scroll view. Day headings and names stay in view. */
export function BoardGrid({ board, weekStart, filterKey, ...actions }: Props): ReactElement {
  const { formatDate } = useFormat();
  const today = useToday();
  const dates = listWeekDates(weekStart);
  const { nameWidth, dayWidth, totalWidth } = useBoardLayout();
  const windowWidth = useWindowDimensions().width;
  const refreshControl = useRefreshControl(() => board.refetch());
  const listRef = useRef<FlashListRef<BoardRow>>(null);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const trackScrollOffset = useAnimatedScrollHandler((event) => {
    scrollOffset.set(event.contentOffset.x);
  });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function scrollToToday(): void {
    const hiddenWidth = nameWidth + (dates.indexOf(today) + 1) * dayWidth - windowWidth;
    if (hiddenWidth <= 0) return;
    scrollViewRef.current?.scrollTo({
      x: Math.ceil(hiddenWidth / dayWidth) * dayWidth,
      animated: false,
    });
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      horizontal
      bounces={false}
      overScrollMode="never"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={trackScrollOffset}
      onContentSizeChange={() => {
        if (scrollOffset.get() === 0) scrollToToday();
      }}
    >
      <View style={{ width: totalWidth }}>
        <View className="flex-row">
          <PinnedColumn scrollOffset={scrollOffset} width={nameWidth} />
          {dates.map((date) => (
            <View key={date} className="items-center pb-0.5" style={{ width: dayWidth }}>
              <Text
                variant="badge"
                color={date === today ? 'brand' : 'secondary'}
                maxFontSizeMultiplier={BOARD_FONT_SCALE}
              >
                {formatDate(date, 'shortWeekdayDay')}
              </Text>
              <View
                className={`h-0.5 w-6 rounded-full ${date === today ? 'bg-brand' : 'bg-transparent'}`}
              />
            </View>
          ))}
        </View>
        <FlashList
          ref={listRef}
          data={board.items}
          CellRendererComponent={ListCell}
          keyExtractor={(row) => row.employeeId}
          renderItem={({ item }) => (
            <BoardEmployeeRow row={item} scrollOffset={scrollOffset} {...actions} />
          )}
          ListFooterComponent={
            <PinnedColumn scrollOffset={scrollOffset} width={windowWidth}>
              <View className="min-h-3 py-1">{board.isLoadingMore && <Spinner />}</View>
            </PinnedColumn>
          }
          refreshControl={refreshControl}
          onEndReached={board.loadMore}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          showsVerticalScrollIndicator={false}
        />
      </View>
    </Animated.ScrollView>
  );
}
