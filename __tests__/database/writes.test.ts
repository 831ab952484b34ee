import {
  fetchRecords,
  fetchRecordsIncludingDeleted,
  findRecord,
} from '@database/queries';
import { updateRecord } from '@database/writes';

import { createTestDatabase } from '../support/database';
import {
  buildAdjustment,
  buildBreakInSession,
  buildInstrument,
  buildMouthpiece,
  buildRecording,
  buildReedRecord,
  buildRoutine,
  buildSession,
} from '../support/records';

const reed = buildReedRecord({ notes: `It's "100%" 🎷 שלום` });
const reedId = reed.id;

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  ['reeds', reed],
  ['routines', buildRoutine()],
  ['instruments', buildInstrument()],
  ['mouthpieces', buildMouthpiece()],
  ['sessions', buildBreakInSession(buildRoutine(), { reedId, rating: 4 })],
  ['recordings', buildRecording({ reedId })],
  ['adjustments', buildAdjustment({ reedId })],
] as const)('reads back every field saved to %s', async (table, record) => {
  const database = await createTestDatabase({
    reeds: [reed],
    [table]: [record],
  });

  expect(await fetchRecords(database, table)).toEqual([
    { ...record, updatedAt: expect.any(Number) },
  ]);
});

it('gives an edit a later updatedAt when the clock is behind', async () => {
  const database = await createTestDatabase({ reeds: [reed] });
  const { updatedAt } = (await findRecord(database, 'reeds', reedId))!;
  jest.spyOn(Date, 'now').mockReturnValue(updatedAt - 86_400_000);

  await updateRecord(database, 'reeds', reedId, { label: 'Edited' });

  expect(await findRecord(database, 'reeds', reedId)).toMatchObject({
    updatedAt: updatedAt + 1,
  });
});

it('keeps a deleted record so that its deletion can sync', async () => {
  const database = await createTestDatabase({ reeds: [reed] });

  await updateRecord(database, 'reeds', reedId, { deleted: true });

  expect(await fetchRecordsIncludingDeleted(database, 'reeds')).toMatchObject([
    { deleted: true },
  ]);
});

it('hides a session whose reed is deleted', async () => {
  const database = await createTestDatabase({
    reeds: [{ ...reed, deleted: true }],
    sessions: [buildSession({ reedId })],
  });

  expect(await fetchRecords(database, 'sessions')).toEqual([]);
});
