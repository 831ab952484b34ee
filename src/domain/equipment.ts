import { z } from 'zod';

import { MAX_NAME_LENGTH } from './limits';
import { INSTRUMENT_TYPES } from './records';
import { createTextSchema } from './text';

const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.');

export const instrumentFormSchema = z.object({
  name: nameSchema,
  type: z.enum(INSTRUMENT_TYPES),
});

export const mouthpieceFormSchema = z.object({ name: nameSchema });
