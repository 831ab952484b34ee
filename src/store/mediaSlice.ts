import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { hasUploadFailed, type UploadFailures } from '@domain/audio/upload';

/** Every id is a recording id, except `activePlayerId`. */
type MediaState = {
  /** The recordings whose file is on this device. */
  localIds: string[];
  /** The local files that the server lacks. */
  waitingIds: string[];
  uploadingId: string | null;
  uploadFailures: UploadFailures;
  /** From 0 to 1, for each running download. */
  downloadProgress: Partial<Record<string, number>>;
  /** The only player that may sound. */
  activePlayerId: string | null;
};

const initialState: MediaState = {
  localIds: [],
  waitingIds: [],
  uploadingId: null,
  uploadFailures: {},
  downloadProgress: {},
  activePlayerId: null,
};

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    mediaChanged: (state, action: PayloadAction<Partial<MediaState>>) => ({
      ...state,
      ...action.payload,
    }),
    downloadProgressed: (
      state,
      { payload }: PayloadAction<{ recordingId: string; progress: number }>,
    ) => {
      state.downloadProgress[payload.recordingId] = payload.progress;
    },
    downloadEnded: (state, { payload: recordingId }: PayloadAction<string>) => {
      delete state.downloadProgress[recordingId];
    },
  },
  selectors: {
    /** Includes the failed uploads. */
    selectWaitingRecordingCount: state => state.waitingIds.length,
    selectFailedUploadCount: ({ waitingIds, uploadFailures }) =>
      waitingIds.filter(id => hasUploadFailed(uploadFailures[id])).length,
  },
});

export const { mediaChanged, downloadProgressed, downloadEnded } =
  mediaSlice.actions;
export const { selectWaitingRecordingCount, selectFailedUploadCount } =
  mediaSlice.selectors;
