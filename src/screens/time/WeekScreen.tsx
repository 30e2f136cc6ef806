import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WeekAttachments } from '@/components/attachments/WeekAttachments';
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
import { useShifts } from '@/hooks/clock/useShifts';
import { useWeekEntries } from '@/hooks/timesheet/useEntries';
import { useTimesheetWeek } from '@/hooks/timesheet/useTimesheetWeek';
import { useWeekTitle } from '@/hooks/timesheet/useWeekTitle';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTab, useSelectedDate } from '@/navigation/hooks';
import { addDays, getWeekEnd, getWeekStart, listWeekDates } from '@/utils/calendarDate';
import { listEligibleProjects } from '@/utils/eligibleProjects';
import { getLatestEntryDate, isLocked, type TimesheetWeek } from '@/utils/timesheet/entryRules';
import { sumHours } from '@/utils/timesheet/hours';
import { getWeekTargetHours, hasWorkingDay } from '@/utils/workCalendar';

type EmptyReason = 'future' | 'unassigned' | 'notRequired' | 'notEntered';

function getEmptyReason({ schedule, weekStart }: TimesheetWeek): EmptyReason {
  if (weekStart > getLatestEntryDate(schedule)) return 'future';
  const hasProject = (date: string): boolean => listEligibleProjects(schedule, date).length > 0;
  if (!listWeekDates(weekStart).some(hasProject)) return 'unassigned';
  return hasWorkingDay(schedule, weekStart) ? 'notEntered' : 'notRequired';
}

export function WeekScreen(): ReactElement {
  const { t } = useTranslation('timesheet');
  const { formatHours } = useFormat();
  const openTab = useOpenTab();
  const [date] = useSelectedDate();
  const weekStart = getWeekStart(date);
  const query = useTimesheetWeek(weekStart);
  const { shifts, query: shiftsQuery } = useShifts(weekStart, getWeekEnd(weekStart));
  const lastWeekEntries = useWeekEntries(addDays(weekStart, -7)).data ?? [];
  const title = useWeekTitle(weekStart);

  const week = query.data;
  if (!week) return <WeekPlaceholder title={title} query={query} />;

  const { entries, report, schedule } = week;
  const isEditable = !isLocked(report) && weekStart <= getLatestEntryDate(schedule);
  const status = report?.status ?? (entries.length > 0 ? 'draft' : null);
  const emptyReason = entries.length === 0 ? getEmptyReason(week) : null;
  const showsSubmit = isEditable && (emptyReason === null || emptyReason === 'notEntered');

  return (
    <>
      <ScreenContent onRefresh={() => Promise.all([query.refetch(), shiftsQuery.refetch()])}>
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
          week={week}
          shifts={shifts}
          onSelectDate={(day) => openTab('Time', { tab: 'day', date: day })}
        />
        {emptyReason && (
          <Text variant="secondary" className="text-center">
            {t(`week.empty.${emptyReason}`)}
          </Text>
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
      {showsSubmit && <SubmitFooter key={weekStart} week={week} />}
    </>
  );
}
