import round from 'lodash/round';

import { formatInteger } from '@utils/formatNumber';

import { MAX_RATING, MIN_RATING } from '../../limits';
import type { LocalDate, Timestamp } from '../../records';
import { countCodePoints } from '../../text';

import {
  parseDateTime,
  parseTimeOfDay,
  type DateOrder,
  type DateTime,
} from './parseDate';
import { parseDuration, type ClockUnit } from './parseDuration';

/** How one sheet writes the values that can be read two ways. */
export type SheetFormats = { dateOrder: DateOrder; clockUnit: ClockUnit };

export type CellType<T> = {
  /** Returns null for invalid `text`, which is never blank. */
  parse(text: string, context: SheetFormats & { header: string }): T | null;
  format(value: T): string;
  /** Ends the player's message for invalid text: `Rating “7” …`. */
  errorText: string;
};

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const NUMERIC_RATING = /^(\d)(?:[.,]0+)?\s*(?:\/\s*5|stars?|[★*])?$/i;
const STAR_RATING = /^([★⭐*]+)☆*$/;

export const createTextCell = (maxLength: number): CellType<string> => ({
  parse: text =>
    text.length <= maxLength || countCodePoints(text) <= maxLength
      ? text
      : null,
  format: text => text,
  errorText: `is longer than ${formatInteger(maxLength)} characters`,
});

export const idCell: CellType<string> = {
  parse: text => (UUID.test(text) ? text.toLowerCase() : null),
  format: id => id,
  errorText: 'wasn’t written by Reedwell',
};

export const dateCell: CellType<DateTime> = {
  parse: (text, { dateOrder }) => parseDateTime(text, dateOrder),
  format: ({ localDate }) => localDate,
  errorText: 'isn’t a date such as 2026-03-14 or 14 Mar 2026',
};

/** Holds the day that a reed was retired, or only whether it was. */
export const retirementCell: CellType<LocalDate | boolean> = {
  parse: (text, { dateOrder }) => {
    if (/^(no?|false)$/i.test(text)) {
      return false;
    }
    if (/^(y|yes|true|x)$/i.test(text)) {
      return true;
    }
    return parseDateTime(text, dateOrder)?.localDate ?? null;
  },
  format: String,
  errorText: dateCell.errorText,
};

export const timeOfDayCell: CellType<number> = {
  parse: parseTimeOfDay,
  format: seconds => new Date(seconds * 1000).toISOString().slice(11, 19),
  errorText: 'isn’t a time such as 18:30',
};

export const timestampCell: CellType<Timestamp> = {
  parse: (text, { dateOrder }) =>
    parseDateTime(text, dateOrder)?.timestamp ?? null,
  format: timestamp => new Date(timestamp).toISOString(),
  errorText: 'isn’t a time such as 2026-03-14T18:30:00Z',
};

/** Two decimals of a minute are enough to restore the exact second. */
export const durationCell: CellType<number> = {
  parse: parseDuration,
  format: durationSec => String(round(durationSec / 60, 2)),
  errorText: 'isn’t a length of time such as 45 or 1 h 15 min',
};

export const ratingCell: CellType<number> = {
  parse: text => {
    const rating =
      STAR_RATING.exec(text.replaceAll('\ufe0f', ''))?.[1].length ??
      Number(NUMERIC_RATING.exec(text)?.[1]);
    return rating >= MIN_RATING && rating <= MAX_RATING ? rating : null;
  },
  format: String,
  errorText: `isn’t a whole number from ${MIN_RATING} to ${MAX_RATING}`,
};
