import { createContext, useContext } from 'react';

/** Briefly shows and announces `message`, replacing any earlier one. */
export type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export const useToast = (): ShowToast => {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast was called outside OverlayProvider');
  }
  return showToast;
};
