import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@services/types';

/** Mirrors the system setting. Null until it has been read. */
export const notificationPermissionSlice = createSlice({
  name: 'notificationPermission',
  initialState: null as NotificationPermission | null,
  reducers: {
    notificationPermissionLoaded: (
      _state,
      action: PayloadAction<NotificationPermission>,
    ) => action.payload,
  },
});

export const { notificationPermissionLoaded } =
  notificationPermissionSlice.actions;
