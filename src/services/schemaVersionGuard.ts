import { schema } from '@database/schema';

import type { KeyValueStorage } from './types';

export const SCHEMA_VERSION_KEY = 'databaseSchemaVersion';

/**
 * Rejects when a newer build has opened the database. WatermelonDB would erase
 * a database whose version is above the app's.
 */
export const assertSchemaVersion = async (
  storage: KeyValueStorage,
): Promise<void> => {
  const storedVersion = Number(await storage.getItem(SCHEMA_VERSION_KEY));
  if (storedVersion > schema.version) {
    throw new Error(
      `Database version ${storedVersion} exceeds schema version ${schema.version}`,
    );
  }
  if (storedVersion < schema.version) {
    await storage.setItem(SCHEMA_VERSION_KEY, String(schema.version));
  }
};
