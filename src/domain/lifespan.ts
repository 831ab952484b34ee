import { group, median } from 'd3-array';

import type { ReedRecord } from './records';
import { getLifespanKey } from './reedMake';

const MIN_LIFESPAN_SAMPLE_COUNT = 3;

/** Bounds the sessions that an estimate reads, however long the history. */
export const MAX_LIFESPAN_SAMPLE_COUNT = 20;

export type MedianLifespan = { hours: number; sampleCount: number };

export type ExpectedLifespan =
  ({ source: 'median' } & MedianLifespan) | { source: 'limit'; hours: number };

/** A reed that chipped, warped or was lost says nothing about normal wear. */
export const isLifespanSample = ({
  retiredOn,
  retireReason,
}: ReedRecord): boolean =>
  retiredOn !== null && (retireReason === null || retireReason === 'worn_out');

/** Groups by `getLifespanKey` the samples comparable with a reed in rotation. */
export const groupLifespanSamples = (
  reeds: ReedRecord[],
): Map<string, ReedRecord[]> => {
  const keysInRotation = new Set(
    reeds.filter(reed => reed.retiredOn === null).map(getLifespanKey),
  );
  const samplesByKey = group(reeds.filter(isLifespanSample), getLifespanKey);
  return new Map([...samplesByKey].filter(([key]) => keysInRotation.has(key)));
};

/**
 * `totalDurationsSec` holds the playing time of each sample. Reeds that were
 * never played are left out; the result is null when none remains.
 */
export const calculateMedianLifespan = (
  totalDurationsSec: number[],
): MedianLifespan | null => {
  const samples = totalDurationsSec.filter(durationSec => durationSec > 0);
  const medianSec = median(samples);
  return medianSec === undefined
    ? null
    : { hours: medianSec / 3600, sampleCount: samples.length };
};

/** Uses the median if it has enough samples, else `retireMaxHours` if set. */
export const getExpectedLifespan = (
  medianLifespan: MedianLifespan | null,
  retireMaxHours: number | null,
): ExpectedLifespan | null => {
  if (
    medianLifespan &&
    medianLifespan.sampleCount >= MIN_LIFESPAN_SAMPLE_COUNT
  ) {
    return { source: 'median', ...medianLifespan };
  }
  return retireMaxHours === null
    ? null
    : { source: 'limit', hours: retireMaxHours };
};

export const estimateRemainingHours = (
  totalDurationSec: number,
  lifespan: ExpectedLifespan,
): number => Math.max(0, lifespan.hours - totalDurationSec / 3600);

/** From 0 (new, or no expected lifespan) to 1 (at or past it). */
export const calculateUsageRatio = (
  totalDurationSec: number,
  lifespan: ExpectedLifespan | null,
): number =>
  lifespan ? Math.min(1, totalDurationSec / 3600 / lifespan.hours) : 0;
