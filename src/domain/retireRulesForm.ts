import { z } from 'zod';

import { formatInteger } from '@utils/formatNumber';

import {
  MAX_RATING,
  MAX_RETIRE_HOURS,
  MAX_RETIRE_WINDOW,
  MIN_RATING,
} from './limits';
import { parseDecimal } from './text';

const HOURS_MESSAGE = `Enter hours above 0 and up to ${formatInteger(MAX_RETIRE_HOURS)}, or leave it blank.`;

export const retireRulesFormSchema = z.object({
  retireMinRating: z.number().min(MIN_RATING).max(MAX_RATING),
  retireWindow: z.int().min(1).max(MAX_RETIRE_WINDOW),
  retireMaxHours: z
    .string()
    .trim()
    .transform(text => (text === '' ? null : parseDecimal(text)))
    .pipe(
      z
        .number(HOURS_MESSAGE)
        .positive(HOURS_MESSAGE)
        .max(MAX_RETIRE_HOURS, HOURS_MESSAGE)
        .nullable(),
    ),
});
