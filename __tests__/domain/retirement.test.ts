import { getRetireHint } from '@domain/retirement';
import { DEFAULT_SETTINGS } from '@domain/settings';

import { buildRatedSessions } from '../support/records';

describe('the rating rule', () => {
  const getHint = (ratings: (number | null)[]) =>
    getRetireHint(buildRatedSessions(ratings), DEFAULT_SETTINGS);

  it('flags an average below the minimum', () => {
    expect(getHint([2, 2, 3, 2, 2])).toEqual({
      type: 'rating',
      ratingCount: 5,
      averageRating: 2.2,
      minRating: 2.5,
    });
  });

  it('averages only the latest ratings', () => {
    expect(getHint([1, 1, 1, 1, 3, 3, 3, 3, 3])).toBeNull();
  });

  it('needs as many rated sessions as the window', () => {
    expect(getHint([1, 1, 1, 1, null])).toBeNull();
  });

  it('skips unrated sessions inside the window', () => {
    expect(getHint([2, 2, null, 2, 2, 2])).toMatchObject({ averageRating: 2 });
  });

  it('does not flag an average equal to the minimum', () => {
    const rules = { ...DEFAULT_SETTINGS, retireWindow: 2 };

    expect(getRetireHint(buildRatedSessions([2, 3]), rules)).toBeNull();
  });
});

describe('the hours rule', () => {
  const getHint = (sessionCount: number, durationSec: number) =>
    getRetireHint(
      buildRatedSessions(Array(sessionCount).fill(null), { durationSec }),
      { ...DEFAULT_SETTINGS, retireMaxHours: 5 },
    );

  it('flags more hours than the maximum', () => {
    expect(getHint(6, 3600)).toEqual({
      type: 'hours',
      totalHours: 6,
      maxHours: 5,
    });
  });

  it('does not flag hours equal to the maximum', () => {
    expect(getHint(5, 3600)).toBeNull();
  });

  it('does not flag a reed with fewer sessions than the window', () => {
    expect(getHint(4, 36_000)).toBeNull();
  });
});
