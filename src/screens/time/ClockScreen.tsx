import type { ReactElement } from 'react';

import { ClockPanel } from '@/components/clock/ClockPanel';
import { ClockSkeleton } from '@/components/clock/ClockSkeleton';
import { QueryError } from '@/components/common';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { UnreadableQueue } from '@/components/sync/UnreadableQueue';
import { WeekCallout } from '@/components/timesheet/WeekCallout';
import { ScreenContent } from '@/components/ui';
import { useRecentShifts } from '@/hooks/clock/useShifts';
import { useMySchedule } from '@/hooks/schedule/useMySchedule';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { useQueueStore } from '@/store/queue';

export function ClockScreen(): ReactElement {
  const schedule = useMySchedule();
  const { shifts, query: shiftsQuery } = useRecentShifts();
  const queueStatus = useQueueStore((queue) => queue.status);
  const { syncNow } = useSyncActions();

  function renderBody(): ReactElement {
    if (queueStatus === 'unreadable') return <UnreadableQueue />;
    if (!schedule.data && schedule.error) {
      return <QueryError error={schedule.error} onRetry={() => schedule.refetch()} />;
    }
    // Once the request for shifts has failed, the clock works from the queue alone.
    if (!schedule.data || !shiftsQuery.isFetched || queueStatus === 'loading')
      return <ClockSkeleton />;
    return <ClockPanel schedule={schedule.data} shifts={shifts} />;
  }

  return (
    <ScreenContent
      onRefresh={() => Promise.all([syncNow(), schedule.refetch(), shiftsQuery.refetch()])}
    >
      <SyncBanner />
      <WeekCallout />
      {renderBody()}
    </ScreenContent>
  );
}
