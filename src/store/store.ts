import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { connectionSlice } from './connectionSlice';
import { preferencesSlice } from './preferencesSlice';
import { runningSessionSlice } from './runningSessionSlice';
import { settingsSlice } from './settingsSlice';

const rootReducer = combineSlices(
  connectionSlice,
  preferencesSlice,
  runningSessionSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export const createAppStore = (): AppStore =>
  configureStore({ reducer: rootReducer });
