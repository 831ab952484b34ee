import type { Database } from '@nozbe/watermelondb';

import type { SessionFormValues } from '@domain/sessionForm';

import { fetchDefaultSetup } from './defaultSetup';
import { findReed } from './reedQueries';

export type SessionDefaults = Pick<
  SessionFormValues,
  'reedId' | 'instrumentId' | 'mouthpieceId' | 'isBreakIn'
>;

const DEFAULTS_WITHOUT_REED: SessionDefaults = {
  reedId: '',
  instrumentId: null,
  mouthpieceId: null,
  isBreakIn: false,
};

/** Returns the values that a session added by hand takes from its reed. */
export const fetchSessionDefaults = async (
  database: Database,
  reedId: string | undefined,
): Promise<SessionDefaults> => {
  const reed = reedId ? await findReed(database, reedId) : null;
  if (!reed) {
    return DEFAULTS_WITHOUT_REED;
  }
  const setup = await fetchDefaultSetup(database, reed);
  return {
    reedId: reed.id,
    instrumentId: setup.newInstruments.length > 0 ? null : setup.instrumentId,
    mouthpieceId: setup.mouthpieceId,
    isBreakIn: reed.status === 'breaking_in',
  };
};
