import {
  ACCENT_COLORS,
  BASE_COLORS,
  CHART_SERIES_COLORS,
  type AccentName,
  type ThemeColors,
  type ThemeMode,
} from './colors';
import { FONTS, TYPOGRAPHY } from './typography';

/** Lengths are in dp, durations in milliseconds. */
const TOKENS = {
  fonts: FONTS,
  typography: TYPOGRAPHY,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 20 },
  radius: { field: 12, button: 14, card: 16, sheet: 24, pill: 999 },
  sizes: {
    touchTarget: 48,
    /** The drawn part of a small control, centred in its touch target. */
    compactControl: 40,
    field: 48,
    button: 52,
    row: 52,
    header: 56,
    floatingButton: 56,
    icon: 20,
  },
  opacity: { pressed: 0.65, disabled: 0.4, track: 0.22 },
  shadows: {
    raised: '0 1px 2px rgba(0, 0, 0, 0.16)',
    floating: '0 6px 16px rgba(0, 0, 0, 0.24)',
  },
  durations: { short: 160, medium: 240 },
} as const;

export type Theme = typeof TOKENS & {
  mode: ThemeMode;
  colors: ThemeColors;
  chartSeries: readonly string[];
};

export const createTheme = (mode: ThemeMode, accent: AccentName): Theme => ({
  ...TOKENS,
  mode,
  colors: { ...BASE_COLORS[mode], ...ACCENT_COLORS[accent][mode] },
  chartSeries: CHART_SERIES_COLORS[mode],
});
