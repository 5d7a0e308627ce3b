import {configureFonts, DefaultTheme, type MD3Theme} from 'react-native-paper';

export const colors = {
  primary: '#17663A',
  primaryDark: '#0E4226',
  primaryLight: '#DFF0E3',
  accent: '#9A4A1A',
  background: '#F1F3EF',
  surface: '#FFFFFF',
  inputFill: '#EBEFE9',
  border: '#D5DBD3',
  outline: '#6B766D',
  chartBand: '#C4E5CB',
  text: '#1A1F1B',
  secondaryText: '#434C45',
  inverseText: '#FFFFFF',
  backdrop: 'rgba(10, 20, 13, 0.55)',
};

/** `foreground` is for text on `background` or on white; `fill` is for bars and chart lines. */
export const tones = {
  neutral: {foreground: '#39423B', background: '#E7EBE5', fill: '#6B766D'},
  success: {foreground: '#0E4226', background: '#DFF0E3', fill: '#2E8B50'},
  warning: {foreground: '#653A00', background: '#FDF0D2', fill: '#C47F08'},
  danger: {foreground: '#8A1710', background: '#FCE7E4', fill: '#C7352A'},
  info: {foreground: '#0B4470', background: '#E0EFFA', fill: '#2B7FC0'},
  excess: {foreground: '#4B2682', background: '#EEE7FA', fill: '#6F48B5'},
};
export type Tone = keyof typeof tones;

export const spacing = {xs: 4, sm: 8, md: 16, lg: 24};

export const radii = {sm: 8, md: 12, lg: 20};

export const TOUCH_TARGET_SIZE = 48;

/** Limits the system font scale for bars that do not scroll, so content keeps most of the screen. */
export const FIXED_TEXT_MAX_SCALE = 1.3;

/** Indic scripts need a line height of 1.5. */
export const typography = {
  display: {fontSize: 40, lineHeight: 60, weight: 'bold'},
  value: {fontSize: 24, lineHeight: 36, weight: 'bold'},
  title: {fontSize: 20, lineHeight: 30, weight: 'bold'},
  heading: {fontSize: 18, lineHeight: 27, weight: 'bold'},
  label: {fontSize: 16, lineHeight: 24, weight: 'bold'},
  body: {fontSize: 16, lineHeight: 24, weight: 'regular'},
  smallLabel: {fontSize: 14, lineHeight: 21, weight: 'bold'},
  caption: {fontSize: 14, lineHeight: 21, weight: 'regular'},
} as const;
export type TextVariant = keyof typeof typography;

export const createPaperTheme = (fontFamily: string): MD3Theme => ({
  ...DefaultTheme,
  // Letter spacing breaks the headline that joins Devanagari, Bengali and Gurmukhi letters.
  fonts: configureFonts({config: {fontFamily, letterSpacing: 0}}),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryLight,
    onPrimaryContainer: colors.primaryDark,
    secondary: colors.accent,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.inputFill,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    outline: colors.outline,
    outlineVariant: colors.border,
    error: tones.danger.foreground,
    elevation: {...DefaultTheme.colors.elevation, level3: colors.surface},
  },
});
