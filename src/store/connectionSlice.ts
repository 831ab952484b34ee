import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ConnectionState } from '@services/types';

const initialState: ConnectionState = { isConnected: false, isWifi: false };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged: (_state, action: PayloadAction<ConnectionState>) =>
      action.payload,
  },
});

export const { connectionChanged } = connectionSlice.actions;
