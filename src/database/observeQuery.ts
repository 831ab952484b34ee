import type { Database } from '@nozbe/watermelondb';
import { debounce, finalize, from, switchMap, type Observable } from 'rxjs';

import type { TableName } from '@domain/records';

/** `signal` aborts once the result is stale, so a long query can stop early. */
export type QueryFunction<T> = (
  database: Database,
  signal?: AbortSignal,
) => Promise<T>;

/** Emits the result of `runQuery`, and again after each write to `tables`. */
export const observeQuery = <T>(
  database: Database,
  tables: TableName[],
  runQuery: QueryFunction<T>,
): Observable<T> =>
  database.withChangesForTables(tables).pipe(
    // A transaction emits once for each table; query once for all of them.
    debounce(() => Promise.resolve()),
    switchMap(() => {
      const controller = new AbortController();
      return from(runQuery(database, controller.signal)).pipe(
        finalize(() => controller.abort()),
      );
    }),
  );
