import {
  calculateMedianLifespan,
  calculateUsageRatio,
  estimateRemainingHours,
  getExpectedLifespan,
  groupLifespanSamples,
  isLifespanSample,
} from '@domain/lifespan';
import type { ReedRecord } from '@domain/records';

import { buildReedRecord } from '../support/records';

const HOUR_SEC = 3600;

describe('isLifespanSample', () => {
  it.each([
    ['worn_out', true],
    [null, true],
    ['chipped', false],
    ['warped', false],
    ['never_good', false],
    ['lost', false],
  ] as const)('for retire reason %s is %s', (retireReason, expected) => {
    const reed = buildReedRecord({ retiredOn: '2027-01-01', retireReason });

    expect(isLifespanSample(reed)).toBe(expected);
  });

  it('is false for a reed in rotation', () => {
    expect(isLifespanSample(buildReedRecord())).toBe(false);
  });
});

describe('groupLifespanSamples', () => {
  const make = { brand: 'Vandoren', cut: 'V12' };

  const countGroups = (overrides: Partial<ReedRecord>) =>
    groupLifespanSamples([
      buildReedRecord(make),
      buildReedRecord({ ...make, retiredOn: '2027-01-01', ...overrides }),
    ]).size;

  it.each([{ brand: 'vandoren' }, { cut: 'V 12' }, { strength: '4' }])(
    'includes a retired reed with %j',
    overrides => {
      expect(countGroups(overrides)).toBe(1);
    },
  );

  it.each<Partial<ReedRecord>>([
    { cut: 'V21' },
    { instrument: 'alto_sax' },
    { instrumentId: 'bass' },
    { retireReason: 'chipped' },
  ])('excludes a retired reed with %j', overrides => {
    expect(countGroups(overrides)).toBe(0);
  });
});

describe('calculateMedianLifespan', () => {
  it('is not skewed by one outlier', () => {
    const durations = [10, 12, 90].map(hours => hours * HOUR_SEC);

    expect(calculateMedianLifespan(durations)).toEqual({
      hours: 12,
      sampleCount: 3,
    });
  });

  it('leaves out reeds that were never played', () => {
    expect(calculateMedianLifespan([0, 0, 0])).toBeNull();
  });
});

describe('getExpectedLifespan', () => {
  it('prefers a median of three reeds to the hours limit', () => {
    expect(getExpectedLifespan({ hours: 12, sampleCount: 3 }, 20)).toEqual({
      source: 'median',
      hours: 12,
      sampleCount: 3,
    });
  });

  it('uses the hours limit with two reeds', () => {
    expect(getExpectedLifespan({ hours: 12, sampleCount: 2 }, 20)).toEqual({
      source: 'limit',
      hours: 20,
    });
  });

  it('estimates nothing with two reeds and no limit', () => {
    expect(getExpectedLifespan({ hours: 12, sampleCount: 2 }, null)).toBeNull();
  });
});

describe.each([
  { playedHours: 0, remainingHours: 12, usageRatio: 0 },
  { playedHours: 9, remainingHours: 3, usageRatio: 0.75 },
  { playedHours: 15, remainingHours: 0, usageRatio: 1 },
])(
  'after $playedHours of 12 hours',
  ({ playedHours, remainingHours, usageRatio }) => {
    const lifespan = { source: 'limit', hours: 12 } as const;

    it(`${remainingHours} hours remain`, () => {
      expect(estimateRemainingHours(playedHours * HOUR_SEC, lifespan)).toBe(
        remainingHours,
      );
    });

    it(`the usage ratio is ${usageRatio}`, () => {
      expect(calculateUsageRatio(playedHours * HOUR_SEC, lifespan)).toBe(
        usageRatio,
      );
    });
  },
);
