import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Settings } from '@domain/records';
import { DEFAULT_SETTINGS } from '@domain/settings';

/** Mirrors the database's settings. Change them with `updateSettings`. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsLoaded: (_state, action: PayloadAction<Settings>) => action.payload,
  },
});

export const { settingsLoaded } = settingsSlice.actions;
