import { Fragment, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text, useThemeColors } from '@/components/ui';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { listAxisTicks, type WeekHours } from '@/utils/projectPerformance';

type Props = {
  weeks: WeekHours[];
  selectedWeekStart: string;
  getLabel(week: WeekHours): string;
  onSelect(weekStart: string): void;
};

export const PENDING_OPACITY = 0.35;

const PLOT_HEIGHT = 132;
/** Half of an axis label, which is centred on its grid line. */
const PLOT_MARGIN = 9;
const CHART_HEIGHT = PLOT_HEIGHT + 2 * PLOT_MARGIN;
const MAX_BAR_WIDTH = 26;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 6;
const DATE_LABEL_WIDTH = 76;

/** Approved hours in front of approved plus pending hours, one tappable column a week. */
export function WeeklyBars({ weeks, selectedWeekStart, getLabel, onSelect }: Props): ReactElement {
  const colors = useThemeColors();
  const { formatDate, formatNumber } = useFormat();
  const [width, setWidth] = useState(0);

  const ticks = listAxisTicks(Math.max(...weeks.map((week) => week.usedHours + week.pendingHours)));
  const axisMaximum = Math.max(...ticks);
  const columnWidth = width / weeks.length;
  const barWidth = Math.min(columnWidth * 0.6, MAX_BAR_WIDTH);
  const getHeight = (hours: number): number => (hours / axisMaximum) * PLOT_HEIGHT;
  const getY = (height: number): number => PLOT_MARGIN + PLOT_HEIGHT - height;

  function renderBar(index: number, hours: number, opacity: number): ReactElement {
    const height = Math.max(getHeight(hours), MIN_BAR_HEIGHT);
    return (
      <Rect
        x={(index + 0.5) * columnWidth - barWidth / 2}
        y={getY(height)}
        width={barWidth}
        height={height}
        rx={Math.min(BAR_RADIUS, height / 2)}
        fill={colors['brand-bar']}
        opacity={opacity}
      />
    );
  }

  return (
    <View className="flex-row gap-1.5">
      <View
        aria-hidden
        className="flex-col-reverse items-end justify-between"
        style={{ height: CHART_HEIGHT }}
      >
        {ticks.map((tick) => (
          <Text key={tick} variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatNumber(tick)}
          </Text>
        ))}
      </View>
      <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View className="flex-row">
          {weeks.map((week, index) => (
            <Pressable
              key={week.weekStart}
              role="button"
              aria-label={getLabel(week)}
              onPress={() => onSelect(week.weekStart)}
              className="flex-1 items-center active:opacity-70"
            >
              <View
                className={`w-full rounded-lg ${week.weekStart === selectedWeekStart ? 'bg-neutral-fill' : ''}`}
                style={{ height: CHART_HEIGHT }}
              />
              {(weeks.length - 1 - index) % 2 === 0 && (
                <Text
                  variant="caption"
                  numberOfLines={1}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  className="mt-1 text-center"
                  style={{ width: DATE_LABEL_WIDTH, maxWidth: DATE_LABEL_WIDTH }}
                >
                  {formatDate(week.weekStart, 'short')}
                </Text>
              )}
            </Pressable>
          ))}
        </View>
        <View aria-hidden className="absolute left-0 top-0" style={{ pointerEvents: 'none' }}>
          <Svg width={width} height={CHART_HEIGHT}>
            {ticks.map((tick) => (
              <Line
                key={tick}
                x2={width}
                y1={getY(getHeight(tick))}
                y2={getY(getHeight(tick))}
                stroke={colors.muted}
                strokeOpacity={0.3}
                strokeDasharray="4 4"
              />
            ))}
            {weeks.map(({ weekStart, usedHours, pendingHours }, index) => (
              <Fragment key={weekStart}>
                {pendingHours > 0 && renderBar(index, usedHours + pendingHours, PENDING_OPACITY)}
                {usedHours > 0 && renderBar(index, usedHours, 1)}
              </Fragment>
            ))}
          </Svg>
        </View>
      </View>
    </View>
  );
}
