import { sum } from 'd3-array';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import {
  calculateMedianLifespan,
  isLifespanSample,
  type MedianLifespan,
} from './lifespan';
import type { ReedRecord, Session } from './records';
import { getMakeKey } from './reedMake';

/** The sums over the sessions of one reed on one mouthpiece. */
export type SessionSubtotal = Pick<Session, 'reedId' | 'mouthpieceId'> & {
  sessionCount: number;
  durationSec: number;
  ratingCount: number;
  ratingSum: number;
};

type Totals = {
  sessionCount: number;
  totalDurationSec: number;
  /** The mean of the rated sessions, or null when none is rated. */
  averageRating: number | null;
};

export type MakeStatistics = Totals & {
  key: string;
  /** The most recently added reed, whose spelling names the make. */
  latestReed: ReedRecord;
  playedReedCount: number;
  lifespan: MedianLifespan | null;
};

export type MouthpieceStatistics = Totals & { mouthpieceId: string };

/** Subtotals of separate batches can be concatenated, in any order. */
export const calculateSubtotals = (sessions: Session[]): SessionSubtotal[] =>
  Object.values(
    groupBy(sessions, session => `${session.reedId}:${session.mouthpieceId}`),
  ).map(group => ({
    reedId: group[0].reedId,
    mouthpieceId: group[0].mouthpieceId,
    sessionCount: group.length,
    durationSec: sum(group, session => session.durationSec),
    ratingCount: group.filter(session => session.rating !== null).length,
    ratingSum: sum(group, session => session.rating),
  }));

const sumSubtotals = (subtotals: SessionSubtotal[]): Totals => {
  const ratingCount = sum(subtotals, subtotal => subtotal.ratingCount);
  const ratingSum = sum(subtotals, subtotal => subtotal.ratingSum);
  return {
    sessionCount: sum(subtotals, subtotal => subtotal.sessionCount),
    totalDurationSec: sum(subtotals, subtotal => subtotal.durationSec),
    averageRating: ratingCount === 0 ? null : ratingSum / ratingCount,
  };
};

/** One entry for each make played: longest lifespan first, then best rated. */
export const calculateMakeStatistics = (
  reeds: ReedRecord[],
  subtotals: SessionSubtotal[],
): MakeStatistics[] => {
  const subtotalsByReedId = groupBy(subtotals, 'reedId');
  const playedReeds = orderBy(
    reeds.filter(reed => reed.id in subtotalsByReedId),
    'createdAt',
    'desc',
  );
  const getDurationSec = (reed: ReedRecord): number =>
    sum(subtotalsByReedId[reed.id], subtotal => subtotal.durationSec);

  const makes = Object.entries(groupBy(playedReeds, getMakeKey)).map(
    ([key, makeReeds]) => ({
      ...sumSubtotals(makeReeds.flatMap(reed => subtotalsByReedId[reed.id])),
      key,
      latestReed: makeReeds[0],
      playedReedCount: makeReeds.length,
      lifespan: calculateMedianLifespan(
        makeReeds.filter(isLifespanSample).map(getDurationSec),
      ),
    }),
  );
  return orderBy(
    makes,
    [make => make.lifespan?.hours ?? 0, make => make.averageRating ?? 0],
    ['desc', 'desc'],
  );
};

/** One entry for each mouthpiece played, best rated first. */
export const calculateMouthpieceStatistics = (
  subtotals: SessionSubtotal[],
): MouthpieceStatistics[] => {
  const subtotalsByMouthpieceId = groupBy(
    subtotals.filter(subtotal => subtotal.mouthpieceId !== null),
    'mouthpieceId',
  );
  const mouthpieces = Object.entries(subtotalsByMouthpieceId).map(
    ([mouthpieceId, group]) => ({ ...sumSubtotals(group), mouthpieceId }),
  );
  return orderBy(
    mouthpieces,
    mouthpiece => mouthpiece.averageRating ?? 0,
    'desc',
  );
};
