import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { showToast, useConfirm } from '@/components/ui';
import { useServices } from '@/context/services';
import { useShifts } from '@/hooks/clock/useShifts';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMe } from '@/hooks/useMe';
import { api } from '@/lib/api';
import { invalidateResources } from '@/lib/query/queryClient';
import { uploadWeek } from '@/lib/sync/upload';
import { useAppNavigation } from '@/navigation/hooks';
import { getWeekEnd, getWeekStart, listWeekDates } from '@/utils/calendarDate';
import { hasDeviation } from '@/utils/timesheet/deviation';
import { isLocked, type TimesheetWeek } from '@/utils/timesheet/entryRules';
import { sumHours } from '@/utils/timesheet/hours';
import { listUpcomingShiftDates } from '@/utils/timesheet/weeks';

import { useEntryDrafts } from './useEntryDrafts';
import { fetchWeekReport } from './useReports';

type Outcome = 'submitted' | 'refused' | 'pending' | 'empty';

/** Asks for confirmation, uploads the week's pending items, and submits unless one is refused. */
export function useSubmitWeek({ weekStart, schedule, entries }: TimesheetWeek): {
  submitWeek(): Promise<void>;
  isSubmitting: boolean;
} {
  const { t } = useTranslation(['timesheet', 'common']);
  const { formatDate, formatHours, formatList } = useFormat();
  const { haptics } = useServices();
  const { id: employeeId } = useMe();
  const isOnline = useIsOnline();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { shifts } = useShifts(weekStart, getWeekEnd(weekStart));
  const drafts = useEntryDrafts();

  async function uploadAndSubmit(): Promise<Outcome> {
    const uploadResult = await uploadWeek(employeeId, weekStart);
    if (uploadResult !== 'uploaded') return uploadResult;
    // The upload may have created the report, and a request whose response was lost submitted it.
    const report = await fetchWeekReport(employeeId, weekStart);
    if (!report) return 'empty';
    if (!isLocked(report)) await api.post('/time-reports/{id}/submit', { path: { id: report.id } });
    await invalidateResources('time-reports');
    return 'submitted';
  }

  function showOutcome(outcome: Outcome): void {
    if (outcome === 'submitted') {
      haptics.tick();
      showToast({ message: t('submit.done'), tone: 'success' });
    } else if (outcome === 'refused') {
      const action = { label: t('submit.review'), onPress: () => navigation.navigate('Sync') };
      showToast({ message: t('submit.refused'), tone: 'danger', action });
    } else if (outcome === 'pending') {
      const message = t(isOnline ? 'common:failures.unreachable' : 'common:failures.offline');
      showToast({ message, tone: 'danger' });
    } else {
      showToast({ message: t('errors.report_empty'), tone: 'danger' });
    }
  }

  const mutation = useMutation({
    mutationFn: uploadAndSubmit,
    onSuccess: showOutcome,
    onError: showErrorToast,
  });

  function formatWeekdays(dates: string[]): string {
    return formatList(dates.map((date) => formatDate(date, 'weekday')));
  }

  function listWarnings(): string[] {
    const warnings: string[] = [];
    const deviationDates = listWeekDates(weekStart).filter((date) =>
      hasDeviation(date, entries, shifts),
    );
    if (deviationDates.length > 0) {
      warnings.push(t('submit.deviation', { days: formatWeekdays(deviationDates) }));
    }
    if (shifts.some(({ endedAt }) => endedAt === null)) warnings.push(t('submit.openShift'));
    if (drafts.some(({ values }) => getWeekStart(values.workDate) === weekStart)) {
      warnings.push(t('submit.unfinishedEntry'));
    }
    const upcomingDates = listUpcomingShiftDates(schedule, weekStart, shifts, new Date());
    if (upcomingDates.length > 0) {
      warnings.push(t('submit.upcomingShifts', { days: formatWeekdays(upcomingDates) }));
    }
    return warnings;
  }

  async function submitWeek(): Promise<void> {
    const warnings = listWarnings();
    const isConfirmed = await confirm({
      tone: warnings.length > 0 ? 'warning' : 'brand',
      title: t('submit.title', { hours: formatHours(sumHours(entries)) }),
      message: [...warnings, t('submit.message')].join('\n\n'),
      confirmLabel: t(warnings.length > 0 ? 'submit.confirmAnyway' : 'submit.confirm'),
    });
    if (isConfirmed) mutation.mutate();
  }

  return { submitWeek, isSubmitting: mutation.isPending };
}
