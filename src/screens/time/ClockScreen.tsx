import type { ReactElement } from 'react';

import { ClockLayout } from '@/components/clock/ClockLayout';
import { ClockPanel } from '@/components/clock/ClockPanel';
import { ClockSkeleton } from '@/components/clock/ClockSkeleton';
import { QueryError } from '@/components/common';
import { UnreadableQueue } from '@/components/sync/UnreadableQueue';
import { useRecentShifts } from '@/hooks/clock/useShifts';
import { useMySchedule } from '@/hooks/schedule/useMySchedule';
import { useQueueStore } from '@/store/queue';

export function ClockScreen(): ReactElement {
  const schedule = useMySchedule();
  const { shifts, query: shiftsQuery } = useRecentShifts();
  const queueStatus = useQueueStore((queue) => queue.status);

  // `isFetched` is also true after a failure: the clock then works from the queue alone.
  if (schedule.data && shiftsQuery.isFetched && queueStatus === 'loaded') {
    return <ClockPanel schedule={schedule.data} shifts={shifts} />;
  }

  function renderPlaceholder(): ReactElement {
    if (queueStatus === 'unreadable') return <UnreadableQueue />;
    if (schedule.data || !schedule.error) return <ClockSkeleton />;
    return <QueryError error={schedule.error} onRetry={() => schedule.refetch()} />;
  }

  return <ClockLayout>{renderPlaceholder()}</ClockLayout>;
}
