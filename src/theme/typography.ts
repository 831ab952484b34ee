import type { TextStyle } from 'react-native';

/** Each weight is a family: with `fontWeight`, Android uses the system font. */
export const FONTS = {
  light: 'Inter-Light',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TYPOGRAPHY = {
  timer: {
    fontFamily: FONTS.light,
    fontSize: 72,
    lineHeight: 84,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  display: {
    fontFamily: FONTS.bold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -1,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  metric: {
    fontFamily: FONTS.semiBold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.3,
    fontVariant: ['tabular-nums'],
  },
  heading: {
    fontFamily: FONTS.semiBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  bodyLarge: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  value: {
    fontFamily: FONTS.semiBold,
    fontSize: 15,
    lineHeight: 21,
    fontVariant: ['tabular-nums'],
  },
  buttonCompact: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
  axis: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const DEFAULT_MAX_FONT_SCALE = 2;

/** Large text grows less, so that a word still fits a 320 dp screen. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1,
  display: 1.2,
  title: 1.3,
  metric: 1.4,
  heading: 1.6,
  axis: 1.4,
};
