import {
  createContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import type { AccentName, ThemeMode } from './colors';
import { createTheme } from './theme';

export const ThemeContext = createContext(createTheme('light', 'cane'));

type ThemeProviderProps = {
  preference: ThemeMode | 'system';
  accent: AccentName;
  children: ReactNode;
};

export const ThemeProvider = ({
  preference,
  accent,
  children,
}: ThemeProviderProps): ReactElement => {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = preference === 'system' ? systemMode : preference;
  const theme = useMemo(() => createTheme(mode, accent), [mode, accent]);

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={mode === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
};
