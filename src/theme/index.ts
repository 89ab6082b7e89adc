import type { TextStyle } from 'react-native';
import type { Category } from '../../domain/catalogue/kinds';

// Every text colour keeps a contrast of 4.5 on `page` and `card`.
export const colors = {
  page: '#1a1a1a',
  onboarding: '#121212',
  band: '#111111',
  card: '#2a2a2a',
  panel: '#252525',
  divider: '#333333',
  border: '#444444',
  inputBorder: '#737373',
  primary: '#8e44ad',
  selected: '#3e204a',
  onSelected: '#d4acfb',
  glow: '#7e13b1',
  scrim: 'rgba(0, 0, 0, 0.6)',
  veil: 'rgba(255, 255, 255, 0.18)',
  white: '#ffffff',
  black: '#000000',
  title: '#ffffff',
  body: '#cccccc',
  secondary: '#aaaaaa',
  muted: '#9b9b9b',
  accent: '#bb87d0',
  danger: '#ed786b',
  success: '#2ecc71',
  warning: '#f1c40f',
  /** Text on white, on `danger` and on any category colour. */
  onLight: '#1a1a1a',
} as const;
export type ColorName = keyof typeof colors;

export const categoryColors: Record<Category | 'other', string> = {
  wine: '#ef5350',
  beer: '#f5b041',
  spirits: '#5dade2',
  sake: '#f1948a',
  mead: '#f4d03f',
  cider: '#7dcea0',
  other: '#95a5a6',
};

/** What is in the glass, in the pictures of drinks. */
export const hueColors = {
  straw: '#ebcb5e',
  pink: '#f7a1a8',
  amber: '#cf7a26',
  black: '#2b160c',
  clear: '#a9d4e8',
};

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  page: 40,
} as const;
export const radius = { tag: 4, input: 8, button: 12, card: 16, sheet: 20, round: 999 } as const;
export const TOUCH_TARGET = 44;

// Each weight is a family of its own, so text sets `fontFamily` and never `fontWeight`.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 31, color: colors.title },
  step: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 29, color: colors.title },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, color: colors.title },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24, color: colors.title },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, color: colors.title },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23, color: colors.body },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19, color: colors.title },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colors.secondary },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, color: colors.muted },
} satisfies Record<string, TextStyle>;
