import type { Database } from '@nozbe/watermelondb';
import {
  auditTime,
  EMPTY,
  filter,
  merge,
  skip,
  startWith,
  switchMap,
  timer,
  type Observable,
} from 'rxjs';

import type { ServerEvent } from '@api/generated/types.gen';
import { TABLE_NAMES } from '@domain/records';
import { observeState } from '@store/observeState';
import type { AppStore } from '@store/store';
import { getBackoffDelayMs } from '@utils/getBackoffDelayMs';

import { observeIsForeground } from '../observeIsForeground';
import type { CoreRuntime } from '../runtime';

/** Writes within this interval share one sync. */
const WRITE_DELAY_MS = 250;
const RETRY_BACKOFF = { initialMs: 10_000, maxMs: 300_000 };

const observeLocalWrites = (database: Database): Observable<unknown> =>
  database.withChangesForTables(TABLE_NAMES).pipe(
    filter(changes =>
      (changes ?? []).some(({ record }) => record.syncStatus !== 'synced'),
    ),
    auditTime(WRITE_DELAY_MS),
  );

const observeRetries = (store: AppStore): Observable<unknown> =>
  observeState(store, state => state.backup.failureCount).pipe(
    switchMap(failureCount =>
      failureCount > 0
        ? timer(getBackoffDelayMs(failureCount, RETRY_BACKOFF))
        : EMPTY,
    ),
  );

/** Emits at once, and again whenever either side may have new records. */
export const observeSyncTriggers = (
  { database, store }: CoreRuntime,
  serverEvents: Observable<ServerEvent>,
): Observable<unknown> =>
  merge(
    observeIsForeground().pipe(skip(1), filter(Boolean)),
    observeLocalWrites(database),
    observeRetries(store),
    serverEvents.pipe(
      filter(({ type }) => type === 'ready' || type === 'records_changed'),
    ),
  ).pipe(startWith(null));
