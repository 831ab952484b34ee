import { Q, type Database } from '@nozbe/watermelondb';
import maxBy from 'lodash/maxBy';

import type { UploadFailures } from '@domain/audio/upload';
import type { RecordFields, Recording, TableName } from '@domain/records';

import {
  fetchInChunks,
  fetchRecordIds,
  fetchRecords,
  findRecord,
} from './queries';
import { fetchLabelsByReedId } from './reedQueries';
import { buildRecord, saveRecords, updateRecord } from './writes';

const UPLOAD_FAILURES_KEY = 'uploadFailures';
const LATEST_FIRST = Q.sortBy('recorded_at', Q.desc);
const IS_NOT_UPLOADED = Q.where('remote_path', null);

/** Deleting a reed hides its recordings. */
export const RECORDING_TABLES: TableName[] = ['recordings', 'reeds'];

export type RecordingFilter = {
  reedId?: string;
  sessionId?: string;
  limit?: number;
};

/** Returns the latest first. */
export const fetchRecordings = (
  database: Database,
  { reedId, sessionId, limit }: RecordingFilter,
): Promise<Recording[]> =>
  fetchRecords(
    database,
    'recordings',
    ...(reedId ? [Q.where('reed_id', reedId)] : []),
    ...(sessionId ? [Q.where('session_id', sessionId)] : []),
    LATEST_FIRST,
    ...(limit ? [Q.take(limit)] : []),
  );

export const findLatestRecording = async (
  database: Database,
  sessionIds: string[],
): Promise<Recording | null> => {
  const recordings = await fetchInChunks(sessionIds, ids =>
    fetchRecords(database, 'recordings', Q.where('session_id', Q.oneOf(ids))),
  );
  return maxBy(recordings, 'recordedAt') ?? null;
};

export type LabeledRecording = { recording: Recording; reedLabel: string };

/** Returns every recording of `reedId`, then the latest of the other reeds. */
export const fetchComparableRecordings = async (
  database: Database,
  reedId: string,
  otherRecordingLimit: number,
): Promise<LabeledRecording[]> => {
  const recordings = [
    ...(await fetchRecordings(database, { reedId })),
    ...(await fetchRecords(
      database,
      'recordings',
      Q.where('reed_id', Q.notEq(reedId)),
      LATEST_FIRST,
      Q.take(otherRecordingLimit),
    )),
  ];
  const labelsByReedId = await fetchLabelsByReedId(database, recordings);
  return recordings.map(recording => ({
    recording,
    reedLabel: labelsByReedId.get(recording.reedId) ?? '',
  }));
};

export const fetchRecordingIds = (database: Database): Promise<string[]> =>
  fetchRecordIds(database, 'recordings');

/** Returns those of `recordingIds` that have not been deleted. */
export const fetchExistingRecordingIds = (
  database: Database,
  recordingIds: string[],
): Promise<string[]> =>
  fetchRecordIds(database, 'recordings', Q.where('id', Q.oneOf(recordingIds)));

/** Omits recordings of a deleted session, whose audio the server refuses. */
export const fetchPendingRecordingIds = (
  database: Database,
): Promise<string[]> =>
  fetchRecordIds(
    database,
    'recordings',
    IS_NOT_UPLOADED,
    Q.on('sessions', 'is_deleted', false),
  );

/** The server accepts audio only for a record that it already has. */
export const fetchUploadableRecordingIds = (
  database: Database,
): Promise<string[]> =>
  fetchRecordIds(
    database,
    'recordings',
    IS_NOT_UPLOADED,
    Q.where('_status', 'synced'),
    Q.sortBy('recorded_at'),
  );

export type NewRecording = { id: string } & Omit<
  RecordFields<Recording>,
  'reedId' | 'remotePath'
>;

/** Does nothing when the record exists, or its session has been deleted. */
export const createRecording = (
  database: Database,
  recording: NewRecording,
): Promise<void> =>
  database.write(async () => {
    const session = await findRecord(database, 'sessions', recording.sessionId);
    if (!session || (await findRecord(database, 'recordings', recording.id))) {
      return;
    }
    const record = buildRecord({ reedId: session.reedId, remotePath: null });
    await saveRecords(database, { recordings: [{ ...record, ...recording }] });
  });

export const deleteRecording = (
  database: Database,
  recordingId: string,
): Promise<void> =>
  updateRecord(database, 'recordings', recordingId, { deleted: true });

export const loadUploadFailures = async (
  database: Database,
): Promise<UploadFailures> =>
  (await database.localStorage.get<UploadFailures>(UPLOAD_FAILURES_KEY)) ?? {};

export const storeUploadFailures = (
  database: Database,
  failures: UploadFailures,
): Promise<void> => database.localStorage.set(UPLOAD_FAILURES_KEY, failures);
