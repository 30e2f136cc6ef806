import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useThemeColors, useThemeScheme } from './ThemeContext';

export function useNavigationTheme(): Theme {
  const scheme = useThemeScheme();
  const colors = useThemeColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.brand,
        background: colors.page,
        card: colors.page,
        text: colors.foreground,
        border: colors.border,
        notification: colors['danger-solid'],
      },
    }),
    [scheme, colors],
  );
}
