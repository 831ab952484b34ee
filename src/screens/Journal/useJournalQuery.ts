import { useIsFocused } from '@react-navigation/native';

import type { QueryFunction } from '@database/observeQuery';
import type { TableName } from '@domain/records';
import { useLiveQuery, type QueryState } from '@hooks/useLiveQuery';

const TABLES: TableName[] = ['reeds', 'sessions'];

/** A live query on reeds and sessions that runs only while the tab has focus. */
export const useJournalQuery = <T>(runQuery: QueryFunction<T>): QueryState<T> =>
  useLiveQuery(TABLES, runQuery, { isEnabled: useIsFocused() });
