import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';

const ROW_COUNT = 7;
const COLUMN_COUNT = 4;

export function BoardSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="gap-1.5">
        {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
          <View key={rowIndex} className="flex-row items-center gap-1">
            <Skeleton className="ml-3 mr-4 h-8 w-8 rounded-[10px]" />
            {Array.from({ length: COLUMN_COUNT }, (_cell, columnIndex) => (
              <Skeleton key={columnIndex} className="h-[54px] flex-1 rounded-xl" />
            ))}
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}
