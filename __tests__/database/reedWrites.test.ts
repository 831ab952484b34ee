import { countRecords, fetchRecordsIncludingDeleted } from '@database/queries';
import { deleteReed, updateReed } from '@database/reedWrites';
import { skipBreakIn } from '@domain/reedLifecycle';

import { createTestDatabase } from '../support/database';
import {
  buildAdjustment,
  buildRecording,
  buildReedRecord,
  buildSession,
} from '../support/records';

const reed = buildReedRecord();
const otherReed = buildReedRecord();
const reeds = [reed, otherReed];

const createJournal = () =>
  createTestDatabase({
    reeds,
    sessions: reeds.map(({ id }) => buildSession({ reedId: id })),
    recordings: reeds.map(({ id }) => buildRecording({ reedId: id })),
    adjustments: reeds.map(({ id }) => buildAdjustment({ reedId: id })),
  });

describe('deleteReed', () => {
  it.each(['sessions', 'recordings', 'adjustments'] as const)(
    'marks only its own %s as deleted',
    async table => {
      const database = await createJournal();

      await deleteReed(database, reed.id);

      const records = await fetchRecordsIncludingDeleted(database, table);
      expect(records.filter(record => record.deleted)).toMatchObject([
        { reedId: reed.id },
      ]);
    },
  );

  it('writes one transaction', async () => {
    const database = await createJournal();
    const batchSpy = jest.spyOn(database.adapter, 'batch');

    await deleteReed(database, reed.id);

    expect(batchSpy).toHaveBeenCalledTimes(1);
    expect(await countRecords(database, 'reeds')).toBe(1);
  });
});

describe('updateReed', () => {
  it('rejects for a deleted reed', async () => {
    const database = await createJournal();
    await deleteReed(database, reed.id);

    await expect(updateReed(database, reed.id, skipBreakIn)).rejects.toThrow(
      reed.id,
    );
  });
});
