import type { LocalDate, ReedRecord } from '../../records';
import { normalizeStrength } from '../../reedMake';
import type { ReedReference } from '../columns';
import { RowError } from '../errors';
import { toNameKey } from '../matchKeys';

import { buildImportedReed } from './buildImportedReed';
import type { ImportContext } from './importContext';

/** The fields that tell apart reeds with the same label. */
const DETAIL_FIELDS = ['box', 'brand', 'cut', 'strength'] as const;

type ReedDetails = Record<(typeof DETAIL_FIELDS)[number], string | null>;

/** A detail that either side leaves blank is no conflict. */
export const hasCompatibleDetails = (
  first: ReedDetails,
  second: ReedDetails,
): boolean =>
  DETAIL_FIELDS.every(field => {
    const firstText = first[field];
    const secondText = second[field];
    const toKey = field === 'strength' ? normalizeStrength : toNameKey;
    return !firstText || !secondText || toKey(firstText) === toKey(secondText);
  });

const isInUseOn = (reed: ReedRecord, date: LocalDate): boolean =>
  reed.openedOn <= date && (reed.retiredOn === null || date <= reed.retiredOn);

const selectReed = (
  reedsWithLabel: ReedRecord[],
  reference: ReedReference,
  date: LocalDate,
): ReedRecord | undefined => {
  const candidates = reedsWithLabel.filter(
    reed =>
      reed.instrument === (reference.reedInstrument ?? reed.instrument) &&
      hasCompatibleDetails(reed, reference),
  );
  if (candidates.length <= 1) {
    return candidates[0];
  }
  const reedsInUse = candidates.filter(reed => isInUseOn(reed, date));
  if (reedsInUse.length !== 1) {
    throw new RowError(
      `${candidates.length} reeds are labelled “${reference.label}”. Add a Box or Instrument column to say which.`,
    );
  }
  return reedsInUse[0];
};

/** Once a row says that `reed` is from box A, a row from box B is another reed. */
const mergeReference = (
  reed: ReedRecord,
  reference: ReedReference,
  date: LocalDate,
): void => {
  for (const field of DETAIL_FIELDS) {
    reed[field] ||= reference[field] ?? '';
  }
  reed.notes ||= reference.reedNotes ?? '';
  if (!reference.openedOn && date < reed.openedOn) {
    reed.openedOn = date;
  }
};

/**
 * Finds the reed that `reference` describes, or creates it. Throws `RowError`
 * when `reference` fits several reeds on `date`.
 */
export const resolveReed = (
  reference: ReedReference,
  date: LocalDate,
  context: ImportContext,
): ReedRecord => {
  const { reeds } = context;
  const knownReed = reference.reedId
    ? reeds.recordsById.get(reference.reedId)
    : selectReed(reeds.listByName(reference.label), reference, date);
  const reed =
    knownReed ?? reeds.addRecord(buildImportedReed(reference, context, date));
  mergeReference(reed, reference, date);
  return reed;
};
