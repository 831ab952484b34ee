import orderBy from 'lodash/orderBy';

import { calculateAdjustmentEffect, type AdjustmentEffect } from './adjustment';
import { calculateBreakInProgress, selectCountedSessions } from './breakIn';
import type {
  Adjustment,
  LocalDate,
  RetireReason,
  Routine,
  Session,
} from './records';
import type { Reed } from './reed';

export type HistoryEvent = { id: string } & (
  | { type: 'opened'; date: LocalDate }
  | { type: 'session'; session: Session }
  | { type: 'adjustment'; adjustment: Adjustment; effect: AdjustmentEffect }
  | { type: 'breakInCompleted'; lastSession: Session; routine: Routine }
  | { type: 'retired'; date: LocalDate; reason: RetireReason | null }
);

const getSortKey = (event: HistoryEvent): number => {
  switch (event.type) {
    case 'opened':
      return -Infinity;
    case 'session':
      return event.session.startedAt;
    case 'adjustment':
      return event.adjustment.adjustedAt;
    case 'breakInCompleted':
      return event.lastSession.startedAt + 1;
    case 'retired':
      return Infinity;
  }
};

/** Returns the events of a reed's life, newest first. */
export const buildReedHistory = (
  { openedOn, retiredOn, retireReason, sessions }: Reed,
  adjustments: Adjustment[],
  routine: Routine | null,
): HistoryEvent[] => {
  const events: HistoryEvent[] = [
    { id: 'opened', type: 'opened', date: openedOn },
  ];

  for (const session of sessions) {
    events.push({ id: session.id, type: 'session', session });
  }
  for (const adjustment of adjustments) {
    const effect = calculateAdjustmentEffect(adjustment, sessions);
    events.push({ id: adjustment.id, type: 'adjustment', adjustment, effect });
  }
  if (routine && calculateBreakInProgress(routine, sessions) === null) {
    const [lastSession] = selectCountedSessions(routine.id, sessions).slice(-1);
    events.push({
      id: routine.id,
      type: 'breakInCompleted',
      lastSession,
      routine,
    });
  }
  if (retiredOn !== null) {
    events.push({
      id: 'retired',
      type: 'retired',
      date: retiredOn,
      reason: retireReason,
    });
  }
  return orderBy(events, getSortKey, 'desc');
};
