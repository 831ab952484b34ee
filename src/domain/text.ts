import { z } from 'zod';

import { formatInteger } from '@utils/formatNumber';

// With the `u` flag, this range matches only unpaired surrogates.
const UNPAIRED_SURROGATES = /[\ud800-\udfff]/gu;

const labelCollator = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
});

export const countCodePoints = (text: string): number => [...text].length;

/** Removes what SQLite and PostgreSQL cannot store, and unifies line endings. */
export const sanitizeText = (text: string): string =>
  text
    .replaceAll('\u0000', '')
    .replace(UNPAIRED_SURROGATES, '')
    .replace(/\r\n?/g, '\n');

/** Natural order: `#2` sorts before `#10`. */
export const compareLabels = (first: string, second: string): number =>
  labelCollator.compare(first, second);

/** Trimmed text of at most `maxLength` code points. */
export const createTextSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .overwrite(sanitizeText)
    .trim()
    .refine(
      text => countCodePoints(text) <= maxLength,
      `Use ${formatInteger(maxLength)} characters or fewer.`,
    );

/**
 * Parses `3.5` or `3,5`, with up to two decimals: a third could be a thousands
 * group. Returns NaN for any other text, blank included.
 */
export const parseDecimal = (text: string): number =>
  /^\s*\d*[.,]?\d{1,2}\s*$/.test(text) ? Number(text.replace(',', '.')) : NaN;

/** Typed text that is a whole number from `min` to `max`. */
export const createIntegerSchema = (
  min: number,
  max: number,
): z.ZodType<number, string> => {
  const message = `Enter a whole number from ${min} to ${formatInteger(max)}.`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(min, message).max(max, message));
};
