import type { ReactElement, ReactNode } from 'react';

import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { OverlayProvider } from '@components/OverlayProvider';
import { RuntimeContext } from '@hooks/useRuntime';
import type { Runtime } from '@services/runtime';

import { createTestServices } from './services';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Renders a shared component with device services, but no database or store. */
export const renderComponent = (element: ReactElement) => {
  const services = createTestServices();
  const runtime: Partial<Runtime> = { services };
  const Providers = ({ children }: { children: ReactNode }) => (
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={INSETS}>
        <RuntimeContext value={runtime as Runtime}>
          <OverlayProvider>{children}</OverlayProvider>
        </RuntimeContext>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>
  );
  render(element, { wrapper: Providers });
  return { services };
};
