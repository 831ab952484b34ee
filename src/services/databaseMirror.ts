import type { Action } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { distinctUntilChanged, retry } from 'rxjs';

import { observeQuery, type QueryFunction } from '@database/observeQuery';
import { findRunningSession } from '@database/runningSession';
import { fetchSettings } from '@database/settings';
import type { TableName } from '@domain/records';
import { runningSessionLoaded } from '@store/runningSessionSlice';
import { settingsLoaded } from '@store/settingsSlice';

import type { CoreRuntime } from './runtime';
import type { Unsubscribe } from './types';

const RETRY_DELAY_MS = 1000;

/**
 * Dispatches the result of `runQuery` now, and again whenever a write to
 * `tables` changes it. Resolves once the store holds the first result.
 */
export const mirrorQuery = async <T>(
  { database, store }: CoreRuntime,
  tables: TableName[],
  runQuery: QueryFunction<T>,
  createAction: (result: T) => Action,
): Promise<Unsubscribe> => {
  store.dispatch(createAction(await runQuery(database)));

  const subscription = observeQuery(database, tables, runQuery)
    .pipe(retry({ delay: RETRY_DELAY_MS }), distinctUntilChanged<T>(isEqual))
    .subscribe(result => store.dispatch(createAction(result)));
  return () => subscription.unsubscribe();
};

export const mirrorSettings = (core: CoreRuntime): Promise<Unsubscribe> =>
  mirrorQuery(core, ['settings'], fetchSettings, settingsLoaded);

export const mirrorRunningSession = (core: CoreRuntime): Promise<Unsubscribe> =>
  mirrorQuery(
    core,
    ['sessions', 'reeds'],
    findRunningSession,
    runningSessionLoaded,
  );
