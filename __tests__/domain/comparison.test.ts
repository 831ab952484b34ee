import {
  buildComparedReed,
  getAxisDate,
  getRatingPoints,
  NO_SETUP_FILTERS,
  selectBestRated,
  toggleComparedReed,
  type SetupFilters,
} from '@domain/comparison';
import type { Session } from '@domain/records';

import {
  buildHydratedReed,
  buildRatedSessions,
  buildSession,
} from '../support/records';

const compareSessions = (
  sessions: Session[],
  filters: Partial<SetupFilters> = {},
) =>
  buildComparedReed(buildHydratedReed({}, { sessions }), {
    ...NO_SETUP_FILTERS,
    ...filters,
  });

describe('toggleComparedReed', () => {
  it('appends a reed that is not selected', () => {
    expect(toggleComparedReed(['b'], 'a')).toEqual(['b', 'a']);
  });

  it('removes a selected reed', () => {
    expect(toggleComparedReed(['a', 'b', 'c'], 'b')).toEqual(['a', 'c']);
  });

  it('ignores a fifth reed', () => {
    const selectedIds = ['a', 'b', 'c', 'd'];

    expect(toggleComparedReed(selectedIds, 'e')).toEqual(selectedIds);
  });
});

describe('buildComparedReed', () => {
  const sessions = [
    { instrumentId: 'r13', mouthpieceId: 'b40', rating: 5, durationSec: 600 },
    { instrumentId: 'r13', mouthpieceId: 'bd5', rating: 3, durationSec: 300 },
    { instrumentId: 'e11', mouthpieceId: 'b40', rating: 1, durationSec: 120 },
    { instrumentId: 'e11', mouthpieceId: null, rating: null, durationSec: 60 },
  ].map(buildSession);

  it('counts an unrated session in every figure but the average', () => {
    expect(compareSessions(sessions)).toMatchObject({
      averageRating: 3,
      totalDurationSec: 1080,
      sessionCount: 4,
    });
  });

  it.each([
    [{ instrumentId: 'r13' }, 4, 900, 2],
    [{ mouthpieceId: 'b40' }, 3, 720, 2],
    [{ instrumentId: 'r13', mouthpieceId: 'b40' }, 5, 600, 1],
    [{ instrumentId: 'e11', mouthpieceId: 'bd5' }, null, 0, 0],
  ])(
    'narrows every figure to %j',
    (filters, averageRating, totalDurationSec, sessionCount) => {
      expect(compareSessions(sessions, filters)).toMatchObject({
        averageRating,
        totalDurationSec,
        sessionCount,
      });
    },
  );
});

describe('getRatingPoints', () => {
  const sessions = buildRatedSessions([4, null, 2]);

  it('skips the number of an unrated session', () => {
    expect(getRatingPoints(sessions, 'session')).toEqual([
      { x: 1, rating: 4 },
      { x: 3, rating: 2 },
    ]);
  });

  it('uses the start time on the date axis', () => {
    expect(getRatingPoints(sessions, 'date')).toEqual([
      { x: sessions[0].startedAt, rating: 4 },
      { x: sessions[2].startedAt, rating: 2 },
    ]);
  });
});

describe('getAxisDate', () => {
  const startedAt = Date.parse('2027-01-04T23:00Z');
  const reed = compareSessions([
    buildSession({ startedAt, localDate: '2027-01-05' }),
  ]);

  it('keeps the day of a session played in another time zone', () => {
    expect(getAxisDate([reed], startedAt)).toBe('2027-01-05');
  });

  it('uses the current time zone between sessions', () => {
    expect(getAxisDate([reed], startedAt - 1)).toBe('2027-01-04');
  });
});

describe('selectBestRated', () => {
  it.each([
    ['the highest average', [3.5, 4.2, 2.9], [4.2]],
    ['averages that display the same', [4.24, 4.16, 3], [4.24, 4.16]],
    ['nothing when all are equal', [4, 4], []],
    ['nothing when only one reed is rated', [4, null], []],
  ])('selects %s', (_description, averages, expected) => {
    const reeds = averages.map(averageRating => ({
      ...compareSessions([]),
      averageRating,
    }));

    const actual = selectBestRated(reeds).map(reed => reed.averageRating);

    expect(actual).toEqual(expected);
  });
});
