import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Choices that belong to this device and are never synced. */
export type Preferences = {
  hasCompletedWelcome: boolean;
  isUploadWifiOnly: boolean;
  /** `HH:mm`, or null while the daily reminder is off. */
  reminderTime: string | null;
  comparedReedIds: string[];
};

const initialState: Preferences = {
  hasCompletedWelcome: false,
  isUploadWifiOnly: false,
  reminderTime: null,
  comparedReedIds: [],
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
