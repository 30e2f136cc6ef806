import type { ReactElement, ReactNode } from 'react';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { WeekCallout } from '@/components/timesheet/WeekCallout';
import { ScreenContent } from '@/components/ui';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { invalidateResources } from '@/lib/query/queryClient';

/** The scrolling body of the Clock screen in each of its states, below its banners. */
export function ClockLayout({ children }: { children: ReactNode }): ReactElement {
  const { syncNow } = useSyncActions();
  const refreshClock = (): Promise<unknown> =>
    Promise.all([syncNow(), invalidateResources('schedule', 'shifts', 'time-reports')]);

  return (
    <ScreenContent onRefresh={refreshClock}>
      <SyncBanner />
      <WeekCallout />
      {children}
    </ScreenContent>
  );
}
