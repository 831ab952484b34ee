import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PostDraft } from '@domain/community';

/** Unsent posts, by draft key. */
type PostDrafts = Partial<Record<string, PostDraft>>;

const initialState: PostDrafts = {};

export const postDraftsSlice = createSlice({
  name: 'postDrafts',
  initialState,
  reducers: {
    postDraftChanged: (
      state,
      action: PayloadAction<{ draftKey: string; draft: PostDraft }>,
    ) => {
      state[action.payload.draftKey] = action.payload.draft;
    },
    postDraftRemoved: (state, action: PayloadAction<string>) => {
      delete state[action.payload];
    },
    postDraftsReplaced: (_state, action: PayloadAction<PostDrafts>) =>
      action.payload,
  },
});

export const { postDraftChanged, postDraftRemoved, postDraftsReplaced } =
  postDraftsSlice.actions;
