import { z } from 'zod';

// With the `u` flag, this range matches only unpaired surrogates.
const UNPAIRED_SURROGATES = /[\ud800-\udfff]/gu;

const labelCollator = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
});

export const countCodePoints = (text: string): number => [...text].length;

/** Removes the characters that SQLite and PostgreSQL cannot store as text. */
export const sanitizeText = (text: string): string =>
  text.replaceAll('\u0000', '').replace(UNPAIRED_SURROGATES, '');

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
      `Use ${maxLength.toLocaleString('en')} characters or fewer.`,
    );

/** Parses `3.5` or `3,5`. Returns NaN for any other text, blank included. */
export const parseDecimal = (text: string): number =>
  /^\s*\d*[.,]?\d+\s*$/.test(text) ? Number(text.replace(',', '.')) : NaN;
