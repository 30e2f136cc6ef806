import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import type { Action } from './types';

type IconButtonProps = Required<Action> & {
  color?: ColorToken;
  size?: number;
  /** Draws a 52-point tile that lines up with a field. */
  filled?: boolean;
  count?: number;
  disabled?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  filled = false,
  count = 0,
  disabled = false,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`items-center justify-center active:opacity-50 ${filled ? 'h-[52px] w-[52px] rounded-2xl bg-card' : 'h-11 w-11'} ${disabled ? 'opacity-30' : ''} ${className}`}
    >
      <Icon icon={icon} size={size} color={color} />
      {count > 0 && <CountBadge count={count} className="right-0 top-0.5" />}
    </Pressable>
  );
}
