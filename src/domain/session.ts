import type { Session, Timestamp } from './records';

/** Whole seconds since `startedAt`; zero if the clock was set back past it. */
export const getElapsedSec = (startedAt: Timestamp, now: Timestamp): number =>
  Math.max(0, Math.floor((now - startedAt) / 1000));

export const endSession = (session: Session, now: Timestamp): Session => ({
  ...session,
  endedAt: Math.max(session.startedAt, now),
  durationSec: getElapsedSec(session.startedAt, now),
});
