import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordingLimit } from '@domain/audio/recordingLimits';

export type RecordingStatus =
  'idle' | 'starting' | 'recording' | 'paused' | 'saving';

/** Why a recording did not start, stopped by itself or was not saved. */
export type RecordingNotice =
  | RecordingLimit
  | 'permissionDenied'
  | 'insufficientStorage'
  | 'startFailed'
  | 'interrupted'
  | 'captureFailed'
  | 'saveFailed'
  | 'recovered'
  | 'unrecoverable';

type RecordingState = {
  /** The session that `status` and `notice` are about. */
  sessionId: string | null;
  status: RecordingStatus;
  notice: RecordingNotice | null;
};

const initialState: RecordingState = {
  sessionId: null,
  status: 'idle',
  notice: null,
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingChanged: (
      state,
      action: PayloadAction<Partial<RecordingState>>,
    ) => ({ ...state, ...action.payload }),
  },
  selectors: {
    selectIsRecording: ({ status }) =>
      status === 'recording' || status === 'paused',
  },
});

export const { recordingChanged } = recordingSlice.actions;
export const { selectIsRecording } = recordingSlice.selectors;
