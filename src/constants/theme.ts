import themeColors from './themeColors.json';

export const palettes = {
  light: { ...themeColors.shared, ...themeColors.light },
  dark: { ...themeColors.shared, ...themeColors.dark },
};

export type ColorScheme = keyof typeof palettes;
export type Appearance = ColorScheme | 'system';
export type ThemeColors = typeof palettes.light;
export type ColorToken = keyof ThemeColors;

/** Each tone has three tokens: `<tone>` for text, `<tone>-fill` behind it and `<tone>-bar` for charts. */
export const tones = ['brand', 'success', 'info', 'warning', 'danger', 'neutral'] as const;
export type Tone = (typeof tones)[number];

export const fillClassNames: Record<Tone, string> = {
  brand: 'bg-brand-fill',
  success: 'bg-success-fill',
  info: 'bg-info-fill',
  warning: 'bg-warning-fill',
  danger: 'bg-danger-fill',
  neutral: 'bg-neutral-fill',
};

export const primaryGradient = [
  themeColors.shared.primary,
  themeColors.shared['primary-middle'],
  themeColors.shared['primary-end'],
] as const;

export const GUTTER = 16;
export const GAP = 12;
/** Bottom padding that lets the last row scroll above a floating add button. */
export const ADD_BUTTON_CLEARANCE = 88;
/** Font scale limit for text in a container that cannot grow, such as a tab or an avatar. */
export const COMPACT_FONT_SCALE = 1.2;

const identityTones: Tone[] = ['brand', 'info', 'success', 'warning', 'danger'];

/** Returns a stable tone for `identity`, so that a person or project has one colour on every screen. */
export function getIdentityTone(identity: string): Tone {
  const hash = Array.from(identity).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return identityTones[hash % identityTones.length] ?? 'brand';
}
