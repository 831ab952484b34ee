import { useCallback, useEffect, useState } from 'react';

import uniq from 'lodash/uniq';

import {
  observeLifespans,
  type LifespansByKey,
} from '@database/lifespanQueries';
import { getExpectedLifespan, type ExpectedLifespan } from '@domain/lifespan';
import type { ReedRecord } from '@domain/records';
import { getLifespanKey } from '@domain/reedMake';
import { logError } from '@utils/logError';

import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

/** A lifespan key is JSON, so it never contains a line break. */
const KEY_SEPARATOR = '\n';

export type LifespanLookup = (reed: ReedRecord) => ExpectedLifespan | null;

/** The lookup covers `reeds`, and returns null until their history is read. */
export const useExpectedLifespans = (
  reeds: ReedRecord[],
  maxSampleCount: number = Infinity,
): LifespanLookup => {
  const { database } = useRuntime();
  const retireMaxHours = useAppSelector(state => state.settings.retireMaxHours);
  const [medians, setMedians] = useState<LifespansByKey | null>(null);
  // A string, so that a new array of the same makes keeps the subscription.
  const joinedKeys = uniq(reeds.map(getLifespanKey)).sort().join(KEY_SEPARATOR);

  useEffect(() => {
    if (joinedKeys === '') {
      return;
    }
    const subscription = observeLifespans(
      database,
      joinedKeys.split(KEY_SEPARATOR),
      maxSampleCount,
    ).subscribe({
      next: setMedians,
      error: error => logError('Lifespan query failed', error),
    });
    return () => subscription.unsubscribe();
  }, [database, joinedKeys, maxSampleCount]);

  return useCallback(
    reed =>
      medians &&
      getExpectedLifespan(
        medians[getLifespanKey(reed)] ?? null,
        retireMaxHours,
      ),
    [medians, retireMaxHours],
  );
};
