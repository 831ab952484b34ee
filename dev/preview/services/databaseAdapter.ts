import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import type { AdapterFactory } from '@database/openDatabase';

/** Short, so that a reload directly after a write keeps it. */
const AUTOSAVE_INTERVAL_MS = 50;

export const createBrowserDatabaseAdapter: AdapterFactory = options =>
  new LokiJSAdapter({
    ...options,
    dbName: 'reedwell',
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: { autosaveInterval: AUTOSAVE_INTERVAL_MS },
  });
