import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { accountSlice } from './accountSlice';
import { backupSlice } from './backupSlice';
import { connectionSlice } from './connectionSlice';
import { mediaSlice } from './mediaSlice';
import { notificationPermissionSlice } from './notificationPermissionSlice';
import { postDraftsSlice } from './postDraftsSlice';
import { preferencesSlice } from './preferencesSlice';
import { recordingSlice } from './recordingSlice';
import { runningSessionSlice } from './runningSessionSlice';
import { settingsSlice } from './settingsSlice';

const rootReducer = combineSlices(
  accountSlice,
  backupSlice,
  connectionSlice,
  mediaSlice,
  notificationPermissionSlice,
  postDraftsSlice,
  preferencesSlice,
  recordingSlice,
  runningSessionSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export const createAppStore = (): AppStore =>
  configureStore({
    reducer: rootReducer,
    // The development checks would otherwise log a warning on a slow machine.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: { warnAfter: Infinity },
      }),
  });
