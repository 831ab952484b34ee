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

/** Returns the reeds with a break-in step due on `today`, in label order. */
export const selectDueReeds = (reeds: Reed[], today: LocalDate): Reed[] =>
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
 * Returns those of `reeds` that belong to `lastInstrument`. If it has none, the
 * instrument is that of the most recently played of `reeds`.
 */
export const selectCurrentRotation = (
  reeds: Reed[],
  lastInstrument: ReedInstrument | null,
): Reed[] => {
  const instrument =
    reeds.find(
      reed => lastInstrument && hasSameInstrument(reed, lastInstrument),
    ) ?? maxBy(reeds, reed => reed.lastPlayedAt ?? 0);
  return reeds.filter(
    reed => instrument && hasSameInstrument(reed, instrument),
  );
};

/**
 * Orders the playable `reeds`: due break-in steps, then active reeds by time
 * since their last session, then active reeds with a retire hint.
 */
export const buildRotationQueue = (reeds: Reed[], today: LocalDate): Reed[] => [
  ...selectDueReeds(reeds, today),
  ...sortBy(
    reeds.filter(reed => reed.status === 'active'),
    reed => reed.retireHint !== null,
    reed => reed.lastPlayedAt ?? 0,
  ),
];

/** Skipping past the end of `queue` returns to its start. */
export const selectNextReed = (
  queue: Reed[],
  skipCount: number,
): Reed | null => (queue.length > 0 ? queue[skipCount % queue.length] : null);
