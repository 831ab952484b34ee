import { useCallback, useMemo } from 'react';

import { findRecord } from '@database/queries';
import type { RecordByTable, TableName } from '@domain/records';

import { useLiveQuery, type QueryState } from './useLiveQuery';

/** The data is null without an `id`, and once the record is deleted. */
export const useRecord = <T extends TableName>(
  table: T,
  id: string | undefined,
): QueryState<RecordByTable[T] | null> =>
  useLiveQuery(
    useMemo(() => [table], [table]),
    useCallback(
      async database => (id ? findRecord(database, table, id) : null),
      [table, id],
    ),
  );
