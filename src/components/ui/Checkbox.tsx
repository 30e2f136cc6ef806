import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { RowContent, rowClassName } from './RowContent';
import { SelectionMark } from './SelectionMark';
import type { SwitchProps } from './Switch';

type CheckboxProps = SwitchProps & {
  /** Shows the box alone; `label` stays its accessible name. */ hideLabel?: boolean;
};

export function Checkbox({
  label,
  description,
  value,
  onValueChange,
  disabled,
  icon,
  tone,
  hideLabel = false,
}: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className={`active:opacity-60 ${hideLabel ? 'h-11 w-11 items-center justify-center' : rowClassName} ${disabled ? 'opacity-50' : ''}`}
    >
      {!hideLabel && (
        <RowContent
          title={label}
          titleVariant="label"
          subtitle={description}
          icon={icon}
          tone={tone}
        />
      )}
      <SelectionMark kind="checkbox" selected={value} />
    </Pressable>
  );
}
