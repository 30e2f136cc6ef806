import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useWeekTitle } from '@/hooks/timesheet/useWeekTitle';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTab } from '@/navigation/hooks';
import type { WeekSummary } from '@/utils/timesheet/weeks';

import { ReportStatusBadge } from './ReportStatusBadge';

export function WeekRow({ week }: { week: WeekSummary }): ReactElement {
  const { formatHours } = useFormat();
  const title = useWeekTitle(week.weekStart);
  const openTab = useOpenTab();
  return (
    <ListRow
      title={title}
      subtitle={formatHours(week.totalHours)}
      right={<ReportStatusBadge status={week.status} />}
      onPress={() => openTab('Time', { tab: 'week', date: week.weekStart })}
    />
  );
}
