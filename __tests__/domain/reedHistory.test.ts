import { calculateAdjustmentEffect } from '@domain/adjustment';
import { buildReedHistory } from '@domain/reedHistory';
import { calculateSetupStatistics } from '@domain/setupStatistics';

import {
  buildAdjustment,
  buildBreakInSession,
  buildHydratedReed,
  buildRatedSessions,
  buildRoutine,
} from '../support/records';

describe('buildReedHistory', () => {
  it('runs from retired back to opened, with adjustments between sessions', () => {
    const sessions = buildRatedSessions([3, 4]);
    const reed = buildHydratedReed({ retiredOn: '2027-01-08' }, { sessions });
    const adjustment = buildAdjustment({
      adjustedAt: sessions[1].startedAt - 1,
    });

    const actual = buildReedHistory(reed, [adjustment], null).map(
      event => event.id,
    );

    expect(actual).toEqual([
      'retired',
      sessions[1].id,
      adjustment.id,
      sessions[0].id,
      'opened',
    ]);
  });

  it.each([
    [['2027-01-04'], ['session', 'opened']],
    [
      ['2027-01-04', '2027-01-05'],
      ['breakInCompleted', 'session', 'session', 'opened'],
    ],
  ])('after steps of a two-step routine on %j holds %j', (dates, expected) => {
    const routine = buildRoutine();
    const sessions = dates.map(date =>
      buildBreakInSession(routine, { startedAt: Date.parse(date) }),
    );
    const reed = buildHydratedReed({}, { routine, sessions });

    expect(
      buildReedHistory(reed, [], routine).map(event => event.type),
    ).toEqual(expected);
  });
});

describe('calculateAdjustmentEffect', () => {
  const sessions = buildRatedSessions([2, 3, null, 4, 5]);

  it('averages the rated sessions on each side', () => {
    const adjustment = buildAdjustment({
      adjustedAt: sessions[3].startedAt - 1,
    });

    expect(calculateAdjustmentEffect(adjustment, sessions)).toEqual({
      ratingBefore: 2.5,
      ratingAfter: 4.5,
    });
  });

  it('counts the session that an adjustment was made in as after it', () => {
    const adjustment = buildAdjustment({
      adjustedAt: sessions[4].startedAt + 1,
    });

    expect(calculateAdjustmentEffect(adjustment, sessions).ratingAfter).toBe(5);
  });

  it('has no rating before an adjustment to an unplayed reed', () => {
    expect(
      calculateAdjustmentEffect(buildAdjustment({ adjustedAt: 0 }), sessions)
        .ratingBefore,
    ).toBeNull();
  });
});

describe('calculateSetupStatistics', () => {
  it('totals each pair of instrument and mouthpiece, most played first', () => {
    const sessions = [
      ...buildRatedSessions([2], { instrumentId: 'a', mouthpieceId: 'b40' }),
      ...buildRatedSessions([4, 5, null], {
        instrumentId: 'b-flat',
        mouthpieceId: 'b40',
      }),
      ...buildRatedSessions([null, null], { instrumentId: 'b-flat' }),
    ];

    expect(calculateSetupStatistics(sessions)).toMatchObject([
      {
        instrumentId: 'b-flat',
        mouthpieceId: 'b40',
        sessionCount: 3,
        totalDurationSec: 1800,
        averageRating: 4.5,
      },
      { instrumentId: 'b-flat', mouthpieceId: null, averageRating: null },
      { instrumentId: 'a', mouthpieceId: 'b40', averageRating: 2 },
    ]);
  });
});
