import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayShifts } from '@/components/clock/DayShifts';
import { CopyDayButton } from '@/components/timesheet/CopyDayButton';
import { DayEntries, type DayState } from '@/components/timesheet/DayEntries';
import { DayOffNotice, DraftNotices, ProposalNotice } from '@/components/timesheet/DayNotices';
import { DayStats } from '@/components/timesheet/DayStats';
import { DayStrip } from '@/components/timesheet/DayStrip';
import { EntrySheet } from '@/components/timesheet/EntrySheet';
import { ReportNotice } from '@/components/timesheet/ReportNotice';
import { WeekPlaceholder } from '@/components/timesheet/WeekPlaceholder';
import { WeekStepper } from '@/components/timesheet/WeekStepper';
import { WeekSyncNotice } from '@/components/timesheet/WeekSyncNotice';
import { FloatingAddButton, ScreenContent, TextLink } from '@/components/ui';
import { useShifts } from '@/hooks/clock/useShifts';
import { useRecentEntries } from '@/hooks/timesheet/useEntries';
import { useEntryEditor } from '@/hooks/timesheet/useEntryEditor';
import { useTimesheetWeek } from '@/hooks/timesheet/useTimesheetWeek';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useSelectedDate } from '@/navigation/hooks';
import { getWeekEnd, getWeekStart } from '@/utils/calendarDate';
import { listEligibleProjects } from '@/utils/eligibleProjects';
import {
  getLatestEntryDate,
  isLocked,
  selectByDate,
  type TimesheetWeek,
} from '@/utils/timesheet/entryRules';
import {
  getDefaultBillable,
  getDefaultProjectId,
  listProposals,
} from '@/utils/timesheet/suggestions';
import { getWorkDay } from '@/utils/workCalendar';

function getDayState({ report, schedule }: TimesheetWeek, date: string): DayState {
  if (isLocked(report)) return 'locked';
  if (date > getLatestEntryDate(schedule)) return 'future';
  return listEligibleProjects(schedule, date).length > 0 ? 'open' : 'unassigned';
}

export function DayScreen(): ReactElement {
  const { t } = useTranslation('timesheet');
  const { formatDate } = useFormat();
  const [date, setDate] = useSelectedDate();
  const today = useToday();
  const weekStart = getWeekStart(date);
  const query = useTimesheetWeek(weekStart);
  const { shifts: weekShifts, query: shiftsQuery } = useShifts(weekStart, getWeekEnd(date));
  const recentEntries = useRecentEntries();
  const editor = useEntryEditor();

  const title = formatDate(date, 'monthYear');
  const week = query.data;
  if (!week) return <WeekPlaceholder title={title} query={query} />;

  const { schedule } = week;
  const state = getDayState(week, date);
  const workDay = getWorkDay(schedule, date);
  const entries = selectByDate(week.entries, date);
  const shifts = selectByDate(weekShifts, date);
  const proposals = state === 'open' ? listProposals(shifts, entries) : [];
  const todayLink = weekStart !== getWeekStart(today) && (
    <TextLink label={t('day.today')} variant="smallLabel" onPress={() => setDate(today)} />
  );

  function addEntry(
    projectId = getDefaultProjectId(recentEntries, listEligibleProjects(schedule, date)),
    hours?: number,
  ): void {
    const billable = getDefaultBillable(recentEntries, projectId);
    editor.openNew({ workDate: date, projectId, hours, billable });
  }

  return (
    <>
      <ScreenContent
        hasAddButton={state === 'open'}
        onRefresh={() => Promise.all([query.refetch(), shiftsQuery.refetch()])}
      >
        <WeekSyncNotice query={query} />
        <WeekStepper title={title} badge={todayLink} />
        <DayStrip week={week} selectedDate={date} onSelect={setDate} />
        <DayStats
          day={workDay}
          entries={entries}
          shifts={shifts}
          areShiftsLoaded={shiftsQuery.data !== undefined}
          isLocked={state === 'locked'}
        />
        <ReportNotice report={week.report} />
        <DayOffNotice day={workDay} />
        <DraftNotices editor={editor} />
        {proposals.map((proposal) => (
          <ProposalNotice
            key={proposal.projectId}
            proposal={proposal}
            onAdd={() => addEntry(proposal.projectId, proposal.hours)}
          />
        ))}
        <DayEntries entries={entries} schedule={schedule} state={state} onEdit={editor.openEdit} />
        {state === 'open' && <CopyDayButton week={week} date={date} />}
        <DayShifts date={date} isLocked={state === 'locked'} />
      </ScreenContent>
      {state === 'open' && <FloatingAddButton label={t('day.add')} onPress={addEntry} />}
      <EntrySheet editor={editor} />
    </>
  );
}
