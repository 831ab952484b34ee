import { describePendingBackup, isFullyBackedUp } from '@domain/backup';
import { useConfirm } from '@hooks/useConfirm';
import type { OwnerConflict } from '@services/account/accountService';

const EXPORT_ADVICE = 'To keep a copy, export it from Settings first.';

const describeReplacement = (
  { owner, pending }: OwnerConflict,
  email: string,
): string => {
  const removalText = `The journal on this phone belongs to ${owner.email}. Signing in as ${email} removes it from this phone.`;
  return isFullyBackedUp(pending)
    ? `${removalText} ${EXPORT_ADVICE}`
    : `${removalText} Its backup is missing ${describePendingBackup(pending)}. ${EXPORT_ADVICE}`;
};

/**
 * Returns a function that asks what to do with the journal, and completes the
 * sign-in as `email`. It resolves to false if the player declines.
 */
export const useOwnerConflict = (
  email: string,
): ((conflict: OwnerConflict) => Promise<boolean>) => {
  const confirm = useConfirm();

  const confirmTransfer = (): Promise<boolean> =>
    confirm({
      title: 'Back up this journal?',
      message:
        'Your earlier account no longer exists, so the journal on this phone has no backup. To start afresh instead, sign out in Settings first.',
      confirmLabel: 'Sign in and back up',
    });

  const confirmReplacement = (conflict: OwnerConflict): Promise<boolean> =>
    confirm({
      title: 'Replace this journal?',
      message: describeReplacement(conflict, email),
      confirmLabel: 'Replace journal',
      cancelLabel: 'Keep this journal',
      isDestructive: true,
    });

  return async conflict => {
    const isConfirmed = conflict.transferJournal
      ? await confirmTransfer()
      : await confirmReplacement(conflict);
    if (isConfirmed) {
      const completeSignIn =
        conflict.transferJournal ?? conflict.replaceJournal;
      await completeSignIn();
    }
    return isConfirmed;
  };
};
