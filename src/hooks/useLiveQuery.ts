import { useEffect, useState } from 'react';

import { observeQuery, type QueryFunction } from '@database/observeQuery';
import type { TableName } from '@domain/records';
import { logError } from '@utils/logError';

import { useRuntime } from './useRuntime';

export type QueryState<T> =
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  | { status: 'ready'; data: T };

type LiveQueryOptions = {
  /** While false, the query does not run and its last result stays. */
  isEnabled?: boolean;
};

/**
 * Returns the result of `runQuery`, refreshed after each write to `tables`.
 * Both arguments must keep their identity between renders. When `runQuery`
 * changes, the previous result stays until the new one is ready.
 */
export const useLiveQuery = <T>(
  tables: TableName[],
  runQuery: QueryFunction<T>,
  { isEnabled = true }: LiveQueryOptions = {},
): QueryState<T> => {
  const { database } = useRuntime();
  const [state, setState] = useState<QueryState<T>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const retry = (): void => {
      setState({ status: 'loading' });
      setRetryCount(retryCount + 1);
    };
    const subscription = observeQuery(database, tables, runQuery).subscribe({
      next: data => setState({ status: 'ready', data }),
      error: error => {
        logError(`Query on ${tables.join(', ')} failed`, error);
        setState({ status: 'error', retry });
      },
    });
    return () => subscription.unsubscribe();
  }, [database, tables, runQuery, isEnabled, retryCount]);

  return state;
};
