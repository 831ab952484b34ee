import pick from 'lodash/pick';
import { z } from 'zod';

import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './limits';
import { INSTRUMENT_TYPES, type LocalDate, type ReedRecord } from './records';
import {
  buildBatchLabels,
  DEFAULT_BATCH_SIZE,
  MAX_BATCH_SIZE,
  MIN_BATCH_SIZE,
  suggestNextLabel,
} from './reedBatch';
import type { ReedInstrument } from './rotation';
import { countCodePoints, createTextSchema, sanitizeText } from './text';

const EDITABLE_FIELD_NAMES = [
  'label',
  'instrument',
  'instrumentId',
  'brand',
  'cut',
  'strength',
  'box',
  'openedOn',
  'routineId',
  'notes',
] as const;

export type EditableReedFields = Pick<
  ReedRecord,
  (typeof EDITABLE_FIELD_NAMES)[number]
>;

// A field that one mode hides is a plain value here, so that it cannot block Save.
const baseSchema = z.object({
  label: z.string(),
  batchName: z.string(),
  batchSize: z.int().min(MIN_BATCH_SIZE).max(MAX_BATCH_SIZE),
  instrument: z.enum(INSTRUMENT_TYPES),
  instrumentId: z.string().nullable(),
  brand: createTextSchema(MAX_NAME_LENGTH),
  cut: createTextSchema(MAX_NAME_LENGTH),
  strength: createTextSchema(MAX_NAME_LENGTH),
  box: z.string(),
  openedOn: z.iso.date(),
  routineId: z.string().nullable(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
});

export const reedNotesSchema = baseSchema.pick({ notes: true });

export type ReedFormValues = z.infer<typeof baseSchema> & {
  mode: 'single' | 'batch';
};

/** `existingLabels` decide a batch's numbers, and so the length of its labels. */
export const createReedFormSchema = (
  existingLabels: string[],
): z.ZodType<ReedFormValues, ReedFormValues> =>
  z.discriminatedUnion('mode', [
    baseSchema.extend({
      mode: z.literal('single'),
      label: createTextSchema(MAX_LABEL_LENGTH).min(
        1,
        'Give the reed a label.',
      ),
      box: createTextSchema(MAX_NAME_LENGTH),
    }),
    baseSchema
      .extend({
        mode: z.literal('batch'),
        batchName: z
          .string()
          .overwrite(sanitizeText)
          .trim()
          .min(1, 'Give the box a name.'),
      })
      .refine(
        ({ batchName, batchSize }) =>
          buildBatchLabels(batchName, batchSize, existingLabels).every(
            label => countCodePoints(label) <= MAX_LABEL_LENGTH,
          ),
        {
          path: ['batchName'],
          error: `Use a shorter name: with its number, a label can have ${MAX_LABEL_LENGTH} characters.`,
        },
      ),
  ]);

export const toReedFormValues = (reed: EditableReedFields): ReedFormValues => ({
  ...pick(reed, EDITABLE_FIELD_NAMES),
  mode: 'single',
  batchName: '',
  batchSize: DEFAULT_BATCH_SIZE,
});

export const buildBlankReed = (
  today: LocalDate,
  latestReed: ReedInstrument | undefined,
): EditableReedFields => ({
  label: '',
  instrument: latestReed?.instrument ?? 'clarinet',
  instrumentId: latestReed?.instrumentId ?? null,
  brand: '',
  cut: '',
  strength: '',
  box: '',
  openedOn: today,
  routineId: null,
  notes: '',
});

export const buildReedFromTemplate = (
  template: ReedRecord,
  today: LocalDate,
  existingLabels: string[],
): EditableReedFields => ({
  ...pick(template, EDITABLE_FIELD_NAMES),
  label: suggestNextLabel(template.label, existingLabels),
  openedOn: today,
  notes: '',
});

/** Returns the fields of each reed that validated `values` describe. */
export const toReedFields = (
  values: ReedFormValues,
  existingLabels: string[],
): EditableReedFields[] => {
  const { mode, batchName, batchSize } = values;
  const fields = pick(values, EDITABLE_FIELD_NAMES);
  if (mode === 'single') {
    return [fields];
  }
  return buildBatchLabels(batchName, batchSize, existingLabels).map(label => ({
    ...fields,
    label,
    box: batchName,
  }));
};
