import type { Database } from '@nozbe/watermelondb';
import { debounce, switchMap, type Observable } from 'rxjs';

import type { TableName } from '@domain/records';

export type QueryFunction<T> = (database: Database) => Promise<T>;

/** Emits the result of `runQuery`, and again after each write to `tables`. */
export const observeQuery = <T>(
  database: Database,
  tables: TableName[],
  runQuery: QueryFunction<T>,
): Observable<T> =>
  database.withChangesForTables(tables).pipe(
    // A transaction emits once for each table; query once for all of them.
    debounce(() => Promise.resolve()),
    switchMap(() => runQuery(database)),
  );
