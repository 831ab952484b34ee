import { fetchRecords, findRecord } from '@database/queries';
import { findReed } from '@database/reedQueries';
import {
  correctSessionDuration,
  deleteSession,
  saveSession,
  saveWrapUp,
} from '@database/sessionWrites';
import { updateRecord } from '@database/writes';
import type { SessionInput } from '@domain/sessionForm';

import { createTestDatabase } from '../support/database';
import {
  buildBreakInSession,
  buildRecording,
  buildReedRecord,
  buildRoutine,
} from '../support/records';

const routine = buildRoutine();
const reed = buildReedRecord({ routineId: routine.id });
const activeReed = buildReedRecord({ instrument: 'oboe' });
const session = buildBreakInSession(routine, {
  reedId: reed.id,
  startedAt: Date.parse('2027-01-04T02:00Z'),
});
const recording = buildRecording({ sessionId: session.id, reedId: reed.id });

const input: SessionInput = {
  reedId: reed.id,
  startedAt: session.startedAt,
  durationSec: 300,
  instrumentId: session.instrumentId,
  mouthpieceId: null,
  isBreakIn: true,
  rating: 4,
  notes: '',
};

const createJournal = async () => {
  const database = await createTestDatabase({
    routines: [routine],
    reeds: [reed, activeReed],
    sessions: [session],
    recordings: [recording],
  });
  const editSession = async (changes: Partial<SessionInput>) => {
    await saveSession(database, { ...input, ...changes }, session.id);
    return findRecord(database, 'sessions', session.id);
  };
  return { database, editSession };
};

describe('saveSession', () => {
  it('completes a step with a session added by hand', async () => {
    const { database } = await createJournal();
    const startedAt = Date.parse('2027-01-05T10:00Z');

    await saveSession(database, { ...input, startedAt });

    expect((await findReed(database, reed.id))?.status).toBe('active');
  });

  it('creates an instrument when the player has none of the type', async () => {
    const { database } = await createJournal();

    await saveSession(database, {
      ...input,
      reedId: activeReed.id,
      instrumentId: null,
    });

    expect(await fetchRecords(database, 'instruments')).toMatchObject([
      { name: 'Oboe' },
    ]);
  });

  it('recalculates the day and end of a moved session', async () => {
    const { editSession } = await createJournal();

    expect(
      await editSession({ startedAt: Date.parse('2027-01-02T10:00Z') }),
    ).toMatchObject({
      localDate: '2027-01-02',
      endedAt: Date.parse('2027-01-02T10:05Z'),
    });
  });

  it('keeps the day of a session edited in another time zone', async () => {
    const { editSession } = await createJournal();
    setTimeZone('Pacific/Honolulu');

    expect((await editSession({ rating: 2 }))?.localDate).toBe('2027-01-04');
  });

  it('clears the step of a session moved to a reed without a routine', async () => {
    const { editSession } = await createJournal();

    expect(await editSession({ reedId: activeReed.id })).toMatchObject({
      isBreakIn: false,
      stepIndex: null,
    });
  });

  it('moves recordings with their session', async () => {
    const { database, editSession } = await createJournal();

    await editSession({ reedId: activeReed.id });

    expect(await fetchRecords(database, 'recordings')).toMatchObject([
      { reedId: activeReed.id },
    ]);
  });
});

describe('correctSessionDuration', () => {
  const stoppedAt = Date.parse('2027-01-04T02:05Z');
  const correctDuration = async (durationSec: number, now = stoppedAt) => {
    const { database } = await createJournal();
    await correctSessionDuration(database, session, durationSec, now);
    return findRecord(database, 'sessions', session.id);
  };

  it('keeps the start of a shortened session', async () => {
    expect(await correctDuration(60)).toMatchObject({
      startedAt: session.startedAt,
      durationSec: 60,
    });
  });

  it('keeps the start of a session lengthened long after it ended', async () => {
    const nextDay = Date.parse('2027-01-05T10:00Z');

    expect(await correctDuration(3 * 3600, nextDay)).toMatchObject({
      startedAt: session.startedAt,
      localDate: '2027-01-04',
    });
  });

  it('starts a session earlier rather than end it in the future', async () => {
    expect(await correctDuration(900)).toMatchObject({
      endedAt: stoppedAt,
      durationSec: 900,
    });
  });
});

describe('saveWrapUp', () => {
  const values = { rating: 2, notes: 'Dull', shouldRetire: false };

  it('does not write the reed', async () => {
    const { database } = await createJournal();
    const expected = await fetchRecords(database, 'reeds');

    await saveWrapUp(database, session.id, values, '2027-01-08');

    expect(await fetchRecords(database, 'reeds')).toEqual(expected);
  });

  it('retires the reed when asked', async () => {
    const { database } = await createJournal();

    await saveWrapUp(
      database,
      session.id,
      { ...values, shouldRetire: true },
      '2027-01-08',
    );

    expect((await findReed(database, reed.id))?.retiredOn).toBe('2027-01-08');
  });

  it('keeps the date and reason of a reed that has retired meanwhile', async () => {
    const { database } = await createJournal();
    const expected = {
      retiredOn: '2027-01-07',
      retireReason: 'chipped',
    } as const;
    await updateRecord(database, 'reeds', reed.id, expected);

    await saveWrapUp(
      database,
      session.id,
      { ...values, shouldRetire: true },
      '2027-01-08',
    );

    expect(await findReed(database, reed.id)).toMatchObject(expected);
  });
});

describe('deleteSession', () => {
  it('deletes the recordings of the session', async () => {
    const { database } = await createJournal();

    await deleteSession(database, session.id);

    expect(await fetchRecords(database, 'recordings')).toEqual([]);
  });

  it('takes back the step that the session completed', async () => {
    const { database } = await createJournal();

    await deleteSession(database, session.id);

    expect((await findReed(database, reed.id))?.breakInStep).toBe(1);
  });
});
