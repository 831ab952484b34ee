import { useRef, useState } from 'react';

import type { PendingBackup } from '@domain/backup';
import { useAction, type Action } from '@hooks/useAction';
import { useRuntime } from '@hooks/useRuntime';

const FAILURE_MESSAGE = 'Couldn’t sign out. Please try again.';

type SignOutControls = {
  /** What the last attempt could not back up. */
  pending: PendingBackup | null;
  /** Syncs, then signs out unless something is still not backed up. */
  signOut: Action<[]>;
  forceSignOut: Action<[]>;
  cancelSignOut: () => void;
};

export const useSignOut = (): SignOutControls => {
  const { account, sync } = useRuntime();
  const [pending, setPending] = useState<PendingBackup | null>(null);
  const stopWaiting = useRef<() => void>(null);

  const signOut = useAction(async () => {
    // Uploads can take minutes, so the player may cancel meanwhile.
    const isCancelled = await new Promise<boolean>(resolve => {
      stopWaiting.current = () => resolve(true);
      sync.syncNow().then(() => resolve(false));
    });
    if (isCancelled) {
      return;
    }
    const result = await account.signOut();
    if (result.status === 'notBackedUp') {
      setPending(result.pending);
    }
  }, FAILURE_MESSAGE);

  const forceSignOut = useAction(() => {
    // Otherwise a waiting `signOut` could end a later auth session.
    stopWaiting.current?.();
    return account.forceSignOut();
  }, FAILURE_MESSAGE);

  return {
    pending,
    signOut,
    forceSignOut,
    cancelSignOut: () => {
      stopWaiting.current?.();
      setPending(null);
    },
  };
};
