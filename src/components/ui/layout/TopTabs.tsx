import type { ReactElement } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/theme';

import { Text } from '../Text';
import type { Option } from '../types';
import { SlidingIndicator, sumWeights } from './SlidingIndicator';

type TopTabsProps<Value extends string> = {
  tabs: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Approximate width of one character of each label variant, in points. */
const characterWidths = { label: 8.2, smallLabel: 7.4 };
const TAB_PADDING = 16;

/** Tabs of equal width. If a label does not fit, widths follow the labels, and then the row scrolls. */
export function TopTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TopTabsProps<Value>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, COMPACT_FONT_SCALE);

  function estimateTabWidths(characterWidth: number): number[] {
    return tabs.map((tab) => tab.label.length * characterWidth * scale + TAB_PADDING);
  }

  const variant =
    sumWeights(estimateTabWidths(characterWidths.label)) > width ? 'smallLabel' : 'label';
  const tabWidths = estimateTabWidths(characterWidths[variant]);
  const fitsEqualWidths = Math.max(...tabWidths) * tabs.length <= width;
  const weights = fitsEqualWidths ? tabs.map(() => 1) : tabWidths;
  const selectedIndex = Math.max(
    tabs.findIndex((tab) => tab.value === value),
    0,
  );

  return (
    <View>
      <View className="absolute inset-x-0 bottom-0 h-px bg-border" />
      <ScrollView
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View
          role="tablist"
          className="flex-row"
          style={{ width: Math.max(width, sumWeights(tabWidths)) }}
        >
          <SlidingIndicator weights={weights} index={selectedIndex}>
            <View className="absolute inset-x-0 bottom-0 h-0.5 bg-brand" />
          </SlidingIndicator>
          {tabs.map((tab, index) => (
            <Pressable
              key={tab.value}
              role="tab"
              aria-selected={index === selectedIndex}
              onPress={() => onChange(tab.value)}
              className="min-h-11 items-center justify-center active:opacity-60"
              style={{ flex: weights[index] }}
            >
              <Text
                variant={variant}
                color={index === selectedIndex ? 'brand' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {tab.label}
              </Text>
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
