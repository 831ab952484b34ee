import { fetchRecords } from '@database/queries';
import { findReed } from '@database/reedQueries';
import {
  findRunningSession,
  startSession,
  stopSession,
} from '@database/runningSession';
import { updateRecord } from '@database/writes';

import { createTestDatabase } from '../support/database';
import { buildReedRecord, buildRoutine } from '../support/records';

const routine = buildRoutine({
  steps: [1, 2, 3].map(day => ({ day, minutes: 5, instruction: '' })),
});
const reed = buildReedRecord({ routineId: routine.id });
const NOW = Date.parse('2027-01-08T10:00Z');

const createJournal = async () => {
  const database = await createTestDatabase({
    routines: [routine],
    reeds: [reed],
  });
  /** `start` and `end` are wall-clock times in the current time zone. */
  const playSession = async (start: string, end: string) => {
    await startSession(database, reed.id, Date.parse(start));
    return stopSession(database, Date.parse(end));
  };
  const countCompletedSteps = async () =>
    (await findReed(database, reed.id))?.breakIn?.stepIndex;
  return { database, playSession, countCompletedSteps };
};

describe('startSession', () => {
  it('ties a session on a breaking-in reed to the current step', async () => {
    const { database } = await createJournal();

    await startSession(database, reed.id, NOW);

    expect(await findRunningSession(database)).toMatchObject({
      isBreakIn: true,
      routineId: routine.id,
      stepIndex: 0,
      stepCount: 3,
      targetDurationSec: 300,
    });
  });

  it('stores one session when called twice at once', async () => {
    const { database } = await createJournal();

    await Promise.all([
      startSession(database, reed.id, NOW),
      startSession(database, reed.id, NOW),
    ]);

    expect(await fetchRecords(database, 'sessions')).toHaveLength(1);
  });

  it('creates an instrument named after the type for a first session', async () => {
    const { database } = await createJournal();

    await startSession(database, reed.id, NOW);

    expect(await fetchRecords(database, 'instruments')).toMatchObject([
      { name: 'Clarinet', type: 'clarinet' },
    ]);
  });

  it('rejects a deleted reed', async () => {
    const { database } = await createJournal();
    await updateRecord(database, 'reeds', reed.id, { deleted: true });

    await expect(startSession(database, reed.id, NOW)).rejects.toThrow(reed.id);
  });
});

describe('stopSession', () => {
  it('resolves to null when no session runs', async () => {
    const { database } = await createJournal();

    expect(await stopSession(database, NOW)).toBeNull();
  });

  it('does not write the reed', async () => {
    const { database, playSession } = await createJournal();
    const expected = await fetchRecords(database, 'reeds');

    await playSession('2027-01-08T09:00', '2027-01-08T09:05');

    expect(await fetchRecords(database, 'reeds')).toEqual(expected);
  });

  it('stores a session across midnight on the day that it started', async () => {
    const { playSession } = await createJournal();

    expect(
      await playSession('2027-01-08T23:30', '2027-01-09T00:45'),
    ).toMatchObject({ durationSec: 75 * 60, localDate: '2027-01-08' });
  });

  it('measures elapsed time across a daylight-saving change', async () => {
    setTimeZone('America/New_York');
    const { playSession } = await createJournal();

    expect(
      await playSession('2027-03-14T01:50', '2027-03-14T03:10'),
    ).toMatchObject({ durationSec: 20 * 60 });
  });

  it('stores no negative duration when the clock is set back', async () => {
    const { playSession } = await createJournal();

    expect(
      await playSession('2027-01-08T10:00', '2027-01-08T09:00'),
    ).toMatchObject({ durationSec: 0, endedAt: NOW });
  });
});

describe('break-in days', () => {
  it('counts one step for a local day that spans two UTC days', async () => {
    setTimeZone('America/Los_Angeles');
    const { playSession, countCompletedSteps } = await createJournal();

    await playSession('2027-01-08T09:00', '2027-01-08T09:05');
    await playSession('2027-01-08T19:30', '2027-01-08T19:35');

    expect(await countCompletedSteps()).toBe(1);
  });

  it('counts two steps on either side of local midnight', async () => {
    setTimeZone('America/Los_Angeles');
    const { playSession, countCompletedSteps } = await createJournal();

    await playSession('2027-01-08T23:50', '2027-01-08T23:55');
    await playSession('2027-01-09T00:10', '2027-01-09T00:15');

    expect(await countCompletedSteps()).toBe(2);
  });

  it('keeps days and progress after a flight from Tokyo to Honolulu', async () => {
    setTimeZone('Asia/Tokyo');
    const { database, playSession } = await createJournal();
    await playSession('2027-01-08T22:00', '2027-01-08T22:05');
    await playSession('2027-01-09T09:00', '2027-01-09T09:05');

    setTimeZone('Pacific/Honolulu');

    expect(await findReed(database, reed.id)).toMatchObject({
      breakInStep: 3,
      sessions: [{ localDate: '2027-01-08' }, { localDate: '2027-01-09' }],
    });
  });
});
