import type { ReactElement } from 'react';

import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/theme/ThemeProvider';
import { RuntimeProvider } from '@components/RuntimeProvider';
import { useRuntimeLoader } from '@hooks/useRuntimeLoader';
import { RootNavigator } from '@navigation/RootNavigator';
import { LaunchScreen } from '@screens/LaunchScreen';
import { RecoveryScreen } from '@screens/RecoveryScreen';
import type { Services } from '@services/types';

type AppProps = { services: Services };

const AppContent = ({ services }: AppProps): ReactElement => {
  const runtimeState = useRuntimeLoader(services);

  switch (runtimeState.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'error':
      return <RecoveryScreen cause="database" onRetry={runtimeState.retry} />;
    case 'ready':
      return (
        <RuntimeProvider runtime={runtimeState.data}>
          <ErrorBoundary FallbackComponent={RenderErrorFallback}>
            <RootNavigator />
          </ErrorBoundary>
        </RuntimeProvider>
      );
  }
};

const RenderErrorFallback = ({
  resetErrorBoundary,
}: FallbackProps): ReactElement => (
  <RecoveryScreen cause="render" onRetry={resetErrorBoundary} />
);

export const App = ({ services }: AppProps): ReactElement => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      {/* Applies until the player's settings have loaded. */}
      <ThemeProvider preference="system" accent="cane">
        <AppContent services={services} />
      </ThemeProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
