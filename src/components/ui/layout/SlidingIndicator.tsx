import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

type SlidingIndicatorProps = {
  /** The flex weight of each column of the parent. */
  weights: number[];
  index: number;
  children: ReactNode;
};

const SPRING = { damping: 24, stiffness: 260, mass: 1 };

export function sumWeights(weights: number[]): number {
  return weights.reduce((sum, weight) => sum + weight, 0);
}

/** Covers the column at `index` of its parent, and springs to another when `index` changes. */
export function SlidingIndicator({
  weights,
  index,
  children,
}: SlidingIndicatorProps): ReactElement {
  const percentPerWeight = 100 / sumWeights(weights);
  const leftPercent = sumWeights(weights.slice(0, index)) * percentPerWeight;
  const widthPercent = (weights[index] ?? 0) * percentPerWeight;
  const left = useSharedValue(leftPercent);
  const width = useSharedValue(widthPercent);
  const slideStyle = useAnimatedStyle(() => ({ left: `${left.get()}%`, width: `${width.get()}%` }));

  useEffect(() => {
    left.set(withSpring(leftPercent, SPRING));
    width.set(withSpring(widthPercent, SPRING));
  }, [left, leftPercent, width, widthPercent]);

  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <Animated.View style={[{ position: 'absolute', height: '100%' }, slideStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}
