import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import type { AdapterFactory } from '@database/openDatabase';

/** Short, so that a reload directly after a write keeps it. */
const AUTOSAVE_INTERVAL_MS = 50;

/** The URL fragments `#loading` and `#error` suspend or fail record queries. */
const applyQueryFaults = (adapter: DatabaseAdapter): DatabaseAdapter => {
  const runQuery = adapter.unsafeQueryRaw.bind(adapter);
  adapter.unsafeQueryRaw = (query, callback) => {
    if (window.location.hash === '#error') {
      callback({
        error: new Error(`Simulated query failure on ${query.table}`),
      });
    } else if (window.location.hash !== '#loading') {
      runQuery(query, callback);
    }
  };
  return adapter;
};

export const createBrowserDatabaseAdapter: AdapterFactory = options =>
  applyQueryFaults(
    new LokiJSAdapter({
      ...options,
      dbName: 'reedwell',
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosaveInterval: AUTOSAVE_INTERVAL_MS },
    }),
  );
