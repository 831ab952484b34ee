import type { AuthSession } from '@api/generated/types.gen';
import { hasAnyRecord } from '@database/allRecords';
import {
  readSyncMetadata,
  writeSyncMetadata,
  type JournalOwner,
} from '@database/syncMetadata';
import { ownerChanged } from '@store/accountSlice';
import { backupCleared, backupLoaded } from '@store/backupSlice';
import { preferencesChanged } from '@store/preferencesSlice';
import { logError } from '@utils/logError';

import type { CoreRuntime } from '../runtime';
import type { Unsubscribe } from '../types';

import type { AuthSessionManager } from './authSessionManager';

type EraseHandler = () => Promise<void>;

/**
 * Ties the journal on this device to one account. The owner is stored before
 * its tokens and removed after everything else, so whenever the app is killed,
 * no record is left for another account to adopt.
 */
export type JournalOwnership = {
  /** Loads the owner and its tokens at launch. */
  loadOwner: () => Promise<void>;
  setOwner: (authSession: AuthSession) => Promise<void>;
  /** Call it after the previous owner's records are destroyed. */
  replaceOwner: (authSession: AuthSession) => Promise<void>;
  /** Call it after the records are destroyed. Welcome then shows. */
  removeOwner: () => Promise<void>;
  /**
   * `handler` removes what a feature stores outside the records. It runs after
   * they are destroyed, and again at launch if it was interrupted.
   */
  addEraseHandler: (handler: EraseHandler) => Unsubscribe;
};

export const createJournalOwnership = (
  { database, store }: CoreRuntime,
  auth: AuthSessionManager,
): JournalOwnership => {
  const eraseHandlers = new Set<EraseHandler>();

  const saveOwner = async (owner: JournalOwner | null): Promise<void> => {
    await writeSyncMetadata(database, 'owner', owner);
    store.dispatch(ownerChanged(owner));
  };

  const eraseOwnerData = async (): Promise<void> => {
    await auth.clearAuthSession();
    for (const handler of eraseHandlers) {
      await handler();
    }
    await writeSyncMetadata(database, 'checkpoint', null);
    await writeSyncMetadata(database, 'isRestored', null);
    await writeSyncMetadata(database, 'lastSyncedAt', null);
    store.dispatch(backupCleared());
    store.dispatch(preferencesChanged({ comparedReedIds: [] }));
  };

  const setOwner = async (authSession: AuthSession): Promise<void> => {
    const { id, email } = authSession.profile;
    await saveOwner({ id, email });
    await auth.startAuthSession(authSession);
  };

  const removeOwner = async (): Promise<void> => {
    await eraseOwnerData();
    store.dispatch(preferencesChanged({ hasCompletedWelcome: false }));
    await saveOwner(null);
  };

  const loadOwner = async (): Promise<void> => {
    const [owner, isRestored, lastSyncedAt] = await Promise.all([
      readSyncMetadata(database, 'owner'),
      readSyncMetadata(database, 'isRestored'),
      readSyncMetadata(database, 'lastSyncedAt'),
    ]);
    if (!owner) {
      return;
    }
    store.dispatch(ownerChanged(owner));
    store.dispatch(
      backupLoaded({ isRestored: isRestored ?? false, lastSyncedAt }),
    );
    store.dispatch(preferencesChanged({ hasCompletedWelcome: true }));

    // The journal must open even if the keystore or a handler fails.
    try {
      await auth.loadAuthSession(owner.id);
      const isSignOutInterrupted =
        !auth.getAccessToken() && !(await hasAnyRecord(database));
      if (isSignOutInterrupted) {
        await removeOwner();
      }
    } catch (error) {
      logError('Loading the account failed', error);
    }
  };

  return {
    loadOwner,
    setOwner,
    replaceOwner: async authSession => {
      await eraseOwnerData();
      await setOwner(authSession);
    },
    removeOwner,
    addEraseHandler: handler => {
      eraseHandlers.add(handler);
      return () => eraseHandlers.delete(handler);
    },
  };
};
