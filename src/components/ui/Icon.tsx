import { HugeiconsIcon } from '@hugeicons/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { useThemeColors } from './theme/ThemeContext';
import type { IconSource } from './types';

type IconProps = {
  icon: IconSource;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
  /** Accessible name. Without it the icon is decorative and hidden from screen readers. */
  label?: string;
};

export function Icon({
  icon,
  size = 20,
  color = 'foreground',
  strokeWidth = 1.6,
  label,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    >
      <HugeiconsIcon icon={icon} size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
