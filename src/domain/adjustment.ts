import partition from 'lodash/partition';
import { z } from 'zod';

import { MAX_NOTES_LENGTH } from './limits';
import { ADJUSTMENT_TYPES, type Adjustment, type Session } from './records';
import { calculateAverageRating } from './statistics';
import { createTextSchema } from './text';

export const adjustmentFormSchema = z.object({
  type: z.enum(ADJUSTMENT_TYPES),
  adjustedAt: z.int(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
});

export type AdjustmentFormValues = z.infer<typeof adjustmentFormSchema>;

/** Average ratings; null on a side that has no rated session. */
export type AdjustmentEffect = {
  ratingBefore: number | null;
  ratingAfter: number | null;
};

/** A session is rated at its end, so one that spans `adjustment` follows it. */
export const isBeforeAdjustment = (
  { endedAt }: Session,
  adjustment: Adjustment,
): boolean => endedAt !== null && endedAt <= adjustment.adjustedAt;

export const calculateAdjustmentEffect = (
  adjustment: Adjustment,
  sessions: Session[],
): AdjustmentEffect => {
  const [sessionsBefore, sessionsAfter] = partition(sessions, session =>
    isBeforeAdjustment(session, adjustment),
  );
  return {
    ratingBefore: calculateAverageRating(sessionsBefore),
    ratingAfter: calculateAverageRating(sessionsAfter),
  };
};
