import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useMySchedule } from '@/hooks/schedule/useMySchedule';
import { useWeekSummaries } from '@/hooks/timesheet/useReports';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useOpenTab } from '@/navigation/hooks';
import { selectWeeksToSubmit } from '@/utils/timesheet/weeks';

/** Points to a week that was rejected or is still not submitted. */
export function WeekCallout(): ReactElement | null {
  const { t } = useTranslation('timesheet');
  const { formatWeek } = useFormat();
  const openTab = useOpenTab();
  const today = useToday();
  const schedule = useMySchedule().data;
  const weeks = useWeekSummaries().items;
  const [week, ...otherWeeks] =
    schedule && weeks ? selectWeeksToSubmit(weeks, schedule, today) : [];
  if (!week) return null;

  const isRejected = week.status === 'rejected';
  const sentences = [
    t(isRejected ? 'callout.rejected' : 'callout.unsubmitted', {
      week: formatWeek(week.weekStart, 'short'),
    }),
    ...(otherWeeks.length > 0 ? [t('callout.others', { count: otherWeeks.length })] : []),
  ];
  return (
    <Banner
      tone={isRejected ? 'danger' : 'warning'}
      icon={Calendar03Icon}
      message={sentences.join(' ')}
      action={{
        label: t('callout.open'),
        onPress: () => openTab('Time', { tab: 'week', date: week.weekStart }),
      }}
    />
  );
}
