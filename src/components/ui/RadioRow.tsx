import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { RowContent, rowClassName, type RowContentProps } from './RowContent';
import { SelectionMark } from './SelectionMark';

type RadioRowProps = Pick<RowContentProps, 'icon' | 'tone' | 'left'> & {
  label: string;
  description?: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
};

export function RadioRow({
  label,
  description,
  selected,
  onPress,
  disabled,
  ...contentProps
}: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`${rowClassName} active:opacity-60 ${disabled ? 'opacity-50' : ''}`}
    >
      <RowContent title={label} titleVariant="label" subtitle={description} {...contentProps} />
      <SelectionMark kind="radio" selected={selected} />
    </Pressable>
  );
}
