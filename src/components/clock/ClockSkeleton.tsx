import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/ui';

export function ClockSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-6 w-48 rounded-lg" />
      <Skeleton className="h-[216px] w-[216px] self-center rounded-full" />
      <Skeleton className="h-[62px] rounded-2xl" />
      <Skeleton className="h-[52px] rounded-2xl" />
    </SkeletonGroup>
  );
}
