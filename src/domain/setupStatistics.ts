import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import type { Session } from './records';
import { calculateStatistics, type SessionStatistics } from './statistics';

export type SetupStatistics = SessionStatistics &
  Pick<Session, 'instrumentId' | 'mouthpieceId'> & { key: string };

/** One entry for each pair of instrument and mouthpiece, most played first. */
export const calculateSetupStatistics = (
  sessions: Session[],
): SetupStatistics[] => {
  const sessionsBySetup = groupBy(
    sessions,
    ({ instrumentId, mouthpieceId }) => `${instrumentId}:${mouthpieceId}`,
  );
  const setups = Object.entries(sessionsBySetup).map(
    ([key, setupSessions]) => ({
      ...calculateStatistics(setupSessions),
      key,
      instrumentId: setupSessions[0].instrumentId,
      mouthpieceId: setupSessions[0].mouthpieceId,
    }),
  );
  return orderBy(setups, 'totalDurationSec', 'desc');
};
