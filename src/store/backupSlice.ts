import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Timestamp } from '@domain/records';

export type RestoredCounts = {
  reeds: number;
  sessions: number;
  recordings: number;
};

type BackupState = {
  syncStatus: 'idle' | 'running' | 'failed';
  /** Syncs that have failed in a row, without restoring a page. */
  failureCount: number;
  /** False until this device has pulled the whole backup once. */
  isRestored: boolean;
  /** What the restore has pulled since launch. */
  restoredCounts: RestoredCounts;
  lastSyncedAt: Timestamp | null;
  /** Records that the server refused in the last completed sync. */
  rejectedCount: number;
};

const initialState: BackupState = {
  syncStatus: 'idle',
  failureCount: 0,
  isRestored: false,
  restoredCounts: { reeds: 0, sessions: 0, recordings: 0 },
  lastSyncedAt: null,
  rejectedCount: 0,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupLoaded: (
      _state,
      action: PayloadAction<Pick<BackupState, 'isRestored' | 'lastSyncedAt'>>,
    ) => ({
      ...initialState,
      ...action.payload,
    }),
    backupCleared: () => initialState,
    syncStarted: state => {
      state.syncStatus = 'running';
    },
    restoreProgressed: (state, { payload }: PayloadAction<RestoredCounts>) => {
      state.failureCount = 0;
      state.restoredCounts.reeds += payload.reeds;
      state.restoredCounts.sessions += payload.sessions;
      state.restoredCounts.recordings += payload.recordings;
    },
    restoreCompleted: state => {
      state.isRestored = true;
    },
    syncCompleted: (
      state,
      action: PayloadAction<
        Pick<BackupState, 'lastSyncedAt' | 'rejectedCount'>
      >,
    ) => ({
      ...state,
      ...action.payload,
      syncStatus: 'idle',
      failureCount: 0,
    }),
    syncAborted: state => {
      state.syncStatus = 'idle';
    },
    syncFailed: state => {
      state.syncStatus = 'failed';
      state.failureCount += 1;
    },
  },
});

export const {
  backupLoaded,
  backupCleared,
  syncStarted,
  restoreProgressed,
  restoreCompleted,
  syncCompleted,
  syncAborted,
  syncFailed,
} = backupSlice.actions;
