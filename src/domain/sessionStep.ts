import pick from 'lodash/pick';

import { formatCount } from '@utils/formatNumber';

import {
  calculateBreakInProgress,
  formatDueDate,
  getRequiredDurationSec,
  selectCountedSessions,
  toSessionStep,
  type BreakInProgress,
} from './breakIn';
import type {
  LocalDate,
  Routine,
  Session,
  SessionStep,
  Timestamp,
} from './records';
import type { Reed } from './reed';

export type StepOutcome =
  | { type: 'counted'; stepNumber: number }
  | { type: 'dayAlreadyCounted' }
  | { type: 'tooShort'; requiredDurationSec: number };

const hasLeftRoutine = (reed: Reed): boolean =>
  reed.isBreakInSkipped || reed.status === 'retired';

/** True when another session completed a step on the day of `session`. */
export const isDayAlreadyCounted = (session: Session, reed: Reed): boolean =>
  reed.routineId !== null &&
  selectCountedSessions(reed.routineId, reed.sessions).some(
    ({ id, localDate }) => id !== session.id && localDate === session.localDate,
  );

/** Returns the target of a running `session`, or null if it cannot count. */
export const getStepTargetSec = (
  session: Session,
  reed: Reed,
): number | null =>
  session.routineId === reed.breakIn?.routine.id &&
  !isDayAlreadyCounted(session, reed)
    ? session.targetDurationSec
    : null;

/** Returns null unless the finished `session` is on the routine of `reed`. */
export const getStepOutcome = (
  session: Session,
  reed: Reed,
): StepOutcome | null => {
  const { routineId, targetDurationSec } = session;
  const isOnRoutine = routineId === reed.routineId && !hasLeftRoutine(reed);
  if (!routineId || !targetDurationSec || !isOnRoutine) {
    return null;
  }
  const countedIndex = selectCountedSessions(
    routineId,
    reed.sessions,
  ).findIndex(({ id }) => id === session.id);
  if (countedIndex >= 0) {
    return { type: 'counted', stepNumber: countedIndex + 1 };
  }
  if (isDayAlreadyCounted(session, reed)) {
    return { type: 'dayAlreadyCounted' };
  }
  return {
    type: 'tooShort',
    requiredDurationSec: getRequiredDurationSec(targetDurationSec),
  };
};

export type StepContext = {
  reed: Reed;
  routine: Routine | null;
  startedAt: Timestamp;
  /** The session being edited, or null for a new one. */
  storedSession: Session | null;
};

/**
 * Returns the step that an added or edited session has if it is marked as
 * break-in. `isBreakIn` is false when the reed had no step at `startedAt`.
 */
export const resolveSessionStep = ({
  reed,
  routine,
  startedAt,
  storedSession,
}: StepContext): SessionStep => {
  const hasStoredStep =
    storedSession?.isBreakIn === true && storedSession.reedId === reed.id;
  if (hasStoredStep && storedSession.startedAt === startedAt) {
    return pick(storedSession, [
      'isBreakIn',
      'routineId',
      'stepIndex',
      'stepCount',
      'targetDurationSec',
    ]);
  }

  if (!routine || (hasLeftRoutine(reed) && !hasStoredStep)) {
    return toSessionStep(null);
  }
  const earlierSessions = reed.sessions.filter(
    session =>
      session.startedAt < startedAt && session.id !== storedSession?.id,
  );
  return toSessionStep(calculateBreakInProgress(routine, earlierSessions));
};

/** `Next: 15 minutes, tomorrow` */
export const describeNextStep = (
  { step, dueOn }: BreakInProgress,
  today: LocalDate,
): string =>
  `Next: ${formatCount(step.minutes, 'minute')}, ${formatDueDate(dueOn, today)}`;
