import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import Moon02Icon from '@hugeicons/core-free-icons/Moon02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { fillClassNames } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { abbreviateTimeRange, type BoardAssignment, type BoardDay } from '@/utils/scheduleBoard';
import { isOvernight } from '@/utils/workCalendar';

import { BOARD_FONT_SCALE } from './boardLayout';
import { getProjectTone } from './projectTone';

const tileClassName = 'min-h-11 grow items-center justify-center rounded-xl active:opacity-60';
const textProps = { numberOfLines: 1, maxFontSizeMultiplier: BOARD_FONT_SCALE } as const;

type ShiftTileProps = {
  assignment: BoardAssignment;
  isOverlapping: boolean;
  cellLabel: string;
  onPress: () => void;
};

function ShiftTile({
  assignment,
  isOverlapping,
  cellLabel,
  onPress,
}: ShiftTileProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatTimeRange } = useFormat();
  const { projectCode, projectName, startTime, endTime } = assignment;
  const tone = isOverlapping ? 'danger' : getProjectTone(projectCode);
  const times = abbreviateTimeRange(startTime, endTime);
  const description = [projectCode, projectName, formatTimeRange(startTime, endTime)];
  if (isOverlapping) description.push(t('board.overlapDescription'));

  return (
    <Pressable
      role="button"
      aria-label={`${cellLabel}: ${description.join(', ')}`}
      onPress={onPress}
      className={`${tileClassName} py-1 ${fillClassNames[tone]}`}
    >
      <Text variant="badge" color={tone} className="max-w-full px-0.5" {...textProps}>
        {projectCode}
      </Text>
      <View className="max-w-full flex-row flex-wrap items-center justify-center gap-x-0.5">
        {isOverlapping && <Icon icon={Alert02Icon} size={12} color={tone} strokeWidth={2} />}
        {!isOverlapping && isOvernight(assignment) && (
          <Icon icon={Moon02Icon} size={11} color={tone} strokeWidth={2} />
        )}
        <Text
          variant="caption"
          color={tone}
          className="shrink text-center"
          {...textProps}
          numberOfLines={2}
        >
          {times}
        </Text>
      </View>
    </Pressable>
  );
}

type Props = {
  day: BoardDay;
  assignments: BoardAssignment[];
  /** Names the employee and the date for screen readers. */
  label: string;
  width: number;
  onPressShift: (assignmentId: string) => void;
  onPressDay: () => void;
};

export function BoardCell({
  day,
  assignments,
  label,
  width,
  onPressShift,
  onPressDay,
}: Props): ReactElement {
  const { t } = useTranslation('schedule');
  const absenceText =
    (day.status === 'leave' && t('leave')) || (day.holidayName !== null && t('holiday'));
  const emptyText = t(day.status === 'working' ? 'noAssignment' : 'dayOff');

  return (
    <View className="gap-1 px-0.5 py-[3px]" style={{ width }}>
      {day.shifts.map(({ assignmentId, overlapping }) => {
        const assignment = assignments.find(({ id }) => id === assignmentId);
        return (
          assignment && (
            <ShiftTile
              key={assignmentId}
              assignment={assignment}
              isOverlapping={overlapping}
              cellLabel={label}
              onPress={() => onPressShift(assignmentId)}
            />
          )
        );
      })}
      {absenceText ? (
        <Pressable
          role="button"
          aria-label={`${label}: ${[absenceText, day.holidayName].filter(Boolean).join(', ')}`}
          onPress={onPressDay}
          className={`${tileClassName} bg-neutral-fill`}
        >
          <Text variant="badge" color="neutral" {...textProps}>
            {absenceText}
          </Text>
        </Pressable>
      ) : null}
      {!absenceText && day.shifts.length === 0 && day.status !== 'not_employed' && (
        <Pressable
          role="button"
          aria-label={`${label}: ${emptyText}`}
          onPress={onPressDay}
          className={`${tileClassName} border border-dashed border-border`}
        >
          {(day.status === 'working' || assignments.length === 0) && (
            <Icon icon={Add01Icon} size={16} color="muted" />
          )}
        </Pressable>
      )}
    </View>
  );
}
