import {
  buildPracticeWeeks,
  getCalendarStart,
  summarizeDays,
} from '@domain/practiceCalendar';
import type { Session } from '@domain/records';

import { buildSession } from '../support/records';

const FRIDAY = '2027-01-08';

const buildCurrentWeek = (sessions: Partial<Session>[]) =>
  buildPracticeWeeks(sessions.map(buildSession), FRIDAY)[19];

describe('getCalendarStart', () => {
  it.each([
    ['2027-01-04', '2026-08-24'],
    ['2027-01-10', '2026-08-24'],
    ['2027-01-11', '2026-08-31'],
  ])('starts the calendar of %s on Monday %s', (today, expected) => {
    expect(getCalendarStart(today)).toBe(expected);
  });
});

describe('buildPracticeWeeks', () => {
  it('has 140 distinct days across a daylight saving change', () => {
    setTimeZone('Europe/London');

    const days = buildPracticeWeeks([], FRIDAY).flat();

    expect(new Set(days.map(day => day.date)).size).toBe(140);
    expect(days[139].date).toBe('2027-01-10');
  });

  it('adds up the sessions of each day', () => {
    const week = buildCurrentWeek([
      { localDate: '2027-01-04', durationSec: 600 },
      { localDate: '2027-01-04', durationSec: 300 },
      { localDate: '2027-01-06', durationSec: 60 },
    ]);

    expect(week.map(day => day.durationSec)).toEqual([900, 0, 60, 0, 0, 0, 0]);
  });

  it('keeps a session on its stored day after travel', () => {
    setTimeZone('America/Los_Angeles');

    const [, tuesday] = buildCurrentWeek([
      { startedAt: Date.parse('2027-01-05T01:00Z'), localDate: '2027-01-05' },
    ]);

    expect(tuesday.sessions).toHaveLength(1);
  });

  it('spreads intensities evenly despite one very long day', () => {
    const week = buildCurrentWeek([
      { localDate: '2027-01-04', durationSec: 600 },
      { localDate: '2027-01-05', durationSec: 1200 },
      { localDate: '2027-01-06', durationSec: 1800 },
      { localDate: '2027-01-08', durationSec: 36_000 },
    ]);

    expect(week.map(day => day.intensity)).toEqual([1, 2, 3, 0, 4, 0, 0]);
  });

  it('gives the only day played the full intensity', () => {
    const [monday] = buildCurrentWeek([{ localDate: '2027-01-04' }]);

    expect(monday.intensity).toBe(4);
  });
});

describe('summarizeDays', () => {
  it('counts each day and each reed once', () => {
    const week = buildCurrentWeek([
      { localDate: '2027-01-04', reedId: 'a', durationSec: 600 },
      { localDate: '2027-01-04', reedId: 'b', durationSec: 300 },
      { localDate: '2027-01-07', reedId: 'a', durationSec: 60 },
    ]);

    expect(summarizeDays(week)).toEqual({
      durationSec: 960,
      playedDayCount: 2,
      reedCount: 2,
    });
  });
});
