import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/theme';

import { Text, type TextColor } from './Text';

export type Stat = { label: string; value: string; color?: TextColor; onPress?: () => void };

/** Approximate width of one character of the `figure` variant, in points. */
const FIGURE_CHARACTER_WIDTH = 12.5;
const HORIZONTAL_PADDING = 64;

export function StatStrip({ stats }: { stats: Stat[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const characterWidth = FIGURE_CHARACTER_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE);
  const columnWidth = (width - HORIZONTAL_PADDING) / stats.length;
  const hasLongValue = stats.some(({ value }) => value.length * characterWidth > columnWidth);
  return (
    <View className="flex-row rounded-2xl bg-card px-1 py-3.5">
      {stats.map(({ label, value, color, onPress }, index) => {
        const Cell = onPress ? Pressable : View;
        return (
          <Cell
            key={label}
            accessible
            role={onPress ? 'button' : 'group'}
            {...(onPress && { onPress })}
            aria-label={`${label}: ${value}`}
            className={`flex-1 items-center justify-between border-border px-1 ${index > 0 ? 'border-l' : ''} ${onPress ? 'min-h-11 active:opacity-60' : ''}`}
          >
            <Text
              variant="caption"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="text-center"
            >
              {label}
            </Text>
            <Text
              variant={hasLongValue ? 'cardTitle' : 'figure'}
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="text-center"
            >
              {value}
            </Text>
          </Cell>
        );
      })}
    </View>
  );
}
