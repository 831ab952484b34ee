import type { Database } from '@nozbe/watermelondb';
import {
  auditTime,
  filter,
  merge,
  skip,
  startWith,
  type Observable,
} from 'rxjs';

import type { ServerEvent } from '@api/generated/types.gen';
import { TABLE_NAMES } from '@domain/records';

import { observeIsForeground } from '../observeIsForeground';

/** Writes within this interval share one sync. */
const WRITE_DELAY_MS = 250;

const observeLocalWrites = (database: Database): Observable<unknown> =>
  database.withChangesForTables(TABLE_NAMES).pipe(
    filter(changes =>
      (changes ?? []).some(({ record }) => record.syncStatus !== 'synced'),
    ),
    auditTime(WRITE_DELAY_MS),
  );

/** Emits at once, and again whenever either side may have new records. */
export const observeSyncTriggers = (
  database: Database,
  serverEvents: Observable<ServerEvent>,
): Observable<unknown> =>
  merge(
    observeIsForeground().pipe(skip(1), filter(Boolean)),
    observeLocalWrites(database),
    serverEvents.pipe(
      filter(({ type }) => type === 'ready' || type === 'records_changed'),
    ),
  ).pipe(startWith(null));
