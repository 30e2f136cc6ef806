import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text, type TextColor, type TextVariant } from './Text';
import type { Action } from './types';

type TextLinkProps = Action & {
  color?: TextColor;
  variant?: TextVariant;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function TextLink({
  label,
  onPress,
  icon,
  color = 'brand',
  variant = 'body',
  disabled = false,
  accessibilityLabel = label,
  className = '',
}: TextLinkProps): ReactElement {
  const contentColor = disabled ? 'muted' : color;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-50 ${className}`}
    >
      {icon && <Icon icon={icon} size={18} color={contentColor} />}
      <Text variant={variant} color={contentColor} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
