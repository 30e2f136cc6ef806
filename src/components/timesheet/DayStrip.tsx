import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { selectByDate, type TimesheetWeek } from '@/utils/timesheet/entryRules';
import { sumHours } from '@/utils/timesheet/hours';
import { listWorkWeek, type WorkDay } from '@/utils/workCalendar';

import { DAY_OFF_ICONS, getDayOffKind } from './dayOff';
import { useIsNarrowWindow } from './useIsNarrowWindow';

const MAX_FONT_SCALE = 1.15;

type DayTileProps = { day: WorkDay; hours: number; isSelected: boolean; onPress(): void };

function DayTile({ day, hours, isSelected, onPress }: DayTileProps): ReactElement {
  const { t } = useTranslation('timesheet');
  const { formatDate, formatHours, formatNumber } = useFormat();
  const isToday = day.date === useToday();
  const isDayOff = day.nonWorkingReason !== null && hours === 0;
  const idleClassName = isDayOff ? 'border-dashed border-border' : 'border-card bg-card';
  const idleColor = isDayOff ? 'muted' : 'foreground';
  const color = isSelected ? 'on-primary' : isToday ? 'brand' : idleColor;
  const textProps = { color, numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  // The unit fits only beside a short number.
  const hoursText = formatNumber(hours).length > 3 ? formatNumber(hours) : formatHours(hours);
  const dayOffKind = getDayOffKind(day);
  const dayOffLabel = t(dayOffKind ? `dayOff.${dayOffKind}` : 'nonWorking.title');
  const summary = isDayOff ? dayOffLabel : formatHours(hours);

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(day.date, 'full')}: ${summary}`}
      onPress={onPress}
      // The gap between tiles is padding, so that it is part of their touch targets.
      className="flex-1 px-0.5 active:opacity-60"
    >
      <View
        className={`min-h-[70px] grow items-center rounded-[14px] border py-1.5 ${isSelected ? 'border-primary bg-primary' : idleClassName}`}
      >
        <Text variant="caption" {...textProps}>
          {formatDate(day.date, 'shortWeekday')}
        </Text>
        <Text variant="section" {...textProps}>
          {formatDate(day.date, 'day')}
        </Text>
        {!isDayOff && (
          <Text variant="caption" {...textProps}>
            {hours > 0 ? hoursText : '–'}
          </Text>
        )}
        {isDayOff && dayOffKind && (
          <Icon icon={DAY_OFF_ICONS[dayOffKind]} size={15} color={color} />
        )}
      </View>
    </Pressable>
  );
}

type Props = { week: TimesheetWeek; selectedDate: string; onSelect(date: string): void };

export function DayStrip({ week, selectedDate, onSelect }: Props): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View role="radiogroup" className={`flex-row ${isNarrow ? '-mx-2.5' : '-mx-0.5'}`}>
      {listWorkWeek(week.schedule, week.weekStart).map((day) => (
        <DayTile
          key={day.date}
          day={day}
          hours={sumHours(selectByDate(week.entries, day.date))}
          isSelected={day.date === selectedDate}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </View>
  );
}
