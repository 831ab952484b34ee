import { useCallback } from 'react';

import type { QueryFunction } from '@database/observeQuery';
import {
  fetchMouthpieceReedIds,
  fetchReedRecords,
  IS_RETIRED,
} from '@database/reedQueries';
import type { ReedRecord, TableName } from '@domain/records';
import { filterReeds, type ReedFilters } from '@domain/reedFilters';
import { useLiveQuery, type QueryState } from '@hooks/useLiveQuery';

import type { ReedGroups } from './reedListItems';
import type { ReedOverview } from './useReedOverview';

const RETIRED_QUERY_TABLES: TableName[] = ['reeds'];
const MOUTHPIECE_QUERY_TABLES: TableName[] = ['sessions'];

const fetchRetiredReeds: QueryFunction<ReedRecord[]> = database =>
  fetchReedRecords(database, IS_RETIRED);

/** Applies `filters`. Retired reeds are read only while `isRetiredVisible`. */
export const useReedGroups = (
  overview: ReedOverview,
  filters: ReedFilters,
  isRetiredVisible: boolean,
): QueryState<ReedGroups> => {
  const { mouthpieceId } = filters;
  const retiredQuery = useLiveQuery(RETIRED_QUERY_TABLES, fetchRetiredReeds, {
    isEnabled: isRetiredVisible,
  });
  const mouthpieceQuery = useLiveQuery(
    MOUTHPIECE_QUERY_TABLES,
    useCallback(
      database => fetchMouthpieceReedIds(database, mouthpieceId),
      [mouthpieceId],
    ),
    { isEnabled: mouthpieceId !== null },
  );

  if (mouthpieceId !== null && mouthpieceQuery.status !== 'ready') {
    return mouthpieceQuery;
  }
  if (isRetiredVisible && retiredQuery.status === 'error') {
    return retiredQuery;
  }

  const reedIds = new Set(
    mouthpieceQuery.status === 'ready' ? mouthpieceQuery.data : [],
  );
  const retiredReeds =
    isRetiredVisible && retiredQuery.status === 'ready'
      ? filterReeds(retiredQuery.data, filters, reedIds)
      : null;
  return {
    status: 'ready',
    data: {
      reedsInRotation: filterReeds(overview.reedsInRotation, filters, reedIds),
      retiredReeds: retiredReeds ?? [],
      retiredCount: retiredReeds?.length ?? overview.retiredCount,
    },
  };
};
