import { useCallback } from 'react';

import { findReed, REED_TABLES } from '@database/reedQueries';
import type { Reed } from '@domain/reed';

import { useLiveQuery, type QueryState } from './useLiveQuery';

/** The data is null once the reed is deleted, here or on another device. */
export const useReed = (reedId: string): QueryState<Reed | null> =>
  useLiveQuery(
    REED_TABLES,
    useCallback(database => findReed(database, reedId), [reedId]),
  );
