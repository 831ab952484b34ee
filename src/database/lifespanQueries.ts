import { Q, type Database } from '@nozbe/watermelondb';
import chunk from 'lodash/chunk';

import {
  calculateMedianLifespan,
  groupLifespanSamples,
  MAX_LIFESPAN_SAMPLE_COUNT,
  type MedianLifespan,
} from '@domain/lifespan';
import type { ReedRecord } from '@domain/records';
import { waitUnlessAborted } from '@utils/waitUnlessAborted';

import type { QueryFunction } from './observeQuery';
import { DEFERRED_QUERY_DELAY_MS, fetchRecords } from './queries';
import { hydrateReeds } from './reedQueries';

/** Keyed by `getLifespanKey`. */
type MedianLifespans = Map<string, MedianLifespan | null>;

/** Returns the playing time of the first `samples` that were played. */
const fetchSampleDurations = async (
  database: Database,
  samples: ReedRecord[],
): Promise<number[]> => {
  const durationsSec: number[] = [];
  for (const records of chunk(samples, MAX_LIFESPAN_SAMPLE_COUNT)) {
    const reeds = await hydrateReeds(database, records);
    const playedReeds = reeds.filter(reed => reed.totalDurationSec > 0);
    durationsSec.push(...playedReeds.map(reed => reed.totalDurationSec));
    if (durationsSec.length >= MAX_LIFESPAN_SAMPLE_COUNT) {
      break;
    }
  }
  return durationsSec.slice(0, MAX_LIFESPAN_SAMPLE_COUNT);
};

/** For each make in rotation, the median lifespan of its last reeds to retire. */
export const fetchMedianLifespans: QueryFunction<MedianLifespans> = async (
  database,
  signal,
) => {
  await waitUnlessAborted(DEFERRED_QUERY_DELAY_MS, signal);
  const reeds = await fetchRecords(
    database,
    'reeds',
    Q.sortBy('retired_on', Q.desc),
  );
  const lifespans: MedianLifespans = new Map();
  for (const [key, samples] of groupLifespanSamples(reeds)) {
    const durationsSec = await fetchSampleDurations(database, samples);
    lifespans.set(key, calculateMedianLifespan(durationsSec));
  }
  return lifespans;
};
