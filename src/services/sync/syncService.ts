import { hasErrorCode } from '@api/errors';
import type { PullPage } from '@api/generated/types.gen';
import type { SyncApi } from '@api/syncApi';
import { writeSyncMetadata } from '@database/syncMetadata';
import { selectIsSignedIn } from '@store/accountSlice';
import {
  restoreCompleted,
  restoreProgressed,
  syncAborted,
  syncCompleted,
  syncFailed,
  syncStarted,
} from '@store/backupSlice';
import type { RootState } from '@store/store';
import { createTaskQueue } from '@utils/createTaskQueue';
import { logError } from '@utils/logError';

import type { CoreRuntime } from '../runtime';
import type { Unsubscribe } from '../types';

import { syncJournal } from './syncJournal';

type SyncNowHandler = () => Promise<void>;

export type SyncService = {
  /**
   * Resolves when a sync that started after this call has ended. It never
   * rejects: the backup slice holds the outcome.
   */
  requestSync: () => Promise<void>;
  /** The player's request: `requestSync`, then each handler. Never rejects. */
  syncNow: () => Promise<void>;
  /** `handler` backs up what a feature stores outside the records. */
  addSyncNowHandler: (handler: SyncNowHandler) => Unsubscribe;
  /** Aborts the sync in progress, and runs `task` while no sync can run. */
  runExclusively: <T>(task: () => Promise<T>) => Promise<T>;
  /** Aborts the sync in progress, and starts no other. */
  dispose: () => void;
};

export const selectCanSync = (state: RootState): boolean =>
  selectIsSignedIn(state) && state.connection.isConnected;

const countUndeleted = (records: { deleted: boolean }[]): number =>
  records.filter(record => !record.deleted).length;

export const createSyncService = (
  { database, store }: CoreRuntime,
  api: SyncApi,
): SyncService => {
  const syncNowHandlers = new Set<SyncNowHandler>();
  const enqueueTask = createTaskQueue();
  let queuedSync: Promise<void> | null = null;
  let abortController = new AbortController();
  let suspensionCount = 0;

  const suspendSync = (): void => {
    suspensionCount += 1;
    abortController.abort();
  };

  const reportRestoreProgress = ({ changes, hasMore }: PullPage): void => {
    store.dispatch(
      restoreProgressed({
        reeds: countUndeleted(changes.reeds),
        sessions: countUndeleted(changes.sessions),
        recordings: countUndeleted(changes.recordings),
      }),
    );
    if (!hasMore) {
      store.dispatch(restoreCompleted());
    }
  };

  const runSync = async (): Promise<void> => {
    queuedSync = null;
    if (suspensionCount > 0 || !selectCanSync(store.getState())) {
      return;
    }
    abortController = new AbortController();
    store.dispatch(syncStarted());
    try {
      const rejected = await syncJournal({
        database,
        api,
        signal: abortController.signal,
        onPageRestored: reportRestoreProgress,
      });
      if (rejected.length > 0) {
        logError('The server rejected records', rejected);
      }
      const lastSyncedAt = Date.now();
      await writeSyncMetadata(database, 'lastSyncedAt', lastSyncedAt);
      store.dispatch(
        syncCompleted({ lastSyncedAt, rejectedCount: rejected.length }),
      );
    } catch (error) {
      if (hasErrorCode(error, 'aborted')) {
        store.dispatch(syncAborted());
      } else {
        logError('Sync failed', error);
        store.dispatch(syncFailed());
      }
    }
  };

  const requestSync = (): Promise<void> => {
    queuedSync ??= enqueueTask(runSync);
    return queuedSync;
  };

  return {
    requestSync,
    syncNow: async () => {
      await requestSync();
      for (const handler of syncNowHandlers) {
        await handler().catch(error => logError('Sync handler failed', error));
      }
    },
    addSyncNowHandler: handler => {
      syncNowHandlers.add(handler);
      return () => syncNowHandlers.delete(handler);
    },
    runExclusively: async task => {
      suspendSync();
      try {
        return await enqueueTask(task);
      } finally {
        suspensionCount -= 1;
        requestSync();
      }
    },
    dispose: suspendSync,
  };
};
