import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as StoreProvider } from 'react-redux';

import { ThemeProvider } from '@/theme/ThemeProvider';
import { OverlayProvider } from '@components/OverlayProvider';
import { useAppSelector } from '@hooks/useAppSelector';
import { RuntimeContext, useRuntime } from '@hooks/useRuntime';
import type { Runtime } from '@services/runtime';

const SettingsThemeProvider = ({
  children,
}: PropsWithChildren): ReactElement => {
  const { system } = useRuntime().services;
  const { theme, accent } = useAppSelector(state => state.settings);

  useEffect(() => {
    system.setColorScheme(theme);
  }, [system, theme]);

  return (
    <ThemeProvider preference={theme} accent={accent}>
      {children}
    </ThemeProvider>
  );
};

/** Provides `runtime`, and everything derived from it, to the screens. */
export const RuntimeProvider = ({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactElement => (
  <RuntimeContext value={runtime}>
    <StoreProvider store={runtime.store}>
      <QueryClientProvider client={runtime.community.queryClient}>
        <SettingsThemeProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </SettingsThemeProvider>
      </QueryClientProvider>
    </StoreProvider>
  </RuntimeContext>
);
