import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

type SlidingIndicatorProps = { index: number; count: number; children: ReactNode };

const SPRING = { damping: 24, stiffness: 260, mass: 1 };

/** Covers one of `count` equal columns of its parent, and springs to the column at `index`. */
export function SlidingIndicator({ index, count, children }: SlidingIndicatorProps): ReactElement {
  const [rowWidth, setRowWidth] = useState(0);
  const columnWidth = rowWidth / count;
  const position = useSharedValue(index);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * columnWidth }],
  }));

  useEffect(() => {
    position.set(withSpring(index, SPRING));
  }, [index, position]);

  return (
    <View
      aria-hidden
      className="absolute inset-0 overflow-hidden"
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
    >
      {rowWidth > 0 && (
        <Animated.View style={[{ width: columnWidth, height: '100%' }, slideStyle]}>
          {children}
        </Animated.View>
      )}
    </View>
  );
}
