import { formatInteger } from '@utils/formatNumber';

import { ADJUSTMENT_LABELS, RETIRE_REASON_LABELS } from '../../labels';
import { MAX_NOTES_LENGTH } from '../../limits';
import type { AdjustmentType, RetireReason } from '../../records';
import { countCodePoints } from '../../text';
import { findChoice } from '../cells/choiceCells';
import { RowError } from '../errors';
import { toWordKey } from '../matchKeys';

import { NO_VALUE } from './parseRow';

/** A field with fixed values, which a player's sheet holds as free text. */
type Choices<T extends string> = {
  labels: Record<T, string>;
  patterns: Record<T, RegExp>;
};

export const RETIRE_REASON_CHOICES: Choices<RetireReason> = {
  labels: RETIRE_REASON_LABELS,
  patterns: {
    worn_out: /worn|dead/,
    chipped: /chip|crack|split|broke/,
    warped: /warp/,
    never_good: /nevergood|dud/,
    lost: /^lost$/,
  },
};

export const ADJUSTMENT_CHOICES: Choices<AdjustmentType> = {
  labels: ADJUSTMENT_LABELS,
  patterns: {
    // Keys have no spaces, so `sand` alone would match "rails and tip".
    sanding: /^sand|sand(ed|ing)/,
    scraping: /scrap/,
    clipping: /clip|trim/,
    wire: /wire/,
    other: /^other$/,
  },
};

/**
 * Returns the value that `description` mentions, if any. Unless `description`
 * is only the label of that value, it becomes the first line of `notes`.
 */
export const parseDescription = <T extends string>(
  description: string | null,
  notes: string | null,
  { labels, patterns }: Choices<T>,
): { value: T | null; notes: string } => {
  if (!description || NO_VALUE.test(description)) {
    return { value: null, notes: notes ?? '' };
  }
  const value = findChoice(description, patterns);
  if (value && toWordKey(description) === toWordKey(labels[value])) {
    return { value, notes: notes ?? '' };
  }
  const joinedNotes = notes ? `${description}\n${notes}` : description;
  if (countCodePoints(joinedNotes) > MAX_NOTES_LENGTH) {
    throw new RowError(
      `This row has more than ${formatInteger(MAX_NOTES_LENGTH)} characters of notes.`,
    );
  }
  return { value, notes: joinedNotes };
};
