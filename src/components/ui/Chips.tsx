import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { Chip } from './Chip';
import type { Option } from './types';

type ChipsProps<Value extends string> = {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
  label?: string;
};

/**
 * A single-choice filter row that keeps its choice in view. It scrolls edge to edge, so its parent
 * must have the page gutter.
 */
export function Chips<Value extends string>({
  options,
  value,
  onChange,
  label,
}: ChipsProps<Value>): ReactElement {
  const { t } = useTranslation('ui');
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = chipCenters[value];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(selectedCenter - width / 2, 0), animated: false });
  }, [selectedCenter, width]);

  function recordCenter(chipValue: Value, layout: LayoutRectangle): void {
    setChipCenters((centers) => ({ ...centers, [chipValue]: layout.x + layout.width / 2 }));
  }

  return (
    <View className="-mx-4 -my-[3px]">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="radiogroup" aria-label={label ?? t('filter')} className="flex-row gap-2 px-4">
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={
                option.count === undefined ? option.label : `${option.label} · ${option.count}`
              }
              selected={option.value === value}
              onPress={() => onChange(option.value)}
              onLayout={(event) => recordCenter(option.value, event.nativeEvent.layout)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
