import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@domain/records';

/** Mirrors the database's running session. Change it through the database. */
export const runningSessionSlice = createSlice({
  name: 'runningSession',
  initialState: null as Session | null,
  reducers: {
    runningSessionLoaded: (_state, action: PayloadAction<Session | null>) =>
      action.payload,
  },
});

export const { runningSessionLoaded } = runningSessionSlice.actions;
