import type { ReactElement } from 'react';

import { QueryError } from '@/components/common';
import { ScreenContent, Skeleton, SkeletonGroup } from '@/components/ui';
import type { QueryState } from '@/hooks/timesheet/queryState';

import { WeekStepper } from './WeekStepper';

type Props = { title: string; query: QueryState<unknown> };

/** Day or Week without data. The stepper stays, so that a cached week can still be reached. */
export function WeekPlaceholder({ title, query }: Props): ReactElement {
  return (
    <ScreenContent>
      <WeekStepper title={title} />
      {query.error && !query.isFetching ? (
        <QueryError error={query.error} onRetry={query.refetch} />
      ) : (
        <SkeletonGroup>
          <Skeleton className="h-[70px] rounded-2xl" />
          <Skeleton className="h-[70px] rounded-2xl" />
          <Skeleton className="h-32 rounded-2xl" />
          <Skeleton className="h-32 rounded-2xl" />
        </SkeletonGroup>
      )}
    </ScreenContent>
  );
}
