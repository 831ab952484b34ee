import type { Recording } from '@domain/records';
import type { CoreRuntime } from '@services/runtime';
import { selectIsSignedIn } from '@store/accountSlice';
import { downloadEnded, downloadProgressed } from '@store/mediaSlice';
import type { RootState } from '@store/store';
import { logError } from '@utils/logError';

import type { TransferMedia } from './transferMedia';

export type LoadFailure =
  'notUploaded' | 'signedOut' | 'offline' | 'downloadFailed';

export type LoadResult = { uri: string } | { failure: LoadFailure };

/** Resolves to the local file of `recording`, downloading it on first use. */
export type LoadFile = (recording: Recording) => Promise<LoadResult>;

const findDownloadBlocker = (
  state: RootState,
  recording: Recording,
): LoadFailure | null => {
  if (state.media.pendingIds.includes(recording.id)) {
    return 'notUploaded';
  }
  if (!selectIsSignedIn(state)) {
    return 'signedOut';
  }
  return state.connection.isConnected ? null : 'offline';
};

export const createFileLoader = (
  { services, store }: CoreRuntime,
  transferMedia: TransferMedia,
  refreshLocalFiles: () => Promise<void>,
): LoadFile => {
  const { mediaFiles } = services.audio;
  const runningDownloads = new Map<string, Promise<void>>();

  const downloadRecording = async (recording: Recording): Promise<void> => {
    const { id: recordingId, sizeBytes: expectedBytes } = recording;
    const onProgress = (receivedBytes: number): void => {
      const progress = receivedBytes / expectedBytes;
      store.dispatch(downloadProgressed({ recordingId, progress }));
    };

    onProgress(0);
    try {
      await transferMedia(recordingId, request =>
        mediaFiles.downloadFile({ ...request, expectedBytes, onProgress }),
      );
      await refreshLocalFiles();
    } finally {
      runningDownloads.delete(recordingId);
      store.dispatch(downloadEnded(recordingId));
    }
  };

  const downloadOnce = (recording: Recording): Promise<void> => {
    const download =
      runningDownloads.get(recording.id) ?? downloadRecording(recording);
    runningDownloads.set(recording.id, download);
    return download;
  };

  return async recording => {
    try {
      if (!store.getState().media.localIds.includes(recording.id)) {
        const failure = findDownloadBlocker(store.getState(), recording);
        if (failure) {
          return { failure };
        }
        await downloadOnce(recording);
      }
      return { uri: await mediaFiles.getFileUri(recording.id) };
    } catch (error) {
      logError(`Loading recording ${recording.id} failed`, error);
      return { failure: 'downloadFailed' };
    }
  };
};
