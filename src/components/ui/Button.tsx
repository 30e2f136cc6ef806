import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text, type TextColor } from './Text';
import type { Action } from './types';

const variantStyles = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  outline: { className: 'border border-muted', color: 'foreground' },
  tinted: { className: 'bg-brand-fill', color: 'brand' },
  danger: { className: 'bg-danger-solid', color: 'on-primary' },
  dangerOutline: { className: 'border border-danger', color: 'danger' },
} satisfies Record<string, { className: string; color: TextColor }>;

const disabledStyle = { className: 'bg-neutral-fill', color: 'muted' } as const;

export type ButtonProps = Action & {
  variant?: keyof typeof variantStyles;
  /** 52 or 44 points high. Tinted buttons are small by default. */
  size?: 'regular' | 'small';
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = variant === 'tinted' ? 'small' : 'regular',
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  className = '',
  testID,
}: ButtonProps): ReactElement {
  const { className: variantClassName, color } = disabled ? disabledStyle : variantStyles[variant];
  const isSmall = size === 'small';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      testID={testID}
      className={`flex-row items-center justify-center gap-2 overflow-hidden px-3 py-1 active:opacity-70 ${isSmall ? 'min-h-11 rounded-[14px]' : 'min-h-[52px] rounded-2xl'} ${variantClassName} ${className}`}
    >
      {variant === 'primary' && !disabled && <Gradient />}
      {loading && <Spinner color={color} />}
      {!loading && icon && <Icon icon={icon} color={color} />}
      <Text
        variant={isSmall ? 'label' : 'button'}
        color={color}
        maxFontSizeMultiplier={1.5}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
