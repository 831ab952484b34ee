import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile } from '@api/generated/types.gen';
import type { JournalOwner } from '@database/syncMetadata';

/** An `owner` without a `profile` must sign in again. */
type AccountState = {
  /** The account that the journal on this device belongs to. */
  owner: JournalOwner | null;
  /** Null unless signed in. */
  profile: Profile | null;
};

const initialState: AccountState = { owner: null, profile: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    ownerChanged: (state, action: PayloadAction<JournalOwner | null>) => {
      state.owner = action.payload;
    },
    profileChanged: (state, action: PayloadAction<Profile | null>) => {
      state.profile = action.payload;
    },
  },
  selectors: {
    selectProfile: state => state.profile,
    selectIsSignedIn: state => state.profile !== null,
  },
});

export const { ownerChanged, profileChanged } = accountSlice.actions;
export const { selectProfile, selectIsSignedIn } = accountSlice.selectors;
