import { mean, sum } from 'd3-array';
import maxBy from 'lodash/maxBy';

import type { LocalDate, Session, Timestamp } from './records';

export type SessionStatistics = {
  sessionCount: number;
  totalDurationSec: number;
  /** The mean of the rated sessions, or null when none is rated. */
  averageRating: number | null;
  lastPlayedAt: Timestamp | null;
  lastPlayedOn: LocalDate | null;
};

export const calculateAverageRating = (sessions: Session[]): number | null =>
  mean(sessions, session => session.rating) ?? null;

export const calculateStatistics = (sessions: Session[]): SessionStatistics => {
  const lastSession = maxBy(sessions, 'startedAt');
  return {
    sessionCount: sessions.length,
    totalDurationSec: sum(sessions, session => session.durationSec),
    averageRating: calculateAverageRating(sessions),
    lastPlayedAt: lastSession?.startedAt ?? null,
    lastPlayedOn: lastSession?.localDate ?? null,
  };
};
