import sortBy from 'lodash/sortBy';

import { calculateBreakInProgress, type BreakInProgress } from './breakIn';
import type { ReedRecord, RetireRules, Routine, Session } from './records';
import { getRetireHint, type RetireHint } from './retirement';
import { calculateStatistics, type SessionStatistics } from './statistics';

export const REED_STATUSES = ['breaking_in', 'active', 'retired'] as const;
export type ReedStatus = (typeof REED_STATUSES)[number];

/**
 * A reed with the values that follow from its sessions. They are never stored:
 * a session on one device would otherwise overwrite a reed edit on another.
 */
export type Reed = ReedRecord &
  SessionStatistics & {
    status: ReedStatus;
    /** Null unless `status` is `breaking_in`. */
    breakIn: BreakInProgress | null;
    /** The day and step numbers from 1, or 0 unless the reed is breaking in. */
    breakInDay: number;
    breakInStep: number;
    retireHint: RetireHint | null;
    /** Finished sessions, oldest first. */
    sessions: Session[];
  };

type ReedContext = {
  routine: Routine | undefined;
  sessions: Session[];
  rules: RetireRules;
};

export const buildReed = (
  record: ReedRecord,
  { routine, sessions, rules }: ReedContext,
): Reed => {
  const finishedSessions = sortBy(
    sessions.filter(session => session.endedAt !== null),
    'startedAt',
  );
  const isRetired = record.retiredOn !== null;
  const breakIn =
    routine && !isRetired && !record.isBreakInSkipped
      ? calculateBreakInProgress(routine, finishedSessions)
      : null;
  const statusInRotation = breakIn ? 'breaking_in' : 'active';

  return {
    ...record,
    ...calculateStatistics(finishedSessions),
    status: isRetired ? 'retired' : statusInRotation,
    breakIn,
    breakInDay: breakIn ? breakIn.step.day : 0,
    breakInStep: breakIn ? breakIn.stepIndex + 1 : 0,
    retireHint: isRetired ? null : getRetireHint(finishedSessions, rules),
    sessions: finishedSessions,
  };
};
