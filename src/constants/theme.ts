import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';

// Each text color has a contrast of at least 4.5:1 on the backgrounds that it is used on.
const lightColors = {
  background: '#FAFBFC',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEFF4',
  primaryTint: '#EFF0FE',
  text: '#2D3748',
  textSecondary: '#616E83',
  primary: '#5558F0',
  primaryPressed: '#4338CA',
  onPrimary: '#FFFFFF',
  positive: '#0B7C57',
  negative: '#D90C2F',
  warning: '#976106',
  border: '#E2E8F0',
  inputBorder: '#788CA6',
  backdrop: 'rgba(15, 19, 28, 0.55)',
  neutralText: '#4A5568',
  neutralFill: '#EDF0F5',
  warningText: '#8A5805',
  warningFill: '#FEF3C7',
  infoText: '#4338CA',
  infoFill: '#E0E7FF',
  negativeText: '#BE123C',
  negativeFill: '#FFE4E8',
  positiveText: '#0A7350',
  positiveFill: '#D1FAE5',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#0F131C',
  surface: '#1A202C',
  surfaceMuted: '#252D3D',
  primaryTint: '#272B52',
  text: '#E8ECF3',
  textSecondary: '#A0AEC0',
  primary: '#929CF9',
  primaryPressed: '#BCC5FD',
  onPrimary: '#0F131C',
  positive: '#34D399',
  negative: '#FB7185',
  warning: '#FBBF24',
  border: '#2D3748',
  inputBorder: '#718096',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  neutralText: '#CBD5E0',
  neutralFill: '#2D3748',
  warningText: '#FCD34D',
  warningFill: '#42330F',
  infoText: '#BCC5FD',
  infoFill: '#2E3168',
  negativeText: '#FDA4AF',
  negativeFill: '#4C1D2A',
  positiveText: '#6EE7B7',
  positiveFill: '#113D30',
};

/** Selects a pair of colors: `${tone}Text` on `${tone}Fill`. */
export type Tone = 'neutral' | 'warning' | 'info' | 'negative' | 'positive';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { chip: 4, control: 8, card: 12, sheet: 16 } as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  titleLarge: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '500',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MIN_TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;
/** From this window width, in dp, a list and its detail appear side by side. */
export const SPLIT_LAYOUT_MIN_WIDTH = 768;
export const MAX_CONTENT_WIDTH = 720;
/** Limits the font scale of bars, which do not scroll, and of icons and chart labels. */
export const MAX_BAR_FONT_SCALE = 1.4;
