import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';
import type { Option } from './types';

type ChipsProps<Value extends string> = {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
  label?: string;
};

/** A single-choice filter row. It scrolls edge to edge, so its parent must have the page gutter. */
export function Chips<Value extends string>({
  options,
  value,
  onChange,
  label,
}: ChipsProps<Value>): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <View className="-mx-4 -my-[3px]">
      <ScrollView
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
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
