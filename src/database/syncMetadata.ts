import type { Database } from '@nozbe/watermelondb';

import type { Timestamp } from '@domain/records';

export type JournalOwner = { id: string; email: string };

/** Stored in the database, so that it cannot outlive the records it describes. */
type SyncMetadata = {
  owner: JournalOwner;
  cursor: number;
  checkpoint: string;
  isRestored: boolean;
  lastSyncedAt: Timestamp;
};

const toStorageKey = (name: keyof SyncMetadata): string => `sync.${name}`;

export const readSyncMetadata = async <Name extends keyof SyncMetadata>(
  database: Database,
  name: Name,
): Promise<SyncMetadata[Name] | null> =>
  (await database.localStorage.get<SyncMetadata[Name]>(toStorageKey(name))) ??
  null;

export const writeSyncMetadata = <Name extends keyof SyncMetadata>(
  database: Database,
  name: Name,
  value: SyncMetadata[Name] | null,
): Promise<void> => database.localStorage.set(toStorageKey(name), value);
