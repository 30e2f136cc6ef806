import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { Tone } from '@/constants/theme';

import { Gradient } from './Gradient';
import { useThemeColors } from './theme/ThemeContext';

type ProgressBarProps = {
  label: string;
  /** 0 to 100. Values outside the range are clamped. */
  percent: number;
  /** Drawn hatched, after `percent`. */
  pendingPercent?: number;
  tone?: Tone;
  size?: 'regular' | 'thin';
  className?: string;
};

function clampPercent(percent: number, maximum: number): number {
  return Math.min(Math.max(percent || 0, 0), maximum);
}

function HatchPattern({ color }: { color: string }): ReactElement {
  const patternId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern id={patternId} width={6} height={10} patternUnits="userSpaceOnUse">
          <Path d="M-6 10L0 0M0 10L6 0M6 10L12 0" stroke={color} strokeWidth={2} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

export function ProgressBar({
  label,
  percent,
  pendingPercent = 0,
  tone = 'brand',
  size = 'regular',
  className = '',
}: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  const barColor = colors[`${tone}-bar`];
  const filledPercent = clampPercent(percent, 100);
  const hatchedPercent = clampPercent(pendingPercent, 100 - filledPercent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filledPercent)}
      className={`flex-row overflow-hidden rounded-full bg-neutral-fill ${size === 'thin' ? 'h-1.5' : 'h-2.5'} ${className}`}
    >
      <View style={{ width: `${filledPercent}%`, backgroundColor: barColor }}>
        {tone === 'brand' && <Gradient colors={[colors['primary-light'], colors.primary]} />}
      </View>
      {hatchedPercent > 0 && (
        <View style={{ width: `${hatchedPercent}%` }}>
          <HatchPattern color={barColor} />
        </View>
      )}
    </View>
  );
}
