import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { getBreakInDayStatus } from './breakIn';
import { countDaysBetween } from './calendar';
import type { LocalDate, ReedRecord } from './records';
import type { Reed } from './reed';
import { compareLabels } from './text';

export type ReedInstrument = Pick<ReedRecord, 'instrument' | 'instrumentId'>;

/** Reeds assigned to one instrument rotate apart from the rest of its type. */
export const getInstrumentKey = (reed: ReedInstrument): string =>
  `${reed.instrument}:${reed.instrumentId}`;

const hasSameInstrument = (
  first: ReedInstrument,
  second: ReedInstrument,
): boolean => getInstrumentKey(first) === getInstrumentKey(second);

/** Returns null for a reed without sessions. */
export const countDaysSinceLastSession = (
  { lastPlayedOn }: Reed,
  today: LocalDate,
): number | null =>
  lastPlayedOn === null
    ? null
    : Math.max(0, countDaysBetween(lastPlayedOn, today));

const selectDueReeds = (reeds: Reed[], today: LocalDate): Reed[] =>
  reeds
    .filter(
      ({ breakIn }) => breakIn && getBreakInDayStatus(breakIn, today) === 'due',
    )
    .sort((first, second) => compareLabels(first.label, second.label));

/**
 * Returns the due reed of the same instrument that follows `currentReed` in
 * label order, wrapping around to the first.
 */
export const selectNextDueReed = (
  reeds: Reed[],
  currentReed: ReedRecord,
  today: LocalDate,
): Reed | null => {
  const dueReeds = selectDueReeds(reeds, today).filter(
    reed => reed.id !== currentReed.id && hasSameInstrument(reed, currentReed),
  );
  return (
    dueReeds.find(reed => compareLabels(reed.label, currentReed.label) > 0) ??
    dueReeds.at(0) ??
    null
  );
};

/**
 * Orders the playable reeds of one instrument: due break-in steps, then active
 * reeds by time since their last session, then those with a retire hint.
 *
 * The instrument is `lastInstrument` if it has one of `reeds`, and otherwise
 * that of the most recently played of `reeds`.
 */
export const buildRotationQueue = (
  reeds: Reed[],
  lastInstrument: ReedInstrument | null,
  today: LocalDate,
): Reed[] => {
  const instrument =
    reeds.find(
      reed => lastInstrument && hasSameInstrument(reed, lastInstrument),
    ) ?? maxBy(reeds, reed => reed.lastPlayedAt ?? 0);
  const candidates = reeds.filter(
    reed => instrument && hasSameInstrument(reed, instrument),
  );
  const activeReeds = sortBy(
    candidates.filter(reed => reed.status === 'active'),
    reed => reed.retireHint !== null,
    reed => reed.lastPlayedAt ?? 0,
  );
  return [...selectDueReeds(candidates, today), ...activeReeds];
};

/** Skipping past the end of `queue` returns to its start. */
export const selectNextReed = (
  queue: Reed[],
  skipCount: number,
): Reed | null => (queue.length > 0 ? queue[skipCount % queue.length] : null);
