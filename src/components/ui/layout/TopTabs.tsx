import type { ReactElement } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/theme';

import { Text } from '../Text';
import type { Option } from '../types';
import { SlidingIndicator } from './SlidingIndicator';

type TopTabsProps<Value extends string> = {
  tabs: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Approximate width of one character of each label variant, in points. */
const characterWidths = { label: 8.6, smallLabel: 7.6 };

/** Equal-width tabs. Labels that do not fit use a smaller variant, and then the row scrolls. */
export function TopTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TopTabsProps<Value>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const rowCharacterCount =
    Math.max(...tabs.map((tab) => tab.label.length)) *
    tabs.length *
    Math.min(fontScale, COMPACT_FONT_SCALE);
  const variant = rowCharacterCount * characterWidths.label > width ? 'smallLabel' : 'label';
  const rowWidth = Math.max(width, rowCharacterCount * characterWidths[variant]);
  const selectedIndex = Math.max(
    tabs.findIndex((tab) => tab.value === value),
    0,
  );

  return (
    <View>
      <View className="absolute inset-x-0 bottom-0 h-px bg-border" />
      <ScrollView horizontal bounces={false} showsHorizontalScrollIndicator={false}>
        <View role="tablist" className="flex-row" style={{ width: rowWidth }}>
          <SlidingIndicator index={selectedIndex} count={tabs.length}>
            <View className="absolute inset-x-0 bottom-0 h-0.5 bg-brand" />
          </SlidingIndicator>
          {tabs.map((tab, index) => (
            <Pressable
              key={tab.value}
              role="tab"
              aria-selected={index === selectedIndex}
              onPress={() => onChange(tab.value)}
              className="min-h-11 flex-1 items-center justify-center active:opacity-60"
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
