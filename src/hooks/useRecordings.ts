import { useCallback } from 'react';

import {
  fetchRecordings,
  RECORDING_TABLES,
  type RecordingFilter,
} from '@database/recordings';
import type { Recording } from '@domain/records';

import { useLiveQuery, type QueryState } from './useLiveQuery';

/** Returns the latest first. */
export const useRecordings = ({
  reedId,
  sessionId,
  limit,
}: RecordingFilter): QueryState<Recording[]> =>
  useLiveQuery(
    RECORDING_TABLES,
    useCallback(
      database => fetchRecordings(database, { reedId, sessionId, limit }),
      [reedId, sessionId, limit],
    ),
  );
