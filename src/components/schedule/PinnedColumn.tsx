import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

type Props = { scrollOffset: SharedValue<number>; width: number; children?: ReactNode };

/** Stays at the left edge, above its row's cells, by undoing the horizontal scroll offset. */
export function PinnedColumn({ scrollOffset, width, children }: Props): ReactElement {
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));
  return (
    <Animated.View style={[{ width, zIndex: 1 }, pinnedStyle]}>
      <View className="grow bg-page">{children}</View>
    </Animated.View>
  );
}
