import { formatCount } from '@utils/formatNumber';

import type { Session, Timestamp } from './records';
import type { Reed } from './reed';
import { getStepTargetSec } from './sessionStep';

/** Limited, so that a forgotten timer does not drain the battery. */
const KEEP_AWAKE_OVERTIME_MS = 5 * 60_000;

export type StepAlert = {
  triggerAt: Timestamp;
  keepAwakeUntil: Timestamp;
  title: string;
  message: string;
};

/** Returns null unless the running `session` can complete a break-in step. */
export const planStepAlert = (
  session: Session,
  reed: Reed,
): StepAlert | null => {
  const targetSec = getStepTargetSec(session, reed);
  if (targetSec === null) {
    return null;
  }
  const triggerAt = session.startedAt + targetSec * 1000;
  const target = formatCount(targetSec / 60, 'minute');
  return {
    triggerAt,
    keepAwakeUntil: triggerAt + KEEP_AWAKE_OVERTIME_MS,
    title: `Time to rest ${reed.label}`,
    message: `You’ve reached today’s ${target}.`,
  };
};
