import { Q, type Database } from '@nozbe/watermelondb';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import {
  debounceTime,
  distinctUntilChanged,
  filter,
  startWith,
  switchMap,
  type Observable,
} from 'rxjs';

import {
  calculateMedianLifespan,
  isLifespanSample,
  type MedianLifespan,
} from '@domain/lifespan';
import { getLifespanKey } from '@domain/reedMake';

import type { ReedChildModel } from './models';
import { fetchRecords } from './queries';
import { IS_RETIRED } from './reedQueries';

/** Lets a screen render first, and merges the transactions of one restore. */
const CALCULATION_DELAY_MS = 250;

/** Bounds the rows that one query parses, so that touches stay responsive. */
const REEDS_PER_QUERY = 50;

/** Indexed by `getLifespanKey`. */
export type LifespansByKey = Partial<Record<string, MedianLifespan | null>>;

type SampleIdsByKey = Record<string, string[]>;

const fetchSampleIds = async (
  database: Database,
  lifespanKeys: string[],
  maxSampleCount: number,
): Promise<SampleIdsByKey> => {
  const retiredReeds = await fetchRecords(
    database,
    'reeds',
    IS_RETIRED,
    Q.sortBy('retired_on', Q.desc),
  );
  const samplesByKey = groupBy(
    retiredReeds.filter(isLifespanSample),
    getLifespanKey,
  );
  return Object.fromEntries(
    lifespanKeys.map(key => [
      key,
      (samplesByKey[key] ?? [])
        .slice(0, maxSampleCount)
        .map(reed => reed.id)
        .sort(),
    ]),
  );
};

const fetchLifespans = async (
  database: Database,
  sampleIdsByKey: SampleIdsByKey,
): Promise<LifespansByKey> => {
  const durationsByReedId = new Map<string, number>();
  const getDurationSec = (reedId: string): number =>
    durationsByReedId.get(reedId) ?? 0;

  for (const ids of chunk(
    Object.values(sampleIdsByKey).flat(),
    REEDS_PER_QUERY,
  )) {
    const sessions = await fetchRecords(
      database,
      'sessions',
      Q.where('reed_id', Q.oneOf(ids)),
    );
    for (const { reedId, durationSec } of sessions) {
      durationsByReedId.set(reedId, getDurationSec(reedId) + durationSec);
    }
  }
  return mapValues(sampleIdsByKey, ids =>
    calculateMedianLifespan(ids.map(getDurationSec)),
  );
};

const observeSampleSessions = (
  database: Database,
  sampleIdsByKey: SampleIdsByKey,
): Observable<unknown> => {
  const sampleIds = new Set(Object.values(sampleIdsByKey).flat());
  return database
    .get<ReedChildModel>('sessions')
    .changes.pipe(
      filter(changes =>
        changes.some(({ record }) => sampleIds.has(record.reedId)),
      ),
    );
};

/**
 * Emits, for each of `lifespanKeys`, the median lifespan of the last
 * `maxSampleCount` comparable reeds to retire. It recalculates only when those
 * reeds or their sessions change, never for a session on a reed in rotation.
 */
export const observeLifespans = (
  database: Database,
  lifespanKeys: string[],
  maxSampleCount: number,
): Observable<LifespansByKey> =>
  database.withChangesForTables(['reeds']).pipe(
    debounceTime(CALCULATION_DELAY_MS),
    switchMap(() => fetchSampleIds(database, lifespanKeys, maxSampleCount)),
    distinctUntilChanged<SampleIdsByKey>(isEqual),
    switchMap(sampleIdsByKey =>
      observeSampleSessions(database, sampleIdsByKey).pipe(
        debounceTime(CALCULATION_DELAY_MS),
        startWith(null),
        switchMap(() => fetchLifespans(database, sampleIdsByKey)),
      ),
    ),
  );
