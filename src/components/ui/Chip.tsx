import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { Text } from './Text';

type ChipProps = Pick<ViewProps, 'onLayout'> & {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
};

export function Chip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  accessibilityLabel = label,
  onLayout,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      onLayout={onLayout}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View
        className={`min-h-[38px] min-w-11 items-center justify-center rounded-full border px-4 ${selected ? 'border-brand bg-brand-fill' : 'border-border'}`}
      >
        <Text variant="smallLabel" color={selected ? 'brand' : 'secondary'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
