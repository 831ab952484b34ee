import type { Database } from '@nozbe/watermelondb';

import { toSessionStep } from '@domain/breakIn';
import { toLocalDate } from '@domain/calendar';
import type { LocalDate, Session, Timestamp } from '@domain/records';
import { retireReed } from '@domain/reedLifecycle';
import { getCorrectedStart } from '@domain/session';
import {
  toSessionFormValues,
  type SessionInput,
  type WrapUpValues,
} from '@domain/sessionForm';
import { resolveSessionStep } from '@domain/sessionStep';

import { fetchDefaultSetup } from './defaultSetup';
import { findRecord } from './queries';
import { fetchRecordings } from './recordings';
import { findReedWithRoutine } from './sessionContext';
import { buildRecord, markDeleted, saveRecords } from './writes';

const requireSession = async (
  database: Database,
  sessionId: string,
): Promise<Session> => {
  const session = await findRecord(database, 'sessions', sessionId);
  if (!session) {
    throw new Error(`Session ${sessionId} does not exist`);
  }
  return session;
};

/** Adds a finished session, or replaces `sessionId` and moves its recordings. */
export const saveSession = (
  database: Database,
  input: SessionInput,
  sessionId?: string,
): Promise<void> =>
  database.write(async () => {
    const { reedId, startedAt, instrumentId, mouthpieceId } = input;
    const reedContext = await findReedWithRoutine(database, reedId);
    if (!reedContext) {
      throw new Error(`Cannot save a session: reed ${reedId} does not exist`);
    }
    const storedSession = sessionId
      ? await requireSession(database, sessionId)
      : null;
    const { newInstruments, ...setup } = instrumentId
      ? { instrumentId, mouthpieceId, newInstruments: [] }
      : await fetchDefaultSetup(database, reedContext.reed);
    const step = input.isBreakIn
      ? resolveSessionStep({ ...reedContext, startedAt, storedSession })
      : toSessionStep(null);

    const session: Session = {
      ...(storedSession ?? buildRecord({})),
      ...input,
      ...setup,
      ...step,
      endedAt: startedAt + input.durationSec * 1000,
      // An unchanged start keeps the day of the time zone it was played in.
      localDate:
        storedSession?.startedAt === startedAt
          ? storedSession.localDate
          : toLocalDate(startedAt),
    };
    const recordings = await fetchRecordings(database, {
      sessionId: session.id,
    });
    await saveRecords(database, {
      instruments: newInstruments,
      sessions: [session],
      recordings: recordings
        .filter(recording => recording.reedId !== reedId)
        .map(recording => ({ ...recording, reedId })),
    });
  });

export const correctSessionDuration = (
  database: Database,
  session: Session,
  durationSec: number,
  now: Timestamp,
): Promise<void> => {
  const startedAt = getCorrectedStart(session.startedAt, durationSec, now);
  const input = { ...toSessionFormValues(session), startedAt, durationSec };
  return saveSession(database, input, session.id);
};

/** Stores the rating and notes, and retires the reed on `today` if asked. */
export const saveWrapUp = (
  database: Database,
  sessionId: string,
  { rating, notes, shouldRetire }: WrapUpValues,
  today: LocalDate,
): Promise<void> =>
  database.write(async () => {
    const session = await requireSession(database, sessionId);
    const reed = await findRecord(database, 'reeds', session.reedId);
    const isInRotation = reed?.retiredOn === null;
    await saveRecords(database, {
      sessions: [{ ...session, rating, notes }],
      reeds: shouldRetire && isInRotation ? [retireReed(reed, today)] : [],
    });
  });

/** Deletes the session and its recordings. */
export const deleteSession = (
  database: Database,
  sessionId: string,
): Promise<void> =>
  database.write(async () => {
    const session = await requireSession(database, sessionId);
    const recordings = await fetchRecordings(database, { sessionId });
    await saveRecords(database, {
      sessions: [markDeleted(session)],
      recordings: recordings.map(markDeleted),
    });
  });
