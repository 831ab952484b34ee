import { randomUUID } from 'node:crypto';

import type { Recording, TableName } from '@api/generated/types.gen';

import { publishEvent } from './events';
import type { Account, State, SyncedRecord } from './state';

export const findRecord = <Table extends TableName>(
  account: Account,
  table: Table,
  id: string,
): SyncedRecord<Table> | undefined =>
  account.records.get(`${table}/${id}`)?.record;

/** Undefined if the recording, its session or its reed is deleted. */
export const findLiveRecording = (
  account: Account,
  recordingId: string,
): Recording | undefined => {
  const recording = findRecord(account, 'recordings', recordingId);
  const isLive =
    recording &&
    !recording.deleted &&
    !findRecord(account, 'sessions', recording.sessionId)?.deleted &&
    !findRecord(account, 'reeds', recording.reedId)?.deleted;
  return isLive ? recording : undefined;
};

export const getRemotePath = (
  account: Account,
  recordingId: string,
): string | null =>
  account.media.has(recordingId) ? `/media/${recordingId}` : null;

/** Takes the next revision, even when the stored version is not older. */
export const storeRecord = (
  account: Account,
  table: TableName,
  incoming: SyncedRecord,
): void => {
  const stored = findRecord(account, table, incoming.id);
  const isLater =
    !stored || Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt);
  account.revision += 1;
  account.records.set(`${table}/${incoming.id}`, {
    table,
    record: isLater ? incoming : stored,
    revision: account.revision,
  });
};

export const commitChanges = (state: State, account: Account): void => {
  account.checkpoints.push(randomUUID());
  publishEvent(state, { type: 'records_changed' }, account);
};
