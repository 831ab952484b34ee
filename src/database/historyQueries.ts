import { Q, type Database } from '@nozbe/watermelondb';
import chunk from 'lodash/chunk';

import {
  calculateMakeStatistics,
  calculateMouthpieceStatistics,
  calculateSubtotals,
  type MakeStatistics,
  type MouthpieceStatistics,
  type SessionSubtotal,
} from '@domain/historyStatistics';
import { waitUnlessAborted } from '@utils/waitUnlessAborted';

import { DEFERRED_QUERY_DELAY_MS, fetchRecords, IS_FINISHED } from './queries';

/** Keeps one query to about 200 sessions. */
const REEDS_PER_QUERY = 10;

export type HistoryStatistics = {
  makes: MakeStatistics[];
  mouthpieces: MouthpieceStatistics[];
};

/**
 * Reads every session, in batches that leave the thread free between them.
 * Rejects at the next batch once `signal` aborts.
 */
export const fetchHistoryStatistics = async (
  database: Database,
  signal?: AbortSignal,
): Promise<HistoryStatistics> => {
  await waitUnlessAborted(DEFERRED_QUERY_DELAY_MS, signal);
  const reeds = await fetchRecords(database, 'reeds');
  const reedIds = reeds.map(reed => reed.id);
  const subtotals: SessionSubtotal[] = [];

  for (const ids of chunk(reedIds, REEDS_PER_QUERY)) {
    await waitUnlessAborted(0, signal);
    const sessions = await fetchRecords(
      database,
      'sessions',
      Q.where('reed_id', Q.oneOf(ids)),
      IS_FINISHED,
    );
    subtotals.push(...calculateSubtotals(sessions));
  }
  return {
    makes: calculateMakeStatistics(reeds, subtotals),
    mouthpieces: calculateMouthpieceStatistics(subtotals),
  };
};
