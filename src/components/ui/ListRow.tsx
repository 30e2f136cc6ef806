import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { RowContent, rowClassName, type RowContentProps } from './RowContent';
import { Text } from './Text';

type ListRowProps = RowContentProps & {
  value?: string;
  right?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
};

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
