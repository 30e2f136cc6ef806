import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RowContent, rowClassName, type RowContentProps } from './RowContent';

export type SwitchProps = Pick<RowContentProps, 'icon' | 'tone'> & {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

const THUMB_TRAVEL = 20;

/** A labelled row that toggles as a whole. */
export function Switch({
  label,
  description,
  value,
  onValueChange,
  disabled,
  icon,
  tone,
}: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className={`${rowClassName} active:opacity-70 ${disabled ? 'opacity-50' : ''}`}
    >
      <RowContent
        title={label}
        titleVariant="label"
        subtitle={description}
        icon={icon}
        tone={tone}
      />
      <View
        className={`w-12 flex-row rounded-full p-[3px] ${value ? 'bg-success-bar' : 'bg-neutral-bar'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[22px] w-[22px] rounded-full bg-on-primary" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
