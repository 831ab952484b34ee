import type { Database } from '@nozbe/watermelondb';
import chunk from 'lodash/chunk';
import noop from 'lodash/noop';

import { hasErrorCode } from '@api/errors';
import type { PullPage, RejectedRecord } from '@api/generated/types.gen';
import type { SyncApi } from '@api/syncApi';
import { markAllRecordsUnsynced } from '@database/allRecords';
import { mergeEquipment } from '@database/mergeEquipment';
import { readSyncMetadata, writeSyncMetadata } from '@database/syncMetadata';
import { fetchUnsyncedRecords } from '@database/unsyncedRecords';

import { applyChanges } from './applyChanges';
import { encodeChanges } from './wireFormat';

/** The largest valid record has 184 kB, so a chunk fits in a push of 48 MB. */
const PUSH_CHUNK_SIZE = 250;

type SyncContext = {
  database: Database;
  api: SyncApi;
  signal?: AbortSignal;
  /** Called after each page of this device's first pull is stored. */
  onPageRestored?: (page: PullPage) => void;
};

const fetchPage = (
  { api, signal }: SyncContext,
  { cursor, checkpoint }: Pick<PullPage, 'cursor' | 'checkpoint'>,
): Promise<PullPage> =>
  api.pullChanges(
    { since: cursor, checkpoint: checkpoint ?? undefined },
    signal,
  );

const storePage = async (
  { database, onPageRestored }: SyncContext,
  page: PullPage,
): Promise<void> => {
  const isRestoring = !(await readSyncMetadata(database, 'isRestored'));

  // In this order, a kill leaves no synced record that the checkpoint does not
  // cover, and no cursor beyond a record that was not stored.
  await writeSyncMetadata(database, 'checkpoint', page.checkpoint);
  await applyChanges(database, page.changes, { isRestoring });
  await writeSyncMetadata(database, 'cursor', page.cursor);

  if (isRestoring && !page.hasMore) {
    await mergeEquipment(database);
  }
  if (isRestoring) {
    await writeSyncMetadata(database, 'isRestored', !page.hasMore);
    onPageRestored?.(page);
  }
};

const pullRecords = async (context: SyncContext): Promise<void> => {
  let page = await fetchPage(context, {
    cursor: (await readSyncMetadata(context.database, 'cursor')) ?? 0,
    checkpoint: await readSyncMetadata(context.database, 'checkpoint'),
  });
  while (page.hasMore) {
    // Downloads while `page` is stored. Its error is thrown only after that.
    const nextPage = fetchPage(context, page);
    nextPage.catch(noop);
    await storePage(context, page);
    page = await nextPage;
  }
  await storePage(context, page);
};

const exchangeRecords = async (
  context: SyncContext,
): Promise<RejectedRecord[]> => {
  const { database, api, signal } = context;
  await pullRecords(context);

  const rejected: RejectedRecord[] = [];
  const records = await fetchUnsyncedRecords(database);
  for (const recordChunk of chunk(records, PUSH_CHUNK_SIZE)) {
    const changes = encodeChanges(recordChunk);
    const result = await api.pushChanges({ changes }, signal);
    rejected.push(...result.rejected);
    // Only a pull marks records synced. Pulling after each chunk lets an
    // interrupted backup resume.
    await pullRecords(context);
  }
  return rejected;
};

/** Prepares to exchange every record with a server restored from a backup. */
const resetSyncProgress = async (database: Database): Promise<void> => {
  await markAllRecordsUnsynced(database);
  await writeSyncMetadata(database, 'cursor', null);
  // Last, so that after a kill the server answers 409 again.
  await writeSyncMetadata(database, 'checkpoint', null);
};

/**
 * Pulls, pushes and pulls again. Resolves to the records that the server
 * rejected, which stay unsynced. Calls on one database must not overlap.
 */
export const syncJournal = async (
  context: SyncContext,
): Promise<RejectedRecord[]> => {
  try {
    return await exchangeRecords(context);
  } catch (error) {
    if (!hasErrorCode(error, 'unknown_checkpoint')) {
      throw error;
    }
    await resetSyncProgress(context.database);
    return exchangeRecords(context);
  }
};
