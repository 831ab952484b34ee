import type { Database, DirtyRaw } from '@nozbe/watermelondb';
import {
  synchronize,
  type SyncDatabaseChangeSet,
} from '@nozbe/watermelondb/sync';

import type { PulledChanges } from '@api/generated/types.gen';
import { TABLE_NAMES } from '@domain/records';

import { decodeRecord } from './wireFormat';

const toChangeSet = (changes: PulledChanges): SyncDatabaseChangeSet =>
  Object.fromEntries(
    TABLE_NAMES.filter(table => changes[table].length > 0).map(table => [
      table,
      {
        created: [],
        updated: changes[table].map(record => decodeRecord(table, record)),
        deleted: [],
      },
    ]),
  );

const isLaterLocalEdit = (local: DirtyRaw, remote: DirtyRaw): boolean =>
  local._status !== 'synced' && local.updated_at > remote.updated_at;

/**
 * Stores one page of pulled records in one transaction, and marks them synced.
 * While `isRestoring`, the account's settings win over the device's.
 */
export const applyChanges = (
  database: Database,
  changes: PulledChanges,
  { isRestoring }: { isRestoring: boolean },
): Promise<void> =>
  synchronize({
    database,
    // The cursor is stored separately; the library only needs a positive number.
    pullChanges: async () => ({ changes: toChangeSet(changes), timestamp: 1 }),
    sendCreatedAsUpdated: true,
    conflictResolver: (table, local, remote) => {
      const isRestoredSettings = isRestoring && table === 'settings';
      return isLaterLocalEdit(local, remote) && !isRestoredSettings
        ? local
        : { ...local, ...remote, _status: 'synced', _changed: '' };
    },
  });
