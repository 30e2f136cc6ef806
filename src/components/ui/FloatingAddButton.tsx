import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { GUTTER } from '@/constants/theme';

import { Icon } from './Icon';
import { useBottomInset } from './layout/useBottomInset';
import { useThemeColors } from './theme/ThemeContext';
import type { Action } from './types';

/** Render it after a `List` or `ScreenContent` that has `hasAddButton` set. */
export function FloatingAddButton({ label, onPress, icon = Add01Icon }: Action): ReactElement {
  const colors = useThemeColors();
  const bottomInset = useBottomInset();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute right-5 h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
      style={{ bottom: bottomInset + GUTTER, boxShadow: `0 6px 16px ${colors.primary}66` }}
    >
      <Icon icon={icon} size={26} color="on-primary" />
    </Pressable>
  );
}
