import { DefaultTheme, type Theme } from '@react-navigation/native';

import { useTheme } from '@hooks/useTheme';

/** Colours what React Navigation draws behind a screen in transition. */
export const useNavigationTheme = (): Theme => {
  const { colors, mode } = useTheme();
  return {
    ...DefaultTheme,
    dark: mode === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
};
