import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const variantClassNames = {
  timer: 'font-heading-bold text-[42px] leading-[52px]',
  display: 'font-heading-bold text-[30px] leading-[38px]',
  screenTitle: 'font-heading-bold text-[24px] leading-[31px]',
  figure: 'font-heading-bold text-[21px] leading-[27px]',
  title: 'font-heading text-[20px] leading-[26px]',
  section: 'font-heading-bold text-[17px] leading-[22px]',
  cardTitle: 'font-heading text-[15px] leading-[20px]',
  cell: 'font-heading text-[13px] leading-[18px]',
  button: 'font-body-medium text-[16px] leading-[22px]',
  body: 'font-body text-[14px] leading-[21px]',
  label: 'font-body-medium text-[14px] leading-[21px]',
  secondary: 'font-body text-[12.5px] leading-[19px]',
  smallLabel: 'font-body-medium text-[12.5px] leading-[19px]',
  caption: 'font-body text-[11.5px] leading-[17px]',
  badge: 'font-body-medium text-[11.5px] leading-[17px]',
};

const colorClassNames = {
  foreground: 'text-foreground',
  secondary: 'text-secondary',
  muted: 'text-muted',
  brand: 'text-brand',
  success: 'text-success',
  info: 'text-info',
  warning: 'text-warning',
  danger: 'text-danger',
  neutral: 'text-neutral',
  'on-primary': 'text-on-primary',
};

export type TextVariant = keyof typeof variantClassNames;
export type TextColor = keyof typeof colorClassNames;

const defaultColors: Partial<Record<TextVariant, TextColor>> = {
  secondary: 'secondary',
  caption: 'muted',
};

type TextProps = NativeTextProps & { variant?: TextVariant; color?: TextColor };

/** Set size and colour through `variant` and `color`. Use `className` for layout only. */
export function Text({
  variant = 'body',
  color = defaultColors[variant] ?? 'foreground',
  className = '',
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${variantClassNames[variant]} ${colorClassNames[color]} ${className}`}
      {...textProps}
    />
  );
}
