import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { addDays, countDaysBetween } from './calendar';
import type {
  LocalDate,
  Routine,
  RoutineStep,
  Session,
  SessionStep,
} from './records';

const REQUIRED_TARGET_PERCENT = 80;

export type BreakInProgress = {
  routine: Routine;
  /** The next step to play. `stepIndex` is also the number of steps done. */
  step: RoutineStep;
  stepIndex: number;
  stepCount: number;
  dayCount: number;
  /** Both dates are null until the first step counts. */
  lastCountedOn: LocalDate | null;
  dueOn: LocalDate | null;
};

export type BreakInDayStatus = 'due' | 'done' | 'resting';

export const getRequiredDurationSec = (targetDurationSec: number): number =>
  Math.ceil((targetDurationSec * REQUIRED_TARGET_PERCENT) / 100);

const hasRequiredDuration = (session: Session): boolean =>
  session.endedAt !== null &&
  session.targetDurationSec !== null &&
  session.durationSec >= getRequiredDurationSec(session.targetDurationSec);

/** Returns the sessions of one reed that each completed a step, oldest first. */
export const selectCountedSessions = (
  routineId: string,
  sessions: Session[],
): Session[] => {
  const eligibleSessions = sessions.filter(
    session =>
      session.isBreakIn &&
      session.routineId === routineId &&
      hasRequiredDuration(session),
  );
  return uniqBy(sortBy(eligibleSessions, 'startedAt'), 'localDate');
};

/** Returns null once the reed's `sessions` have completed `routine`. */
export const calculateBreakInProgress = (
  routine: Routine,
  sessions: Session[],
): BreakInProgress | null => {
  const { steps } = routine;
  const countedSessions = selectCountedSessions(routine.id, sessions);
  const lastCounted = countedSessions.at(-1);
  const stepIndex = countedSessions.length;

  // The stored count keeps a finished reed finished when its routine grows.
  if (stepIndex >= Math.min(steps.length, lastCounted?.stepCount ?? Infinity)) {
    return null;
  }

  const step = steps[stepIndex];
  const dayGap = lastCounted ? step.day - steps[stepIndex - 1].day : 0;
  return {
    routine,
    step,
    stepIndex,
    stepCount: steps.length,
    dayCount: steps[steps.length - 1].day,
    lastCountedOn: lastCounted?.localDate ?? null,
    dueOn: lastCounted
      ? addDays(lastCounted.localDate, Math.max(1, dayGap))
      : null,
  };
};

export const getBreakInDayStatus = (
  { lastCountedOn, dueOn }: BreakInProgress,
  today: LocalDate,
): BreakInDayStatus => {
  // After a flight west, the last counted day can be later than `today`.
  if (lastCountedOn !== null && lastCountedOn >= today) {
    return 'done';
  }
  return dueOn === null || dueOn <= today ? 'due' : 'resting';
};

/** Returns the step fields of a session; null `progress` gives an ordinary one. */
export const toSessionStep = (
  progress: BreakInProgress | null,
): SessionStep => ({
  isBreakIn: progress !== null,
  routineId: progress?.routine.id ?? null,
  stepIndex: progress?.stepIndex ?? null,
  stepCount: progress?.stepCount ?? null,
  targetDurationSec: progress ? progress.step.minutes * 60 : null,
});

export const formatBreakInProgress = ({
  step,
  dayCount,
  stepIndex,
  stepCount,
}: BreakInProgress): string =>
  `Day ${step.day} of ${dayCount}, step ${stepIndex + 1} of ${stepCount}`;

/** `today`, `tomorrow` or `in 3 days`. A null or past `dueOn` is due today. */
export const formatDueDate = (
  dueOn: LocalDate | null,
  today: LocalDate,
): string => {
  const dayCount = countDaysBetween(today, dueOn ?? today);
  if (dayCount <= 0) {
    return 'today';
  }
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
};
