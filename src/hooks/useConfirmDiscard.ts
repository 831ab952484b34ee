import { useConfirm } from './useConfirm';

/** Returns a function that asks whether unsaved input may be dropped. */
export const useConfirmDiscard = (): (() => Promise<boolean>) => {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
};
