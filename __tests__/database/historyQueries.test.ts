import { range } from 'd3-array';

import { fetchHistoryStatistics } from '@database/historyQueries';

import { createTestDatabase } from '../support/database';
import {
  buildRatedSessions,
  buildReedRecord,
  buildSession,
} from '../support/records';

const createJournal = (reedCount: number) => {
  const reeds = range(reedCount).map(() => buildReedRecord());
  const sessions = reeds.flatMap(reed =>
    buildRatedSessions([3, 4], { reedId: reed.id, mouthpieceId: 'b40' }),
  );
  return createTestDatabase({ reeds, sessions });
};

it('covers the reeds of every batch', async () => {
  expect(await fetchHistoryStatistics(await createJournal(25))).toMatchObject({
    makes: [{ playedReedCount: 25, averageRating: 3.5 }],
    mouthpieces: [{ sessionCount: 50, averageRating: 3.5 }],
  });
});

it.each([
  ['a running session', {}, { endedAt: null }],
  ['a deleted session', {}, { deleted: true }],
  ['the session of a deleted reed', { deleted: true }, {}],
])('ignores %s', async (_description, reedFields, sessionFields) => {
  const reed = buildReedRecord(reedFields);
  const database = await createTestDatabase({
    reeds: [reed],
    sessions: [
      buildSession({ reedId: reed.id, mouthpieceId: 'b40', ...sessionFields }),
    ],
  });

  expect(await fetchHistoryStatistics(database)).toEqual({
    makes: [],
    mouthpieces: [],
  });
});

it('runs no further query once it is aborted', async () => {
  const database = await createJournal(25);
  const controller = new AbortController();
  const adapter = database.adapter.underlyingAdapter;
  const runQuery = adapter.unsafeQueryRaw.bind(adapter);
  const querySpy = jest
    .spyOn(adapter, 'unsafeQueryRaw')
    .mockImplementation((query, callback) => {
      if (query.table === 'sessions') {
        controller.abort();
      }
      runQuery(query, callback);
    });

  const result = fetchHistoryStatistics(database, controller.signal);

  await expect(result).rejects.toThrow('aborted');
  const tables = querySpy.mock.calls.map(([query]) => query.table);
  expect(tables).toEqual(['reeds', 'sessions']);
});
