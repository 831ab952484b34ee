import { firstValueFrom, shareReplay, skip, type Subscription } from 'rxjs';

import { observeLifespans } from '@database/lifespanQueries';
import { startSession, stopSession } from '@database/runningSession';
import { updateRecord } from '@database/writes';
import type { ReedRecord } from '@domain/records';
import { getLifespanKey } from '@domain/reedMake';

import { createTestDatabase } from '../support/database';
import { buildReedRecord, buildSession } from '../support/records';

const HOUR_SEC = 3600;
const activeReed = buildReedRecord({ brand: 'Vandoren', cut: 'V12' });
const key = getLifespanKey(activeReed);

const buildRetiredReed = (
  hours: number,
  overrides: Partial<ReedRecord> = {},
) => {
  const reed = buildReedRecord({
    brand: 'vandoren',
    cut: 'V 12',
    retiredOn: '2027-01-05',
    ...overrides,
  });
  return {
    reed,
    session: buildSession({ reedId: reed.id, durationSec: hours * HOUR_SEC }),
  };
};

let subscription: Subscription;
afterEach(() => subscription.unsubscribe());

const observeJournal = async (
  retiredReeds: ReturnType<typeof buildRetiredReed>[],
  maxSampleCount = Infinity,
) => {
  const database = await createTestDatabase({
    reeds: [activeReed, ...retiredReeds.map(({ reed }) => reed)],
    sessions: retiredReeds.map(({ session }) => session),
  });
  const lifespans = observeLifespans(database, [key], maxSampleCount).pipe(
    shareReplay({ refCount: true }),
  );
  subscription = lifespans.subscribe();
  const waitForEmission = async (index: number) =>
    (await firstValueFrom(lifespans.pipe(skip(index))))[key];
  await waitForEmission(0);
  return { database, waitForEmission };
};

describe('observeLifespans', () => {
  it('uses only comparable reeds', async () => {
    const { waitForEmission } = await observeJournal([
      buildRetiredReed(10),
      buildRetiredReed(12, { retireReason: 'worn_out' }),
      buildRetiredReed(20, { strength: '4' }),
      buildRetiredReed(1, { retireReason: 'chipped' }),
      buildRetiredReed(1, { cut: 'V21' }),
      buildRetiredReed(1, { instrumentId: 'bass' }),
    ]);

    expect(await waitForEmission(0)).toEqual({ hours: 12, sampleCount: 3 });
  });

  it('keeps the latest retirements within maxSampleCount', async () => {
    const { waitForEmission } = await observeJournal(
      [buildRetiredReed(10), buildRetiredReed(20, { retiredOn: '2027-01-06' })],
      1,
    );

    expect(await waitForEmission(0)).toEqual({ hours: 20, sampleCount: 1 });
  });

  it('recalculates for a session of a retired reed, not one in rotation', async () => {
    const sample = buildRetiredReed(10);
    const { database, waitForEmission } = await observeJournal([sample]);
    jest.useFakeTimers();
    await startSession(database, activeReed.id, Date.now());
    await stopSession(database, Date.now());
    await jest.runOnlyPendingTimersAsync();
    jest.useRealTimers();

    await updateRecord(database, 'sessions', sample.session.id, {
      durationSec: 11 * HOUR_SEC,
    });

    expect(await waitForEmission(1)).toEqual({ hours: 11, sampleCount: 1 });
  });

  it('drops a reed that is unretired', async () => {
    const sample = buildRetiredReed(10);
    const { database, waitForEmission } = await observeJournal([sample]);

    await updateRecord(database, 'reeds', sample.reed.id, { retiredOn: null });

    expect(await waitForEmission(1)).toBeNull();
  });
});
