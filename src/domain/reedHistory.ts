import orderBy from 'lodash/orderBy';

import { calculateAdjustmentEffect, type AdjustmentEffect } from './adjustment';
import type { Adjustment, LocalDate, RetireReason, Session } from './records';
import type { Reed } from './reed';

export type HistoryEvent = { id: string } & (
  | { type: 'opened'; date: LocalDate }
  | { type: 'session'; session: Session }
  | { type: 'adjustment'; adjustment: Adjustment; effect: AdjustmentEffect }
  | { type: 'retired'; date: LocalDate; reason: RetireReason | null }
);

/** Returns the events of a reed's life, newest first. */
export const buildReedHistory = (
  { openedOn, retiredOn, retireReason, sessions }: Reed,
  adjustments: Adjustment[],
): HistoryEvent[] => {
  const sessionEvents = sessions.map(session => ({
    id: session.id,
    type: 'session' as const,
    session,
  }));
  const adjustmentEvents = adjustments.map(adjustment => ({
    id: adjustment.id,
    type: 'adjustment' as const,
    adjustment,
    effect: calculateAdjustmentEffect(adjustment, sessions),
  }));
  const events: HistoryEvent[] = orderBy(
    [...sessionEvents, ...adjustmentEvents],
    event =>
      event.type === 'session'
        ? event.session.startedAt
        : event.adjustment.adjustedAt,
    'desc',
  );

  if (retiredOn !== null) {
    events.unshift({
      id: 'retired',
      type: 'retired',
      date: retiredOn,
      reason: retireReason,
    });
  }
  return [...events, { id: 'opened', type: 'opened', date: openedOn }];
};
