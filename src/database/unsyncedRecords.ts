import { Q, type Database } from '@nozbe/watermelondb';
import sum from 'lodash/sum';

import type { PendingBackup } from '@domain/backup';
import {
  TABLE_NAMES,
  type SyncedRecord,
  type TableName,
} from '@domain/records';

import {
  fetchInChunks,
  fetchRecords,
  fetchRecordsIncludingDeleted,
} from './queries';
import { findRunningSession } from './runningSession';

export type TableRecord = { table: TableName; record: SyncedRecord };

// Unlike `notEq('synced')`, this uses the index on `_status`.
const IS_UNSYNCED = Q.where('_status', Q.oneOf(['created', 'updated']));

const IS_NOT_RUNNING = Q.or(
  Q.where('ended_at', Q.notEq(null)),
  Q.where('is_deleted', true),
);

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

/** Leaves out recordings of a deleted session, which are never uploaded. */
const countPendingRecordings = async (
  database: Database,
  localRecordingIds: string[],
): Promise<number> => {
  const localIds = new Set(localRecordingIds);
  const pendingRecordings = await fetchRecords(
    database,
    'recordings',
    Q.where('remote_path', null),
  );
  const recordings = pendingRecordings.filter(({ id }) => localIds.has(id));
  const sessions = await fetchInChunks(
    recordings.map(recording => recording.sessionId),
    ids => fetchRecords(database, 'sessions', Q.where('id', Q.oneOf(ids))),
  );
  const sessionIds = new Set(sessions.map(session => session.id));
  return recordings.filter(({ sessionId }) => sessionIds.has(sessionId)).length;
};

/** `localRecordingIds` lists the recordings whose media is on this device. */
export const fetchPendingBackup = async (
  database: Database,
  localRecordingIds: string[],
): Promise<PendingBackup> => ({
  changeCount: await countUnsyncedRecords(database),
  recordingCount: await countPendingRecordings(database, localRecordingIds),
  hasRunningSession: (await findRunningSession(database)) !== null,
});
