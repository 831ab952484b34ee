import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';

import { hasUploadFailed, type UploadFailures } from '@domain/audio/upload';

/** Every id is a recording id, except `activePlayerId`. */
type MediaState = {
  /** The recordings whose file is on this device. */
  localIds: string[];
  /** The recordings without a `remotePath` whose session exists. */
  pendingIds: string[];
  /** Uploaded, while no pull has brought their `remotePath` yet. */
  uploadedIds: string[];
  uploadingId: string | null;
  uploadFailures: UploadFailures;
  /** From 0 to 1, for each running download. */
  downloadProgress: Partial<Record<string, number>>;
  /** The only player that may sound. */
  activePlayerId: string | null;
};

const initialState: MediaState = {
  localIds: [],
  pendingIds: [],
  uploadedIds: [],
  uploadingId: null,
  uploadFailures: {},
  downloadProgress: {},
  activePlayerId: null,
};

const getUploadQueueIds = createSelector(
  (state: MediaState) => state.pendingIds,
  (state: MediaState) => state.localIds,
  (state: MediaState) => state.uploadedIds,
  (pendingIds, localIds, uploadedIds) =>
    difference(intersection(pendingIds, localIds), uploadedIds),
);

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    mediaChanged: (state, action: PayloadAction<Partial<MediaState>>) => ({
      ...state,
      ...action.payload,
    }),
    pendingIdsLoaded: (state, { payload }: PayloadAction<string[]>) => {
      state.pendingIds = payload;
      state.uploadedIds = intersection(state.uploadedIds, payload);
    },
    uploadCompleted: (state, { payload }: PayloadAction<string>) => {
      if (state.pendingIds.includes(payload)) {
        state.uploadedIds.push(payload);
      }
    },
    downloadProgressed: (
      state,
      { payload }: PayloadAction<{ recordingId: string; progress: number }>,
    ) => {
      state.downloadProgress[payload.recordingId] = payload.progress;
    },
    downloadEnded: (state, { payload }: PayloadAction<string>) => {
      delete state.downloadProgress[payload];
    },
  },
  selectors: {
    /** The local files that the server lacks, failed uploads included. */
    selectUploadQueueIds: getUploadQueueIds,
    selectFailedUploadCount: state =>
      getUploadQueueIds(state).filter(id =>
        hasUploadFailed(state.uploadFailures[id]),
      ).length,
  },
});

export const {
  mediaChanged,
  pendingIdsLoaded,
  uploadCompleted,
  downloadProgressed,
  downloadEnded,
} = mediaSlice.actions;

export const { selectUploadQueueIds, selectFailedUploadCount } =
  mediaSlice.selectors;
