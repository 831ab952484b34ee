import maxBy from 'lodash/maxBy';
import moment from 'moment';

import { summarizeDays, type PracticeDay } from '@domain/practiceCalendar';
import type { LocalDate } from '@domain/records';
import { formatDate } from '@utils/formatDate';
import { formatDuration } from '@utils/formatDuration';

/** `Playing time by day. Monday: 30 min. Friday: 1 h.` */
export const describeWeek = (days: PracticeDay[]): string => {
  const sentences = days
    .filter(day => day.sessions.length > 0)
    .map(
      ({ date, durationSec }) =>
        `${moment.utc(date).format('dddd')}: ${formatDuration(durationSec)}.`,
    );
  return `Playing time by day. ${sentences.join(' ') || 'No sessions.'}`;
};

export const describeCalendar = (
  weeks: PracticeDay[][],
  today: LocalDate,
): string => {
  const playedWeeks = weeks
    .map(days => ({ ...summarizeDays(days), startDate: days[0].date }))
    .filter(week => week.playedDayCount > 0);
  const longestWeek = maxBy(playedWeeks, 'durationSec');
  if (!longestWeek) {
    return 'Practice calendar. No sessions.';
  }
  return [
    'Practice calendar.',
    `You played in ${playedWeeks.length} of ${weeks.length} weeks,`,
    `most in the week of ${formatDate(longestWeek.startDate, today)}:`,
    `${formatDuration(longestWeek.durationSec)}.`,
  ].join(' ');
};
