import type { ReactElement, ReactNode } from 'react';

import { ConfirmProvider } from '@components/ConfirmProvider';
import { ToastProvider } from '@components/ToastProvider';

type OverlayProviderProps = { children: ReactNode };

/** Serves `useConfirm` and `useToast`. Needs the theme and safe area above it. */
export const OverlayProvider = ({
  children,
}: OverlayProviderProps): ReactElement => (
  <ToastProvider>
    <ConfirmProvider>{children}</ConfirmProvider>
  </ToastProvider>
);
