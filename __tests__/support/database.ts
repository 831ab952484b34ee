import type { Database } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import { openDatabase, type AdapterFactory } from '@database/openDatabase';
import { saveRecords } from '@database/writes';
import type { RecordSet } from '@domain/records';

/** `dbName` is `:memory:`, or an absolute path that ends in `.db`. */
export const createSqliteFactory =
  (dbName = ':memory:'): AdapterFactory =>
  options => {
    const adapter = new SQLiteAdapter({ ...options, dbName, jsi: false });
    // `onSetUpError` gets the same error, and Jest fails on an unhandled one.
    adapter.initializingPromise.catch(() => {});
    return adapter;
  };

export const insertRecords = (database: Database, records: RecordSet) =>
  database.write(() => saveRecords(database, records));

export const createTestDatabase = async (records: RecordSet = {}) => {
  const database = await openDatabase(createSqliteFactory());
  await insertRecords(database, records);
  return database;
};

/** Makes the next transaction fail, as it does on a full disk. */
export const failNextWrite = (database: Database) =>
  jest
    .spyOn(database.adapter, 'batch')
    .mockRejectedValueOnce(new Error('database or disk is full'));
