import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';

const ROW_COUNT = 6;

export function TaskListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row gap-3 py-2">
          <Skeleton className="h-5 w-5 rounded-full" />
          <View className="flex-1 gap-3">
            <Skeleton className="h-4 w-3/5 rounded-full" />
            <View className="flex-row items-center justify-between">
              <Skeleton className="h-3 w-1/4 rounded-full" />
              <Skeleton className="h-1.5 w-2/5 rounded-full" />
            </View>
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
