import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WeekAttachments } from '@/components/attachments/WeekAttachments';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { CopyEntriesButton } from '@/components/timesheet/CopyEntriesButton';
import { EarlierWeeks } from '@/components/timesheet/EarlierWeeks';
import { NoDeciderNotice } from '@/components/timesheet/NoDeciderNotice';
import { ReportNotice } from '@/components/timesheet/ReportNotice';
import { ReportStatusBadge } from '@/components/timesheet/ReportStatusBadge';
import { SubmitFooter } from '@/components/timesheet/SubmitFooter';
import { WeekPlaceholder } from '@/components/timesheet/WeekPlaceholder';
import { WeekStepper } from '@/components/timesheet/WeekStepper';
import { WeekSyncNotice } from '@/components/timesheet/WeekSyncNotice';
import { WeekTable } from '@/components/timesheet/WeekTable';
import { ScreenContent, StatStrip, Text } from '@/components/ui';
import { useWeekEntries } from '@/hooks/timesheet/useEntries';
import { useTimesheetWeek } from '@/hooks/timesheet/useTimesheetWeek';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useOpenTab, useSelectedDate } from '@/navigation/hooks';
import { addDays, getDateParts, getWeekStart } from '@/utils/calendarDate';
import { getLatestEntryDate, isLocked } from '@/utils/timesheet/entryRules';
import { sumHours } from '@/utils/timesheet/hours';
import { getWeekTargetHours, hasWorkingDay } from '@/utils/workCalendar';

export function WeekScreen(): ReactElement {
  const { t } = useTranslation('timesheet');
  const { formatHours, formatWeek } = useFormat();
  const openTab = useOpenTab();
  const today = useToday();
  const [date] = useSelectedDate();
  const weekStart = getWeekStart(date);
  const query = useTimesheetWeek(weekStart);
  const lastWeekEntries = useWeekEntries(addDays(weekStart, -7)).data ?? [];

  const isThisYear = getDateParts(addDays(weekStart, 6)).year === getDateParts(today).year;
  const title = formatWeek(weekStart, isThisYear ? 'dayMonth' : 'medium');
  const week = query.data;
  if (!week) return <WeekPlaceholder title={title} query={query} />;

  const { entries, report, schedule } = week;
  const isFuture = weekStart > getLatestEntryDate(schedule);
  const isEditable = !isLocked(report) && !isFuture;
  const status = report?.status ?? (entries.length > 0 ? 'draft' : null);
  const emptyHint = hasWorkingDay(schedule, weekStart) ? 'week.empty' : 'week.notRequired';

  return (
    <>
      <ScreenContent onRefresh={query.refetch}>
        <WeekSyncNotice query={query} />
        <WeekStepper title={title} badge={status && <ReportStatusBadge status={status} />} />
        <ReportNotice report={report} />
        {status !== 'approved' && <NoDeciderNotice />}
        <StatStrip
          stats={[
            { label: t('week.total'), value: formatHours(sumHours(entries)) },
            {
              label: t('entry.billable'),
              value: formatHours(sumHours(entries.filter(({ billable }) => billable))),
            },
            { label: t('day.target'), value: formatHours(getWeekTargetHours(schedule, weekStart)) },
          ]}
        />
        <WeekTable
          weekStart={weekStart}
          entries={entries}
          onSelectDate={(day) => openTab('Time', { tab: 'day', date: day })}
        />
        {entries.length === 0 && (
          <Text variant="secondary" className="text-center">
            {t(isFuture ? 'day.empty.future.message' : emptyHint)}
          </Text>
        )}
        {entries.some(({ isPending }) => isPending) && (
          <View className="items-center">
            <PendingBadge />
          </View>
        )}
        <View className="flex-row gap-2.5">
          {isEditable && lastWeekEntries.length > 0 && (
            <CopyEntriesButton
              label={t('copy.lastWeek')}
              week={week}
              sources={lastWeekEntries}
              dayOffset={7}
              className="flex-1"
            />
          )}
          {report && <WeekAttachments report={report} />}
        </View>
        <EarlierWeeks before={weekStart} />
      </ScreenContent>
      {isEditable && <SubmitFooter key={weekStart} week={week} />}
    </>
  );
}
