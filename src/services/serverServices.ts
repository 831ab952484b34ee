import { EMPTY, filter, switchMap, type Observable } from 'rxjs';

import {
  createApiClient,
  type ApiClient,
  type Authorizer,
} from '@api/apiClient';
import { createAuthApi } from '@api/authApi';
import type { ServerEvent } from '@api/generated/types.gen';
import { observeState } from '@store/observeState';
import { logError } from '@utils/logError';

import {
  createAccountService,
  type AccountService,
} from './account/accountService';
import { createAuthSessionManager } from './account/authSessionManager';
import { createJournalOwnership } from './account/journalOwnership';
import { createServerEvents } from './events/serverEvents';
import type { CoreRuntime } from './runtime';
import {
  createSyncService,
  selectCanSync,
  type SyncService,
} from './sync/syncService';
import { observeSyncTriggers } from './sync/syncTriggers';
import type { Unsubscribe } from './types';

/** The services that talk to the server. */
export type ServerServices = {
  api: ApiClient;
  auth: Authorizer;
  account: AccountService;
  sync: SyncService;
  serverEvents: Observable<ServerEvent>;
};

type ServerLifecycle = {
  /** Call it once, after every erase handler is added. */
  loadOwner: () => Promise<void>;
  /** Keeps the journal and the profile current while signed in and online. */
  startAutomaticSync: () => Unsubscribe;
};

export const createServerServices = (
  core: CoreRuntime,
): ServerServices & ServerLifecycle => {
  const { services, store } = core;
  const authApi = createAuthApi(services.apiUrl);
  const auth = createAuthSessionManager(core, authApi);
  const api = createApiClient(services.apiUrl, auth);
  const sync = createSyncService(core, api);
  const ownership = createJournalOwnership(core, auth);
  const account = createAccountService(core, {
    api,
    authApi,
    auth,
    ownership,
    sync,
  });
  const serverEvents = createServerEvents(core, auth);

  const observeWhileSyncable = <T>(source: Observable<T>): Observable<T> =>
    observeState(store, selectCanSync).pipe(
      switchMap(canSync => (canSync ? source : EMPTY)),
    );

  const startAutomaticSync = (): Unsubscribe => {
    const syncSubscription = observeWhileSyncable(
      observeSyncTriggers(core, serverEvents),
    ).subscribe(sync.requestSync);
    const profileSubscription = observeWhileSyncable(serverEvents)
      .pipe(filter(event => event.type === 'ready'))
      .subscribe(() =>
        account
          .refreshProfile()
          .catch(error => logError('Refreshing the profile failed', error)),
      );

    return () => {
      syncSubscription.unsubscribe();
      profileSubscription.unsubscribe();
      sync.dispose();
    };
  };

  return {
    api,
    auth,
    account,
    sync,
    serverEvents,
    loadOwner: ownership.loadOwner,
    startAutomaticSync,
  };
};
