import { useContext, useMemo } from 'react';

import type { Theme } from '@/theme/theme';
import { ThemeContext } from '@/theme/ThemeProvider';

export const useTheme = (): Theme => useContext(ThemeContext);

/** Declare `createStyles` at module level, so that its result is memoised. */
export const useThemedStyles = <T>(createStyles: (theme: Theme) => T): T => {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
};
