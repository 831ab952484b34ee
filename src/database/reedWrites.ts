import { Q, type Database } from '@nozbe/watermelondb';

import type { ReedRecord, Timestamp } from '@domain/records';
import type { EditableReedFields } from '@domain/reedForm';

import { fetchRecords, findRecord } from './queries';
import { buildRecord, markDeleted, saveRecords } from './writes';

/** Creates every reed of `batch` in one transaction, and resolves to their ids. */
export const createReedBatch = (
  database: Database,
  batch: EditableReedFields[],
  now: Timestamp,
): Promise<string[]> =>
  database.write(async () => {
    const reeds = batch.map(fields =>
      buildRecord({
        ...fields,
        isBreakInSkipped: false,
        retiredOn: null,
        retireReason: null,
        createdAt: now,
      }),
    );
    await saveRecords(database, { reeds });
    return reeds.map(reed => reed.id);
  });

/** Stores the result of `applyChange`. Rejects when the reed is deleted. */
export const updateReed = (
  database: Database,
  reedId: string,
  applyChange: (record: ReedRecord) => ReedRecord,
): Promise<void> =>
  database.write(async () => {
    const record = await findRecord(database, 'reeds', reedId);
    if (!record) {
      throw new Error(`Cannot update reed ${reedId}: it does not exist`);
    }
    await saveRecords(database, { reeds: [applyChange(record)] });
  });

/** Also deletes its sessions, recordings and adjustments, in one transaction. */
export const deleteReed = (database: Database, reedId: string): Promise<void> =>
  database.write(async () => {
    const belongsToReed = Q.where('reed_id', reedId);
    const [reeds, sessions, recordings, adjustments] = await Promise.all([
      fetchRecords(database, 'reeds', Q.where('id', reedId)),
      fetchRecords(database, 'sessions', belongsToReed),
      fetchRecords(database, 'recordings', belongsToReed),
      fetchRecords(database, 'adjustments', belongsToReed),
    ]);
    await saveRecords(database, {
      reeds: reeds.map(markDeleted),
      sessions: sessions.map(markDeleted),
      recordings: recordings.map(markDeleted),
      adjustments: adjustments.map(markDeleted),
    });
  });
