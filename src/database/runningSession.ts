import { Q, type Database } from '@nozbe/watermelondb';

import { toSessionStep } from '@domain/breakIn';
import { toLocalDate } from '@domain/calendar';
import type { Session, Timestamp } from '@domain/records';
import { endSession } from '@domain/session';

import { fetchDefaultSetup } from './defaultSetup';
import { fetchRecords } from './queries';
import { findReed } from './reedQueries';
import { buildRecord, saveRecords } from './writes';

export const findRunningSession = async (
  database: Database,
): Promise<Session | null> => {
  const [session] = await fetchRecords(
    database,
    'sessions',
    Q.where('ended_at', null),
  );
  return session ?? null;
};

/** Starts a session on `reedId`. Does nothing while any session runs. */
export const startSession = (
  database: Database,
  reedId: string,
  now: Timestamp,
): Promise<void> =>
  database.write(async () => {
    if (await findRunningSession(database)) {
      return;
    }
    const reed = await findReed(database, reedId);
    if (!reed) {
      throw new Error(`Cannot start a session: reed ${reedId} does not exist`);
    }

    const { newInstruments, ...setup } = await fetchDefaultSetup(
      database,
      reed,
    );
    const session = buildRecord({
      ...setup,
      ...toSessionStep(reed.breakIn),
      reedId,
      startedAt: now,
      endedAt: null,
      durationSec: 0,
      localDate: toLocalDate(now),
      rating: null,
      notes: '',
    });
    await saveRecords(database, {
      instruments: newInstruments,
      sessions: [session],
    });
  });

/** Resolves to the stored session, or to null when none was running. */
export const stopSession = (
  database: Database,
  endedAt: Timestamp,
): Promise<Session | null> =>
  database.write(async () => {
    const runningSession = await findRunningSession(database);
    if (!runningSession) {
      return null;
    }
    const session = endSession(runningSession, endedAt);
    await saveRecords(database, { sessions: [session] });
    return session;
  });
