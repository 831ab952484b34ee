import type { Database } from '@nozbe/watermelondb';

import type { Routine, Session } from '@domain/records';
import type { Reed } from '@domain/reed';

import { findRecord } from './queries';
import { findReed } from './reedQueries';
import { findRunningSession } from './runningSession';

export type SessionWithReed = { session: Session; reed: Reed };

const attachReed = async (
  database: Database,
  session: Session | null,
): Promise<SessionWithReed | null> => {
  const reed = session && (await findReed(database, session.reedId));
  return session && reed ? { session, reed } : null;
};

/** Resolves to null when the session or its reed is deleted. */
export const findSessionWithReed = async (
  database: Database,
  sessionId: string,
): Promise<SessionWithReed | null> =>
  attachReed(database, await findRecord(database, 'sessions', sessionId));

export const findRunningSessionWithReed = async (
  database: Database,
): Promise<SessionWithReed | null> =>
  attachReed(database, await findRunningSession(database));

/** Unlike `reed.breakIn`, this has the routine after the break-in has ended. */
export const findReedWithRoutine = async (
  database: Database,
  reedId: string,
): Promise<{ reed: Reed; routine: Routine | null } | null> => {
  const reed = await findReed(database, reedId);
  if (!reed) {
    return null;
  }
  const routine = reed.routineId
    ? await findRecord(database, 'routines', reed.routineId)
    : null;
  return { reed, routine };
};
