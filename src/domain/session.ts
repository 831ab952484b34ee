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

/** The fields that give a session starting at `startedAt` a new duration. */
export const toDurationFields = (
  startedAt: Timestamp,
  durationSec: number,
): Pick<Session, 'durationSec' | 'endedAt'> => ({
  durationSec,
  endedAt: startedAt + durationSec * 1000,
});

/** A stale session was probably left running, so its end time needs confirming. */
export const isSessionStale = (startedAt: Timestamp, now: Timestamp): boolean =>
  getElapsedSec(startedAt, now) > STALE_SESSION_HOURS * 3600;

/** The initial end time offered for a stale session. */
export const suggestEndTime = (session: Session): Timestamp =>
  session.startedAt +
  (session.targetDurationSec ?? SUGGESTED_DURATION_SEC) * 1000;

/** Returns the message for a duration that cannot be stored, or null. */
export const getDurationError = (
  startedAt: Timestamp,
  durationSec: number,
  now: Timestamp,
): string | null => {
  if (durationSec <= 0) {
    return 'A session has to end after it starts.';
  }
  if (durationSec > MAX_SESSION_MINUTES * 60) {
    return `A session can last up to ${MAX_SESSION_MINUTES / 60} hours.`;
  }
  return startedAt + durationSec * 1000 > now
    ? 'A session can’t end in the future.'
    : null;
};
