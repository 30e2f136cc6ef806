import { createContext, useContext } from 'react';

import { palettes, type ColorScheme, type ThemeColors } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns the current token values, for SVG and other props that take no class name. */
export function useThemeColors(): ThemeColors {
  return palettes[useThemeScheme()];
}
