import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { RetireRules, Session } from './records';
import { calculateAverageRating } from './statistics';

export type RetireHint =
  | {
      type: 'rating';
      ratingCount: number;
      averageRating: number;
      minRating: number;
    }
  | { type: 'hours'; totalHours: number; maxHours: number };

const getRatingHint = (
  sessions: Session[],
  { retireWindow: ratingCount, retireMinRating: minRating }: RetireRules,
): RetireHint | null => {
  const ratedSessions = sessions.filter(session => session.rating !== null);
  if (ratedSessions.length < ratingCount) {
    return null;
  }
  const averageRating = calculateAverageRating(
    sortBy(ratedSessions, 'startedAt').slice(-ratingCount),
  );
  return averageRating !== null && averageRating < minRating
    ? { type: 'rating', ratingCount, averageRating, minRating }
    : null;
};

const getHoursHint = (
  sessions: Session[],
  { retireMaxHours: maxHours }: RetireRules,
): RetireHint | null => {
  const totalHours = sumBy(sessions, 'durationSec') / 3600;
  return maxHours !== null && totalHours > maxHours
    ? { type: 'hours', totalHours, maxHours }
    : null;
};

/** Returns why the reed with these finished `sessions` should retire, if so. */
export const getRetireHint = (
  sessions: Session[],
  rules: RetireRules,
): RetireHint | null => {
  if (sessions.length < rules.retireWindow) {
    return null;
  }
  return getRatingHint(sessions, rules) ?? getHoursHint(sessions, rules);
};
