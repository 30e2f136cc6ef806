import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Avatar, Text } from '@/components/ui';
import type { BoardActions } from '@/hooks/schedule/useAssignmentActions';
import { useFormat } from '@/hooks/useFormat';
import { abbreviateName, type BoardRow } from '@/utils/scheduleBoard';

import { BoardCell } from './BoardCell';
import { BOARD_FONT_SCALE, useBoardLayout } from './boardLayout';
import { PinnedColumn } from './PinnedColumn';

type Props = BoardActions & { row: BoardRow; scrollOffset: SharedValue<number> };

export const BoardEmployeeRow = memo(function BoardEmployeeRow({
  row,
  scrollOffset,
  onPressShift,
  onPressEmployee,
}: Props): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormat();
  const { nameWidth, dayWidth } = useBoardLayout();

  return (
    <View className="min-h-[60px] flex-row">
      <PinnedColumn scrollOffset={scrollOffset} width={nameWidth}>
        <Pressable
          role="button"
          aria-label={
            row.workingNow ? `${row.fullName}, ${t('board.groups.workingNow')}` : row.fullName
          }
          onPress={() => onPressEmployee(row)}
          className="grow items-center justify-center gap-0.5 pl-2 pr-0.5 active:opacity-60"
        >
          <View>
            <Avatar name={row.fullName} size={32} />
            {row.workingNow && (
              <View className="absolute -right-1 -top-1 h-3.5 w-3.5 rounded-full border-2 border-page bg-success-bar" />
            )}
          </View>
          <Text
            variant="caption"
            color="foreground"
            numberOfLines={1}
            maxFontSizeMultiplier={BOARD_FONT_SCALE}
            className="max-w-full"
          >
            {abbreviateName(row.fullName)}
          </Text>
        </Pressable>
      </PinnedColumn>
      {row.days.map((day, weekdayIndex) => (
        <BoardCell
          // Keyed by position, so that a recycled row or another week reuses its cells.
          key={weekdayIndex}
          day={day}
          assignments={row.assignments}
          label={`${row.fullName}, ${formatDate(day.date, 'full')}`}
          width={dayWidth}
          onPressShift={onPressShift}
          onPressDay={() => onPressEmployee(row, day.date)}
        />
      ))}
    </View>
  );
});
