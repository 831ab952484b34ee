import intersection from 'lodash/intersection';
import minBy from 'lodash/minBy';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { merge } from 'rxjs';

import { hasErrorCode } from '@api/errors';
import {
  fetchUploadableRecordingIds,
  storeUploadFailures,
} from '@database/recordings';
import {
  addFailedAttempt,
  getUploadDelayMs,
  type UploadFailures,
} from '@domain/audio/upload';
import type { CoreRuntime } from '@services/runtime';
import {
  mediaChanged,
  selectUploadQueueIds,
  uploadCompleted,
} from '@store/mediaSlice';
import { observeState } from '@store/observeState';
import { selectUploadBlocker } from '@store/uploadSelectors';
import { createTaskQueue } from '@utils/createTaskQueue';
import { logError } from '@utils/logError';

import type { TransferMedia } from './transferMedia';

/** A retry restarts the attempt count, and resolves once no upload is due. */
export type UploadQueue = {
  retryUpload: (recordingId: string) => Promise<void>;
  retryAllUploads: () => Promise<void>;
  dispose: () => void;
};

/** Uploads waiting recordings one at a time, oldest first. */
export const startUploadQueue = (
  { services, database, store }: CoreRuntime,
  transferMedia: TransferMedia,
  onUploaded: () => void,
): UploadQueue => {
  const enqueueTask = createTaskQueue();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  const canUpload = (): boolean =>
    !isDisposed && selectUploadBlocker(store.getState()) === null;
  const getUploadQueueIds = (): string[] =>
    selectUploadQueueIds(store.getState());
  const getFailures = (): UploadFailures =>
    store.getState().media.uploadFailures;
  const getDelayMs = (recordingId: string): number =>
    getUploadDelayMs(getFailures()[recordingId], Date.now());

  const setFailures = (failures: UploadFailures): Promise<void> => {
    const uploadFailures = pick(failures, getUploadQueueIds());
    store.dispatch(mediaChanged({ uploadFailures }));
    return storeUploadFailures(database, uploadFailures).catch(error =>
      logError('Storing the upload failures failed', error),
    );
  };

  const countFailure = (recordingId: string, error: unknown): Promise<void> =>
    setFailures({
      ...getFailures(),
      [recordingId]: addFailedAttempt(getFailures()[recordingId], {
        isQuotaExceeded: hasErrorCode(error, 'quota_exceeded'),
        now: Date.now(),
      }),
    });

  const uploadRecording = async (recordingId: string): Promise<void> => {
    store.dispatch(mediaChanged({ uploadingId: recordingId }));
    try {
      await transferMedia(recordingId, services.audio.mediaFiles.uploadFile);
      store.dispatch(uploadCompleted(recordingId));
      onUploaded();
    } catch (error) {
      logError(`Upload of recording ${recordingId} failed`, error);
      // Going offline or being signed out does not use up an attempt.
      if (canUpload()) {
        await countFailure(recordingId, error);
      }
    } finally {
      store.dispatch(mediaChanged({ uploadingId: null }));
    }
  };

  const uploadDueRecordings = async (): Promise<void> => {
    clearTimeout(retryTimer);
    while (canUpload() && getUploadQueueIds().length > 0) {
      const uploadableIds = await fetchUploadableRecordingIds(database);
      const queuedIds = intersection(uploadableIds, getUploadQueueIds());
      const nextId = minBy(queuedIds, getDelayMs);
      if (!nextId || !canUpload() || getDelayMs(nextId) === Infinity) {
        return;
      }
      if (getDelayMs(nextId) > 0) {
        retryTimer = setTimeout(processQueue, getDelayMs(nextId));
        return;
      }
      await uploadRecording(nextId);
    }
  };

  const processQueue = (): Promise<void> =>
    enqueueTask(uploadDueRecordings).catch(error =>
      logError('Processing the upload queue failed', error),
    );

  const subscription = merge(
    observeState(store, selectUploadBlocker),
    observeState(store, selectUploadQueueIds),
    // Includes the pull that marks a record as synced.
    database.withChangesForTables(['recordings']),
  ).subscribe(processQueue);

  return {
    retryUpload: async recordingId => {
      await setFailures(omit(getFailures(), recordingId));
      await processQueue();
    },
    retryAllUploads: async () => {
      await setFailures({});
      await processQueue();
    },
    dispose: () => {
      isDisposed = true;
      subscription.unsubscribe();
      clearTimeout(retryTimer);
    },
  };
};
