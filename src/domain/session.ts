import { MAX_SESSION_MINUTES } from './limits';
import type { Session, Timestamp } from './records';

export const STALE_SESSION_HOURS = 6;

const SUGGESTED_DURATION_SEC = 3600;

/** Whole seconds since `startedAt`; zero if the clock was set back past it. */
export const getElapsedSec = (startedAt: Timestamp, now: Timestamp): number =>
  Math.max(0, Math.floor((now - startedAt) / 1000));

export const endSession = (session: Session, now: Timestamp): Session => ({
  ...session,
  endedAt: Math.max(session.startedAt, now),
  durationSec: getElapsedSec(session.startedAt, now),
});

/** A stale session was probably left running, so its end time needs confirming. */
export const isSessionStale = (startedAt: Timestamp, now: Timestamp): boolean =>
  getElapsedSec(startedAt, now) > STALE_SESSION_HOURS * 3600;

/** The initial end time offered for a stale session. */
export const suggestEndTime = (session: Session): Timestamp =>
  session.startedAt +
  (session.targetDurationSec ?? SUGGESTED_DURATION_SEC) * 1000;

/** Returns the message for a duration that is out of range, or null. */
export const getDurationError = (durationSec: number): string | null => {
  if (durationSec <= 0) {
    return 'A session has to end after it starts.';
  }
  return durationSec > MAX_SESSION_MINUTES * 60
    ? `A session can last up to ${MAX_SESSION_MINUTES / 60} hours.`
    : null;
};

const getEndTimeError = (endedAt: Timestamp, now: Timestamp): string | null =>
  endedAt > now ? 'A session can’t end in the future.' : null;

export const getTimingError = (
  startedAt: Timestamp,
  durationSec: number,
  now: Timestamp,
): string | null =>
  getDurationError(durationSec) ??
  getEndTimeError(startedAt + durationSec * 1000, now);

/** Moves `startedAt` back only if the session would otherwise end after `now`. */
export const getCorrectedStart = (
  startedAt: Timestamp,
  durationSec: number,
  now: Timestamp,
): Timestamp => Math.min(startedAt, now - durationSec * 1000);
