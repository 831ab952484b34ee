import { fetchRecordings } from '@database/recordings';
import { startSession } from '@database/runningSession';
import type { Recording } from '@domain/records';
import type { CoreRuntime } from '@services/runtime';

import { insertRecords } from './database';
import { buildRecording, buildReedRecord, buildSession } from './records';
import { waitForState } from './waitForState';

/** A reed with one session, and a recording for each of `recordingFields`. */
export const buildRecordedReed = (
  label: string,
  recordingFields: Partial<Recording>[] = [{}],
) => {
  const reed = buildReedRecord({ label });
  const session = buildSession({ reedId: reed.id });
  return {
    reeds: [reed],
    sessions: [session],
    recordings: recordingFields.map(fields =>
      buildRecording({ reedId: reed.id, sessionId: session.id, ...fields }),
    ),
  };
};

/** Starts a session on a new reed, and resolves to the session's id. */
export const startTestSession = async (runtime: CoreRuntime) => {
  const reed = buildReedRecord();
  await insertRecords(runtime.database, { reeds: [reed] });
  await startSession(runtime.database, reed.id, Date.now());
  await waitForState(runtime, state => state.runningSession !== null);
  return runtime.store.getState().runningSession?.id as string;
};

/** Resolves to the recorder's notice and all recordings, once it is idle. */
export const waitForIdleRecorder = async (runtime: CoreRuntime) => {
  await waitForState(runtime, state => state.recording.status === 'idle');
  return {
    notice: runtime.store.getState().recording.notice,
    recordings: await fetchRecordings(runtime.database, {}),
  };
};
