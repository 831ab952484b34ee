import {
  calculateMakeStatistics,
  calculateMouthpieceStatistics,
  calculateSubtotals,
} from '@domain/historyStatistics';
import type { ReedRecord, Session } from '@domain/records';

import {
  buildRatedSessions,
  buildReedRecord,
  buildSession,
} from '../support/records';

const RETIRED = { retiredOn: '2027-01-05' };

type ReedExample = Partial<ReedRecord> & {
  hours?: number;
  ratings?: (number | null)[];
};

const calculateMakes = (examples: ReedExample[]) => {
  const histories = examples.map(({ hours = 1, ratings = [4], ...fields }) => {
    const reed = buildReedRecord(fields);
    const durationSec = (hours * 3600) / ratings.length;
    return {
      reed,
      sessions: buildRatedSessions(ratings, { reedId: reed.id, durationSec }),
    };
  });
  return calculateMakeStatistics(
    histories.map(history => history.reed),
    calculateSubtotals(histories.flatMap(history => history.sessions)),
  );
};

describe('calculateMakeStatistics', () => {
  it('groups the spellings of one brand, cut and strength', () => {
    const makes = calculateMakes([
      { brand: 'Vandoren', cut: 'V12', strength: '3.5' },
      { brand: 'vandoren', cut: 'v 12', strength: '3,5' },
      { brand: 'VANDOREN', cut: 'V12', strength: '3 ½' },
    ]);

    expect(makes).toMatchObject([{ playedReedCount: 3 }]);
  });

  it.each<ReedExample>([{ strength: '4' }, { instrument: 'alto_sax' }])(
    'separates a reed with %j',
    example => {
      expect(calculateMakes([{}, example])).toHaveLength(2);
    },
  );

  it('names a make as its latest reed spells it', () => {
    const [make] = calculateMakes([
      { brand: 'vandoren', createdAt: 1 },
      { brand: 'Vandoren', createdAt: 2 },
    ]);

    expect(make.latestReed.brand).toBe('Vandoren');
  });

  it('takes the median over reeds worn out or retired without a reason', () => {
    const [make] = calculateMakes([
      { ...RETIRED, hours: 10, retireReason: 'worn_out' },
      { ...RETIRED, hours: 12, ratings: [4, 3] },
      { ...RETIRED, hours: 50 },
      { ...RETIRED, hours: 1, retireReason: 'chipped' },
      { hours: 2 },
    ]);

    expect(make.lifespan).toEqual({ hours: 12, sampleCount: 3 });
  });

  it('averages rated sessions, not the averages of reeds', () => {
    const [make] = calculateMakes([
      { ratings: [5, 5, 5, null] },
      { ratings: [1] },
    ]);

    expect(make.averageRating).toBe(4);
  });

  it('has no lifespan or average after one unrated session', () => {
    expect(calculateMakes([{ ratings: [null] }])).toMatchObject([
      { lifespan: null, averageRating: null },
    ]);
  });

  it('omits a make that was never played', () => {
    expect(calculateMakes([{ ratings: [] }])).toEqual([]);
  });

  it('orders by lifespan, then by rating', () => {
    const makes = calculateMakes([
      { brand: 'D', ratings: [2] },
      { brand: 'C', ratings: [5] },
      { brand: 'B', ...RETIRED, hours: 13 },
      { brand: 'A', ...RETIRED, hours: 18, ratings: [1] },
    ]);

    const brands = makes.map(make => make.latestReed.brand);
    expect(brands).toEqual(['A', 'B', 'C', 'D']);
  });
});

describe('calculateMouthpieceStatistics', () => {
  const calculateMouthpieces = (...batches: Partial<Session>[][]) =>
    calculateMouthpieceStatistics(
      batches.flatMap(batch => calculateSubtotals(batch.map(buildSession))),
    );

  it('combines the sessions of separate batches', () => {
    const session = { mouthpieceId: 'b40', reedId: 'a', durationSec: 60 };

    const mouthpieces = calculateMouthpieces(
      [5, 5, null].map(rating => ({ ...session, rating })),
      [{ ...session, reedId: 'b', rating: 2 }],
    );

    expect(mouthpieces).toEqual([
      {
        mouthpieceId: 'b40',
        averageRating: 4,
        sessionCount: 4,
        totalDurationSec: 240,
      },
    ]);
  });

  it('orders by rating, with an unrated mouthpiece last', () => {
    const mouthpieces = calculateMouthpieces([
      { mouthpieceId: 'm13', rating: null },
      { mouthpieceId: 'b40', rating: 3 },
      { mouthpieceId: 'bd5', rating: 5 },
    ]);

    const ids = mouthpieces.map(mouthpiece => mouthpiece.mouthpieceId);
    expect(ids).toEqual(['bd5', 'b40', 'm13']);
  });

  it('omits sessions without a mouthpiece', () => {
    expect(calculateMouthpieces([{ mouthpieceId: null }])).toEqual([]);
  });
});
