import type { ReactElement } from 'react';

import { StaleDataBanner } from '@/components/common';
import { SyncBanner } from '@/components/sync/SyncBanner';
import type { QueryState } from '@/hooks/timesheet/queryState';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Says that the phone is offline, that changes were refused, or that the cached week is stale. */
export function WeekSyncNotice({ query }: { query: QueryState<unknown> }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <SyncBanner />
      {isOnline && !query.isFetching && (
        <StaleDataBanner error={query.error} onRetry={query.refetch} />
      )}
    </>
  );
}
