import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { PendingBadge } from '@/components/sync/PendingBadge';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { EntryValues, QueuedShift } from '@/types/sync';
import { hasDeviation } from '@/utils/timesheet/deviation';
import { selectByDate, type TimesheetWeek } from '@/utils/timesheet/entryRules';
import { sumClockedHours, sumHours } from '@/utils/timesheet/hours';
import { groupByProject } from '@/utils/timesheet/weeks';
import { listWorkWeek, type WorkDay } from '@/utils/workCalendar';

import { DAY_OFF_ICONS, getDayOffKind } from './dayOff';
import { useIsNarrowWindow } from './useIsNarrowWindow';
import { CELL_TEXT_PROPS, WeekTableRow, type WeekCell } from './WeekTableRow';

function ColumnHeading({ day }: { day: WorkDay }): ReactElement {
  const { formatDate } = useFormat();
  const isToday = day.date === useToday();
  const dateColor = day.nonWorkingReason ? 'muted' : 'foreground';
  return (
    <View className="flex-1 items-center">
      <Text variant="caption" color={isToday ? 'brand' : 'muted'} {...CELL_TEXT_PROPS}>
        {formatDate(day.date, 'shortWeekday')}
      </Text>
      <View className={`min-w-7 items-center rounded-lg py-0.5 ${isToday ? 'bg-primary' : ''}`}>
        <Text variant="cardTitle" color={isToday ? 'on-primary' : dateColor} {...CELL_TEXT_PROPS}>
          {formatDate(day.date, 'day')}
        </Text>
      </View>
    </View>
  );
}

type Props = { week: TimesheetWeek; shifts: QueuedShift[]; onSelectDate(date: string): void };

/** Hours by project and day. Each day's column is one button, behind the text. */
export function WeekTable({ week, shifts, onSelectDate }: Props): ReactElement {
  const { t } = useTranslation('timesheet');
  const { formatDate, formatHours } = useFormat();
  const isNarrow = useIsNarrowWindow();
  const { entries } = week;
  const days = listWorkWeek(week.schedule, week.weekStart);
  const projects = groupByProject(entries);
  const endedShifts = shifts.filter(({ endedAt }) => endedAt);

  function buildEntryCell(rowEntries: EntryValues[], { date }: WorkDay): WeekCell {
    return { date, hours: sumHours(selectByDate(rowEntries, date)) };
  }

  function buildTotalCell(day: WorkDay): WeekCell {
    const kind = getDayOffKind(day);
    return { ...buildEntryCell(entries, day), emptyIcon: kind ? DAY_OFF_ICONS[kind] : undefined };
  }

  function buildClockedCell({ date }: WorkDay): WeekCell {
    const hours = sumClockedHours(selectByDate(endedShifts, date));
    return { date, hours, hasWarning: hasDeviation(date, entries, shifts) };
  }

  function describeDay(day: WorkDay): string {
    const kind = getDayOffKind(day);
    const describeCell = (name: string, { hours }: WeekCell): string | false =>
      hours > 0 && `${name} ${formatHours(hours)}`;
    const parts = [
      kind && t(`dayOff.${kind}`),
      ...projects.map((row) => describeCell(row.projectCode, buildEntryCell(row.entries, day))),
      `${t('week.total')} ${formatHours(buildTotalCell(day).hours)}`,
      describeCell(t('day.clocked'), buildClockedCell(day)),
    ];
    return `${formatDate(day.date, 'full')}: ${parts.filter(Boolean).join(', ')}`;
  }

  return (
    <View className={`bg-card py-1 ${isNarrow ? '-mx-4 px-1.5' : 'rounded-2xl px-2.5'}`}>
      <View>
        <View className="absolute inset-0 flex-row">
          {days.map((day) => (
            <Pressable
              key={day.date}
              role="button"
              aria-label={describeDay(day)}
              onPress={() => onSelectDate(day.date)}
              className="flex-1 rounded-xl active:bg-neutral-fill"
            />
          ))}
        </View>
        <View style={{ pointerEvents: 'none' }}>
          <View aria-hidden className="flex-row py-2">
            {days.map((day) => (
              <ColumnHeading key={day.date} day={day} />
            ))}
          </View>
          {projects.map((project) => (
            <WeekTableRow
              key={project.projectId}
              variant="project"
              title={project.projectName}
              code={project.projectCode}
              cells={days.map((day) => buildEntryCell(project.entries, day))}
            />
          ))}
          <WeekTableRow
            title={t('week.total')}
            variant="total"
            badge={entries.some(({ isPending }) => isPending) && <PendingBadge />}
            cells={days.map(buildTotalCell)}
          />
          {endedShifts.length > 0 && (
            <WeekTableRow
              title={t('day.clocked')}
              variant="clocked"
              cells={days.map(buildClockedCell)}
            />
          )}
        </View>
      </View>
    </View>
  );
}
