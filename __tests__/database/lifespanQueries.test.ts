import times from 'lodash/times';

import { fetchMedianLifespans } from '@database/lifespanQueries';
import type { ReedRecord } from '@domain/records';
import { getLifespanKey } from '@domain/reedMake';

import { createTestDatabase } from '../support/database';
import { buildReedRecord, buildSession } from '../support/records';

const HOUR_SEC = 3600;
const activeReed = buildReedRecord();

const buildSample = (hours: number, overrides: Partial<ReedRecord> = {}) => {
  const reed = buildReedRecord({ retiredOn: '2027-01-05', ...overrides });
  const session = buildSession({
    reedId: reed.id,
    durationSec: hours * HOUR_SEC,
  });
  return { reed, sessions: hours > 0 ? [session] : [] };
};

const fetchLifespan = async (samples: ReturnType<typeof buildSample>[]) => {
  const database = await createTestDatabase({
    reeds: [activeReed, ...samples.map(({ reed }) => reed)],
    sessions: samples.flatMap(({ sessions }) => sessions),
  });
  const lifespans = await fetchMedianLifespans(database);
  return lifespans.get(getLifespanKey(activeReed));
};

describe('fetchMedianLifespans', () => {
  it('gives the median playing time of the retired reeds', async () => {
    const samples = [10, 12, 20].map(hours => buildSample(hours));

    expect(await fetchLifespan(samples)).toEqual({ hours: 12, sampleCount: 3 });
  });

  it('uses only the last 20 to retire', async () => {
    const samples = [
      ...times(25, () => buildSample(5, { retiredOn: '2026-01-05' })),
      ...times(20, () => buildSample(12)),
    ];

    expect(await fetchLifespan(samples)).toEqual({
      hours: 12,
      sampleCount: 20,
    });
  });

  it('does not count unplayed reeds towards the 20', async () => {
    const samples = [
      buildSample(12, { retiredOn: '2026-01-05' }),
      ...times(20, () => buildSample(0)),
    ];

    expect(await fetchLifespan(samples)).toEqual({ hours: 12, sampleCount: 1 });
  });
});
