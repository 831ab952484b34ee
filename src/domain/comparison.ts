import { max } from 'd3-array';
import round from 'lodash/round';

import { toLocalDate } from './calendar';
import type { LocalDate, Session, Timestamp } from './records';
import type { Reed } from './reed';
import { calculateStatistics, type SessionStatistics } from './statistics';

export const MIN_COMPARED_REEDS = 2;
export const MAX_COMPARED_REEDS = 4;

/** A null id matches every session. */
export type SetupFilters = {
  instrumentId: string | null;
  mouthpieceId: string | null;
};

export const NO_SETUP_FILTERS: SetupFilters = {
  instrumentId: null,
  mouthpieceId: null,
};

export type ComparisonAxis = 'session' | 'date';

/** A reed's figures over the sessions that match the filters, oldest first. */
export type ComparedReed = Pick<Reed, 'id' | 'label' | 'sessions'> &
  SessionStatistics;

/** Removes `reedId` from `selectedIds`, or appends it if there is room. */
export const toggleComparedReed = (
  selectedIds: string[],
  reedId: string,
): string[] =>
  selectedIds.includes(reedId)
    ? selectedIds.filter(id => id !== reedId)
    : [...selectedIds, reedId].slice(0, MAX_COMPARED_REEDS);

const matchesSetup = (
  session: Session,
  { instrumentId, mouthpieceId }: SetupFilters,
): boolean =>
  (instrumentId === null || session.instrumentId === instrumentId) &&
  (mouthpieceId === null || session.mouthpieceId === mouthpieceId);

export const buildComparedReed = (
  reed: Reed,
  filters: SetupFilters,
): ComparedReed => {
  const sessions = reed.sessions.filter(session =>
    matchesSetup(session, filters),
  );
  return {
    id: reed.id,
    label: reed.label,
    sessions,
    ...calculateStatistics(sessions),
  };
};

/**
 * One point for each rated session. Its `x` is `startedAt`, or the session's
 * number from 1, for which unrated sessions count too.
 */
export const getRatingPoints = (
  sessions: Session[],
  axis: ComparisonAxis,
): { x: number; rating: number }[] =>
  sessions.flatMap(({ rating, startedAt }, index) =>
    rating === null
      ? []
      : { x: axis === 'date' ? startedAt : index + 1, rating },
  );

/** A session keeps the day that it was played on, in any later time zone. */
export const getAxisDate = (
  reeds: ComparedReed[],
  timestamp: Timestamp,
): LocalDate =>
  reeds
    .flatMap(reed => reed.sessions)
    .find(session => session.startedAt === timestamp)?.localDate ??
  toLocalDate(timestamp);

/**
 * Returns the reeds with the highest average as displayed, to one decimal.
 * The result is empty unless another reed has a lower average.
 */
export const selectBestRated = (reeds: ComparedReed[]): ComparedReed[] => {
  const ratedReeds = reeds.filter(reed => reed.averageRating !== null);
  const getAverage = (reed: ComparedReed): number =>
    round(reed.averageRating ?? 0, 1);
  const maxAverage = max(ratedReeds, getAverage);
  const bestReeds = ratedReeds.filter(reed => getAverage(reed) === maxAverage);
  return bestReeds.length < ratedReeds.length ? bestReeds : [];
};
