import { createContext, useContext } from 'react';

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Resolves to false when the sheet is cancelled, dismissed or replaced. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export const useConfirm = (): Confirm => {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm was called outside OverlayProvider');
  }
  return confirm;
};
