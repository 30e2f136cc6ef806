import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { primaryGradient } from '@/constants/theme';

/** Fills its parent with a left-to-right gradient. The parent clips it with `overflow-hidden`. */
export function Gradient({
  colors = primaryGradient,
}: Partial<Pick<LinearGradientProps, 'colors'>>): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
