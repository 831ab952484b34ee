import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { AdapterFactory } from '@database/openDatabase';

export const createNativeDatabaseAdapter: AdapterFactory = options =>
  new SQLiteAdapter({
    ...options,
    dbName: 'reedwell',
    // Android autolinks only the asynchronous module.
    jsi: false,
  });
