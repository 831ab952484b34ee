import { z } from 'zod';

import { MAX_NOTES_LENGTH, MAX_RATING, MIN_RATING } from './limits';
import type { Session, Timestamp } from './records';
import { getDurationError, getTimingError } from './session';
import { createTextSchema } from './text';

const QUARTER_HOUR_MS = 15 * 60_000;

/** A duration as it is typed. A blank field means zero. */
export type DurationText = { minutes: string; seconds: string };

export const toDurationText = (durationSec: number): DurationText => ({
  minutes: String(Math.floor(durationSec / 60)),
  seconds: String(durationSec % 60),
});

const isWholeNumberOrBlank = (text: string): boolean => /^\d*$/.test(text);

const durationSchema = z
  .object({ minutes: z.string().trim(), seconds: z.string().trim() })
  .refine(({ minutes, seconds }) => minutes !== '' || seconds !== '', {
    error: 'Enter how long you played.',
    abort: true,
  })
  .refine(text => Object.values(text).every(isWholeNumberOrBlank), {
    error: 'Use whole numbers, such as 25.',
    abort: true,
  })
  .transform(({ minutes, seconds }) => Number(minutes) * 60 + Number(seconds));

const addDurationIssue = (
  context: z.RefinementCtx,
  message: string | null,
): void => {
  if (message) {
    context.addIssue({ code: 'custom', path: ['durationSec'], message });
  }
};

const ratingSchema = z.int().min(MIN_RATING).max(MAX_RATING).nullable();

export const sessionNotesSchema = createTextSchema(MAX_NOTES_LENGTH);

export const wrapUpSchema = z.object({
  rating: ratingSchema.refine(
    rating => rating !== null,
    'Choose a rating to save this session.',
  ),
  notes: sessionNotesSchema,
  shouldRetire: z.boolean(),
});

export const durationFormSchema = z
  .object({ durationSec: durationSchema })
  .superRefine(({ durationSec }, context) =>
    addDurationIssue(context, getDurationError(durationSec)),
  );

const sessionSchema = z.object({
  startedAt: z.number(),
  durationSec: durationSchema,
  reedId: z.string().min(1, 'Choose a reed.'),
  /** Null when the player has no instrument of the reed's type. */
  instrumentId: z.string().nullable(),
  mouthpieceId: z.string().nullable(),
  isBreakIn: z.boolean(),
  rating: ratingSchema,
  notes: sessionNotesSchema,
});

export type WrapUpValues = z.input<typeof wrapUpSchema>;
export type SessionFormValues = z.input<typeof sessionSchema>;
export type SessionInput = z.output<typeof sessionSchema>;

/**
 * The start and duration of `storedSession` stay valid, so that a session of
 * 0 s, or one timed on a clock that was ahead, can still be rated.
 */
export const createSessionSchema = (
  storedSession: Session | null,
  getNow: () => Timestamp,
): typeof sessionSchema =>
  sessionSchema.superRefine(({ startedAt, durationSec }, context) => {
    const hasTimingChanged =
      startedAt !== storedSession?.startedAt ||
      durationSec !== storedSession.durationSec;
    if (hasTimingChanged) {
      addDurationIssue(
        context,
        getTimingError(startedAt, durationSec, getNow()),
      );
    }
  });

export const toSessionFormValues = (session: Session): SessionFormValues => ({
  reedId: session.reedId,
  startedAt: session.startedAt,
  durationSec: toDurationText(session.durationSec),
  instrumentId: session.instrumentId,
  mouthpieceId: session.mouthpieceId,
  isBreakIn: session.isBreakIn,
  rating: session.rating,
  notes: session.notes,
});

/** A new session starts on the last quarter hour that is an hour before `now`. */
export const buildBlankSessionValues = (
  now: Timestamp,
): Pick<
  SessionFormValues,
  'startedAt' | 'durationSec' | 'rating' | 'notes'
> => ({
  startedAt: now - (now % QUARTER_HOUR_MS) - 4 * QUARTER_HOUR_MS,
  durationSec: { minutes: '', seconds: '' },
  rating: null,
  notes: '',
});
