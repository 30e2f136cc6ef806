import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text, type TextColor } from './Text';
import type { IconSource } from './types';

type PropertyRowProps = {
  label: string;
  value?: string;
  valueColor?: TextColor;
  icon?: IconSource;
  onPress?: () => void;
  /** Shown in place of `value`. */ children?: ReactNode;
};

const containerClassName = 'min-h-12 flex-row items-center gap-2.5 py-2';

export function PropertyRow({
  label,
  value,
  valueColor,
  icon,
  onPress,
  children,
}: PropertyRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} color="muted" />}
      <Text color="secondary" className="max-w-[45%]">
        {label}
      </Text>
      <View className="flex-1 items-end">
        {children ?? (
          <Text variant="label" color={valueColor} className="max-w-full text-right">
            {value || '–'}
          </Text>
        )}
      </View>
      {onPress && <Icon icon={ArrowRight01Icon} size={18} color="secondary" />}
    </>
  );
  if (!onPress) return <View className={containerClassName}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${containerClassName} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
