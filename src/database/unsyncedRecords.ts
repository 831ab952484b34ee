import { Q, type Database } from '@nozbe/watermelondb';
import intersection from 'lodash/intersection';
import sum from 'lodash/sum';

import type { PendingBackup } from '@domain/backup';
import {
  TABLE_NAMES,
  type SyncedRecord,
  type TableName,
} from '@domain/records';

import { fetchRecordsIncludingDeleted, IS_FINISHED } from './queries';
import { fetchPendingRecordingIds } from './recordings';
import { findRunningSession } from './runningSession';

export type TableRecord = { table: TableName; record: SyncedRecord };

// Unlike `notEq('synced')`, this uses the index on `_status`.
const IS_UNSYNCED = Q.where('_status', Q.oneOf(['created', 'updated']));

const IS_NOT_RUNNING = Q.or(IS_FINISHED, Q.where('is_deleted', true));

const getPushClauses = (table: TableName): Q.Clause[] =>
  table === 'sessions' ? [IS_UNSYNCED, IS_NOT_RUNNING] : [IS_UNSYNCED];

/** The records to push, parents first. A running session stays on its device. */
export const fetchUnsyncedRecords = async (
  database: Database,
): Promise<TableRecord[]> => {
  const recordsByTable = await Promise.all(
    TABLE_NAMES.map(async table => {
      const records = await fetchRecordsIncludingDeleted(
        database,
        table,
        ...getPushClauses(table),
      );
      return records.map(record => ({ table, record }));
    }),
  );
  return recordsByTable.flat();
};

const countUnsyncedRecords = async (database: Database): Promise<number> => {
  const counts = await Promise.all(
    TABLE_NAMES.map(table =>
      database.get(table).query(getPushClauses(table)).fetchCount(),
    ),
  );
  return sum(counts);
};

const countPendingRecordings = async (
  database: Database,
  localRecordingIds: string[],
): Promise<number> =>
  intersection(await fetchPendingRecordingIds(database), localRecordingIds)
    .length;

/** `localRecordingIds` lists the recordings whose media is on this device. */
export const fetchPendingBackup = async (
  database: Database,
  localRecordingIds: string[],
): Promise<PendingBackup> => ({
  changeCount: await countUnsyncedRecords(database),
  recordingCount: await countPendingRecordings(database, localRecordingIds),
  hasRunningSession: (await findRunningSession(database)) !== null,
});
