import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text, type TextColor, type TextVariant } from './Text';
import type { IconSource } from './types';

export type RowContentProps = {
  title: string;
  titleColor?: TextColor;
  titleVariant?: TextVariant;
  subtitle?: string;
  /** Shown in an `IconTile` of `tone`. Use `left` for anything else, such as an `Avatar`. */
  icon?: IconSource;
  tone?: Tone;
  left?: ReactNode;
};

type ListRowProps = RowContentProps & {
  value?: string;
  right?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export const rowClassName = 'min-h-[54px] flex-row items-center gap-3 py-2';

export function RowContent({
  title,
  titleColor,
  subtitle,
  titleVariant = 'cardTitle',
  icon,
  tone,
  left,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : left}
      <View className="flex-1">
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
    </>
  );
}

export function ListRow({
  value,
  right,
  onPress,
  hasChevron = Boolean(onPress),
  disabled,
  accessibilityLabel,
  ...contentProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      <RowContent {...contentProps} />
      {value ? (
        <Text variant="secondary" className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      {right}
      {hasChevron && <Icon icon={ArrowRight01Icon} size={18} color="secondary" />}
    </>
  );
  if (!onPress) return <View className={rowClassName}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={`${rowClassName} active:opacity-60 ${disabled ? 'opacity-50' : ''}`}
    >
      {content}
    </Pressable>
  );
}
