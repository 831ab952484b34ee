export type ThemeMode = 'light' | 'dark';

export const ACCENT_NAMES = [
  'cane',
  'green',
  'teal',
  'blue',
  'purple',
] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

const LIGHT_COLORS = {
  background: '#F7F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEBE4',
  /** A selected segment on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E4DFD6',
  text: '#1D1A16',
  textSecondary: '#6A6359',
  /** Text on a fill of `accent` or `danger`. */
  onAccent: '#FFFFFF',
  success: '#2B6E49',
  successSoft: '#E1F0E6',
  danger: '#B23A2B',
  dangerSoft: '#FBE9E5',
  /** Stars and chart marks. Its contrast is too low for text. */
  highlight: '#B8741A',
  /** An unset star, or a switch that is off. */
  inactive: '#D3CCC0',
  switchThumb: '#FFFFFF',
  scrim: '#100F0D73',
};

type BaseColors = typeof LIGHT_COLORS;
type AccentColors = { accent: string; accentSoft: string };

export type ThemeColors = BaseColors & AccentColors;
export type ColorName = keyof ThemeColors;

export const BASE_COLORS: Record<ThemeMode, BaseColors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#100F0D',
    surface: '#1C1A17',
    surfaceMuted: '#282520',
    surfaceRaised: '#423D36',
    border: '#332F29',
    text: '#F5F2EC',
    textSecondary: '#A8A094',
    onAccent: '#1D1407',
    success: '#7CCB9B',
    successSoft: '#1B2E23',
    danger: '#F08C7C',
    dangerSoft: '#3A1F1B',
    highlight: '#E5B163',
    inactive: '#4A453D',
    switchThumb: '#FFFFFF',
    scrim: '#000000A6',
  },
};

export const ACCENT_COLORS: Record<
  AccentName,
  Record<ThemeMode, AccentColors>
> = {
  cane: {
    light: { accent: '#94590A', accentSoft: '#F7ECD7' },
    dark: { accent: '#E5B163', accentSoft: '#33291A' },
  },
  green: {
    light: { accent: '#2B6E49', accentSoft: '#E1F0E6' },
    dark: { accent: '#7CCB9B', accentSoft: '#1B2E23' },
  },
  teal: {
    light: { accent: '#0F6B78', accentSoft: '#DDEFF1' },
    dark: { accent: '#5CC6C9', accentSoft: '#152D2F' },
  },
  blue: {
    light: { accent: '#3F55B5', accentSoft: '#E6E9F9' },
    dark: { accent: '#9FB0F5', accentSoft: '#20253D' },
  },
  purple: {
    light: { accent: '#8445A0', accentSoft: '#F2E6F7' },
    dark: { accent: '#C99AE0', accentSoft: '#2F2137' },
  },
};

export const CHART_SERIES_COLORS: Record<ThemeMode, readonly string[]> = {
  light: ['#B8741A', '#14787C', '#8445A0', '#3F55B5'],
  dark: ['#E5B163', '#5CC6C9', '#C99AE0', '#9FB0F5'],
};

/** The drawn reed, the same in both modes. A pair is new, then worn out. */
export const REED_COLORS = {
  tip: ['#F8EBC6', '#E2D9C6'],
  heart: ['#E9C67E', '#BFAE8A'],
  bark: ['#C48A32', '#8F7B58'],
  thread: '#B23A2B',
  cork: '#B98F62',
};
