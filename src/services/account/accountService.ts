import type { AccountApi } from '@api/accountApi';
import type { AuthApi } from '@api/authApi';
import type { AuthSession } from '@api/generated/types.gen';
import { destroyAllRecords } from '@database/allRecords';
import type { JournalOwner } from '@database/syncMetadata';
import { fetchPendingBackup } from '@database/unsyncedRecords';
import { isFullyBackedUp, type PendingBackup } from '@domain/backup';
import { logError } from '@utils/logError';

import { loadDrafts } from '../audio/draftStorage';
import type { CoreRuntime } from '../runtime';
import type { SyncService } from '../sync/syncService';

import type { AuthSessionManager } from './authSessionManager';
import type { JournalOwnership } from './journalOwnership';

/** A verified sign-in that waits, because the journal is another account's. */
export type OwnerConflict = {
  status: 'ownerConflict';
  owner: JournalOwner;
  pending: PendingBackup;
  replaceJournal: () => Promise<void>;
  /**
   * Gives the journal to the new account. Null unless that has the owner's email
   * address, which means that the owner's account is no longer on the server.
   */
  transferJournal: (() => Promise<void>) | null;
  cancelSignIn: () => void;
};

export type SignInResult = { status: 'signedIn' } | OwnerConflict;

export type SignOutResult =
  { status: 'signedOut' } | { status: 'notBackedUp'; pending: PendingBackup };

export type AccountService = Pick<JournalOwnership, 'addEraseHandler'> & {
  requestLoginCode: (email: string) => Promise<void>;
  signIn: (email: string, code: string) => Promise<SignInResult>;
  /** Erases the journal from this device, but only if all of it is backed up. */
  signOut: () => Promise<SignOutResult>;
  /** Erases the journal from this device, backed up or not. */
  forceSignOut: () => Promise<void>;
  /** Erases the journal from this device once the server confirms. */
  deleteAccount: () => Promise<void>;
  refreshProfile: () => Promise<void>;
  updateDisplayName: (displayName: string) => Promise<void>;
};

type Dependencies = {
  api: AccountApi;
  authApi: AuthApi;
  auth: AuthSessionManager;
  ownership: JournalOwnership;
  sync: SyncService;
};

export const createAccountService = (
  { services, database, store }: CoreRuntime,
  { api, authApi, auth, ownership, sync }: Dependencies,
): AccountService => {
  const loadPendingBackup = async (): Promise<PendingBackup> => {
    const pending = await fetchPendingBackup(
      database,
      await services.audio.mediaFiles.listRecordingIds(),
    );
    // A draft has audio but no record yet.
    const drafts = await loadDrafts(services.keyValueStorage);
    return {
      ...pending,
      recordingCount: pending.recordingCount + drafts.length,
    };
  };

  const destroyRecords = (): Promise<void> =>
    database.write(() => destroyAllRecords(database));

  /** One write, so that no edit falls between the check and the removal. */
  const destroyRecordsIfBackedUp = (): Promise<PendingBackup> =>
    database.write(async () => {
      const pending = await loadPendingBackup();
      if (isFullyBackedUp(pending)) {
        await destroyAllRecords(database);
      }
      return pending;
    });

  /** Not awaited, so that signing out needs no connection. */
  const revokeTokens = (token: string | undefined): void => {
    if (token) {
      authApi
        .endAuthSession(token)
        .catch(error => logError('Revoking the tokens failed', error));
    }
  };

  const createOwnerConflict = async (
    owner: JournalOwner,
    authSession: AuthSession,
  ): Promise<OwnerConflict> => ({
    status: 'ownerConflict',
    owner,
    pending: await loadPendingBackup(),
    replaceJournal: () =>
      sync.runExclusively(async () => {
        await destroyRecords();
        await ownership.replaceOwner(authSession);
      }),
    transferJournal:
      owner.email === authSession.profile.email
        ? () => sync.runExclusively(() => ownership.setOwner(authSession))
        : null,
    cancelSignIn: () => revokeTokens(authSession.token),
  });

  return {
    addEraseHandler: ownership.addEraseHandler,
    requestLoginCode: email => authApi.requestLoginCode({ email }),

    signIn: async (email, code) => {
      const authSession = await authApi.verifyLoginCode({ email, code });
      return sync.runExclusively<SignInResult>(async () => {
        const { owner } = store.getState().account;
        if (owner && owner.id !== authSession.profile.id) {
          return createOwnerConflict(owner, authSession);
        }
        await ownership.setOwner(authSession);
        return { status: 'signedIn' };
      });
    },

    signOut: () =>
      sync.runExclusively<SignOutResult>(async () => {
        const pending = await destroyRecordsIfBackedUp();
        if (!isFullyBackedUp(pending)) {
          return { status: 'notBackedUp', pending };
        }
        revokeTokens(auth.getAccessToken());
        await ownership.removeOwner();
        return { status: 'signedOut' };
      }),

    forceSignOut: () =>
      sync.runExclusively(async () => {
        await destroyRecords();
        revokeTokens(auth.getAccessToken());
        await ownership.removeOwner();
      }),

    deleteAccount: () =>
      sync.runExclusively(async () => {
        await api.deleteAccount();
        await destroyRecords();
        await ownership.removeOwner();
      }),

    refreshProfile: async () => auth.saveProfile(await api.getProfile()),
    updateDisplayName: async displayName =>
      auth.saveProfile(await api.updateProfile({ displayName })),
  };
};
