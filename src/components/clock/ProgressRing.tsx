import { memo, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { useThemeColors } from '@/components/ui';

const RING_SIZE = 216;
const STROKE_WIDTH = 14;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Fills clockwise from the top. `fraction` is 0 to 1. */
export const ProgressRing = memo(function ProgressRing({
  fraction,
}: {
  fraction: number;
}): ReactElement {
  const colors = useThemeColors();
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <Svg width={RING_SIZE} height={RING_SIZE} aria-hidden>
      <Defs>
        <LinearGradient id="clockRing" x1="1" y1="0" x2="0" y2="0">
          <Stop offset="0" stopColor={colors.primary} />
          <Stop offset="1" stopColor={colors['primary-light']} />
        </LinearGradient>
      </Defs>
      <Circle {...circle} stroke={colors.card} />
      {fraction > 0 && (
        <Circle
          {...circle}
          stroke="url(#clockRing)"
          strokeLinecap="round"
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      )}
    </Svg>
  );
});
