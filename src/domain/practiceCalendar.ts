import { range, sum } from 'd3-array';
import { scaleQuantile } from 'd3-scale';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import uniqBy from 'lodash/uniqBy';
import moment from 'moment';

import { addDays } from './calendar';
import type { LocalDate, Session } from './records';

const CALENDAR_WEEK_COUNT = 20;
export const INTENSITY_LEVELS = [1, 2, 3, 4];

const DAYS_PER_WEEK = 7;

export type PracticeDay = {
  date: LocalDate;
  sessions: Session[];
  durationSec: number;
  /** The quartile of `durationSec` among the days played, or 0 if unplayed. */
  intensity: number;
};

export type PracticeSummary = {
  durationSec: number;
  playedDayCount: number;
  reedCount: number;
};

/** Returns the Monday on which the calendar that contains `today` starts. */
export const getCalendarStart = (today: LocalDate): LocalDate => {
  const daysSinceMonday = moment.utc(today).isoWeekday() - 1;
  const earlierDayCount = (CALENDAR_WEEK_COUNT - 1) * DAYS_PER_WEEK;
  return addDays(today, -daysSinceMonday - earlierDayCount);
};

/** Returns weeks from Monday to Sunday, oldest first; the last has `today`. */
export const buildPracticeWeeks = (
  sessions: Session[],
  today: LocalDate,
): PracticeDay[][] => {
  const startDate = getCalendarStart(today);
  const sessionsByDate = groupBy(sessions, 'localDate');
  const durationsByDate = mapValues(sessionsByDate, daySessions =>
    sum(daySessions, session => session.durationSec),
  );
  // Quartiles suit a beginner and a professional, and ignore one long day.
  const getIntensity = scaleQuantile(
    Object.values(durationsByDate),
    INTENSITY_LEVELS,
  );

  const days = range(CALENDAR_WEEK_COUNT * DAYS_PER_WEEK).map(dayIndex => {
    const date = addDays(startDate, dayIndex);
    const durationSec = durationsByDate[date] ?? 0;
    return {
      date,
      sessions: sessionsByDate[date] ?? [],
      durationSec,
      intensity: date in sessionsByDate ? getIntensity(durationSec) : 0,
    };
  });
  return chunk(days, DAYS_PER_WEEK);
};

export const summarizeDays = (days: PracticeDay[]): PracticeSummary => ({
  durationSec: sum(days, day => day.durationSec),
  playedDayCount: days.filter(day => day.sessions.length > 0).length,
  reedCount: uniqBy(
    days.flatMap(day => day.sessions),
    'reedId',
  ).length,
});
