import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { GAP } from '@/constants/theme';

import { Card } from './Card';

/** One placeholder block. `className` sets its size and radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`bg-neutral-fill ${className}`} />;
}

/** Pulses its `Skeleton` blocks together and announces them once, as "Loading". */
export function SkeletonGroup({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('ui');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Animated.View style={[{ gap: GAP }, pulseStyle]}>{children}</Animated.View>
    </View>
  );
}

type SkeletonShape = 'row' | 'card';

function ItemSkeleton({ shape }: { shape: SkeletonShape }): ReactElement {
  return (
    <Card className="flex-row items-center gap-3">
      {shape === 'row' && <Skeleton className="h-11 w-11 rounded-xl" />}
      <View className="flex-1 gap-2.5">
        {shape === 'card' && <Skeleton className="h-5 w-20 rounded-full" />}
        <Skeleton className="h-3.5 w-3/5 rounded-full" />
        <Skeleton className="h-3 w-2/5 rounded-full" />
        {shape === 'card' && <Skeleton className="mt-1 h-2.5 rounded-full" />}
      </View>
    </Card>
  );
}

export function ListSkeleton({
  count = 5,
  shape = 'row',
}: {
  count?: number;
  shape?: SkeletonShape;
}): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <ItemSkeleton key={index} shape={shape} />
      ))}
    </SkeletonGroup>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <ItemSkeleton shape="row" />
      <Card className="flex-row gap-6">
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} className="h-11 flex-1 rounded-xl" />
        ))}
      </Card>
      <ItemSkeleton shape="card" />
      <ItemSkeleton shape="card" />
    </SkeletonGroup>
  );
}

export function FormSkeleton({ count = 5 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="gap-2.5 pt-2">
          <Skeleton className="h-3.5 w-24 rounded-full" />
          <Skeleton className="h-[52px] rounded-2xl" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
