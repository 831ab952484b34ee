import { filter, skip } from 'rxjs';

import type { SyncedModel } from '@database/models';
import {
  fetchPendingRecordingIds,
  loadUploadFailures,
  RECORDING_TABLES,
} from '@database/recordings';
import { mirrorQuery } from '@services/databaseMirror';
import { createFileLoader, type LoadFile } from '@services/media/fileLoader';
import { reconcileLocalFiles } from '@services/media/localFiles';
import { createMediaTransfer } from '@services/media/transferMedia';
import {
  startUploadQueue,
  type UploadQueue,
} from '@services/media/uploadQueue';
import type { CoreRuntime } from '@services/runtime';
import type { ServerServices } from '@services/serverServices';
import { mediaChanged, pendingIdsLoaded } from '@store/mediaSlice';
import { observeState } from '@store/observeState';
import { createTaskQueue } from '@utils/createTaskQueue';
import { logError } from '@utils/logError';

import { discardDrafts } from './drafts';
import {
  createRecordingService,
  type RecordingService,
} from './recordingService';

export type AudioServices = RecordingService &
  Pick<UploadQueue, 'retryUpload' | 'dispose'> & {
    loadFile: LoadFile;
    /** Lists the device's files and deletes the orphans. Never rejects. */
    refreshLocalFiles: () => Promise<void>;
  };

export const startAudioServices = async (
  core: CoreRuntime,
  { auth, sync, account }: ServerServices,
): Promise<AudioServices> => {
  const { services, database, store } = core;

  const enqueueTask = createTaskQueue();
  const reconcileFiles = (): Promise<void> =>
    enqueueTask(() => reconcileLocalFiles(core));
  const refreshLocalFiles = (): Promise<void> =>
    reconcileFiles().catch(error =>
      logError('Reconciling the audio files failed', error),
    );

  await refreshLocalFiles();
  const uploadFailures = await loadUploadFailures(database);
  store.dispatch(mediaChanged({ uploadFailures }));

  const transferMedia = createMediaTransfer(
    services.apiUrl,
    auth.runAuthorized,
  );
  const uploads = startUploadQueue(core, transferMedia, sync.requestSync);
  const recording = createRecordingService(core, refreshLocalFiles);

  const subscription = database
    .withChangesForTables(RECORDING_TABLES)
    .pipe(
      filter(changes =>
        (changes ?? []).some(({ record }) => (record as SyncedModel).deleted),
      ),
    )
    .subscribe(refreshLocalFiles);
  subscription.add(uploads.dispose);
  subscription.add(recording.releaseMicrophone);
  subscription.add(
    await mirrorQuery(
      core,
      [...RECORDING_TABLES, 'sessions'],
      fetchPendingRecordingIds,
      pendingIdsLoaded,
    ),
  );
  subscription.add(
    observeState(store, state => state.runningSession?.id)
      .pipe(skip(1))
      .subscribe(recording.stopRecording),
  );

  sync.addSyncNowHandler(async () => {
    await uploads.retryAllUploads();
    if (store.getState().media.uploadedIds.length > 0) {
      await sync.requestSync();
    }
  });
  account.addEraseHandler(async () => {
    await recording.stopRecording();
    await discardDrafts(core);
    await reconcileFiles();
  });

  // Not awaited: joining an hour of segments must not delay the launch.
  recording.recoverRecordings();

  return {
    ...recording,
    retryUpload: uploads.retryUpload,
    loadFile: createFileLoader(core, transferMedia, refreshLocalFiles),
    refreshLocalFiles,
    dispose: () => subscription.unsubscribe(),
  };
};
