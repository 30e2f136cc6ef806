import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useThemeColors, useThemeScheme } from './theme/ThemeContext';

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  /** `figure` is large and centred, for a number. */ variant?: 'body' | 'figure';
};

/** A themed `TextInput` without a box or a label. */
export function Input({
  variant = 'body',
  className = '',
  style,
  ...inputProps
}: InputProps): ReactElement {
  const colors = useThemeColors();
  const isFigure = variant === 'figure';
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      // iOS colours the cursor with this prop. Android would draw an opaque selection.
      selectionColor={Platform.OS === 'ios' ? colors.brand : undefined}
      keyboardAppearance={useThemeScheme()}
      maxFontSizeMultiplier={2}
      className={`min-w-0 text-foreground web:outline-none web:placeholder-shown:text-muted ${isFigure ? 'font-heading-bold text-[21px]' : 'font-body text-[14px]'} ${className}`}
      style={[isFigure && { textAlign: 'center' }, style]}
      {...inputProps}
    />
  );
}
