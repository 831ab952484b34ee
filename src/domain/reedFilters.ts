import deburr from 'lodash/deburr';

import type { Mouthpiece, ReedRecord } from './records';
import type { ReedStatus } from './reed';
import { normalizeName } from './reedMake';
import { getInstrumentKey } from './rotation';

export type ReedFilters = {
  /** An instrument type, or a narrower key from `getInstrumentKey`. */
  instrument: string | null;
  mouthpieceId: string | null;
  status: ReedStatus | null;
  searchText: string;
};

export const NO_REED_FILTERS: ReedFilters = {
  instrument: null,
  mouthpieceId: null,
  status: null,
  searchText: '',
};

/** Clears `mouthpieceId` once it is no longer one of `mouthpieces`. */
export const clearDeletedMouthpiece = (
  filters: ReedFilters,
  mouthpieces: Mouthpiece[],
): ReedFilters =>
  mouthpieces.some(({ id }) => id === filters.mouthpieceId)
    ? filters
    : { ...filters, mouthpieceId: null };

const normalizeSearchText = (text: string): string =>
  deburr(normalizeName(text)).replaceAll('#', '');

/** Matches the label, make or box, ignoring case, accents, spaces and `#`. */
export const searchReeds = <T extends ReedRecord>(
  reeds: T[],
  searchText: string,
): T[] => {
  const term = normalizeSearchText(searchText);
  if (term === '') {
    return reeds;
  }
  return reeds.filter(({ label, brand, cut, strength, box }) =>
    [label, brand + cut + strength, box].some(text =>
      normalizeSearchText(text).includes(term),
    ),
  );
};

export const matchesInstrument = (
  reed: ReedRecord,
  instrument: ReedFilters['instrument'],
): boolean =>
  [null, reed.instrument, getInstrumentKey(reed)].includes(instrument);

/**
 * Applies every filter but `status`, which selects groups instead.
 * `mouthpieceReedIds` holds the reeds played on `mouthpieceId`.
 */
export const filterReeds = <T extends ReedRecord>(
  reeds: T[],
  { instrument, mouthpieceId, searchText }: ReedFilters,
  mouthpieceReedIds: ReadonlySet<string>,
): T[] =>
  searchReeds(reeds, searchText)
    .filter(reed => mouthpieceId === null || mouthpieceReedIds.has(reed.id))
    .filter(reed => matchesInstrument(reed, instrument));
