import { v4 as createUuid } from 'uuid';

import type { CommunityApi } from '@api/communityApi';
import { hasErrorCode } from '@api/errors';
import type { Post } from '@api/generated/types.gen';
import {
  EMPTY_POST_TEXT,
  NEW_THREAD_KEY,
  parsePostText,
  type PostDraft,
  type PostText,
} from '@domain/community';
import { postDraftChanged, postDraftRemoved } from '@store/postDraftsSlice';
import type { AppStore } from '@store/store';

type SendResult = {
  post: Post;
  /** The server stored an earlier version. The edited text is a new draft. */
  hasUnsentEdits: boolean;
};

export type PostDraftService = {
  /** A draft that is left without text is removed. */
  editDraft: (draftKey: string, changes: Partial<PostText>) => void;
  /** The draft must be valid. If this rejects, its text is kept. */
  sendDraft: (draftKey: string) => Promise<SendResult>;
};

export const createPostDraftService = (
  store: AppStore,
  api: CommunityApi,
): PostDraftService => {
  const getDraft = (draftKey: string): PostDraft =>
    store.getState().postDrafts[draftKey] ?? {
      id: createUuid(),
      ...EMPTY_POST_TEXT,
    };

  const editDraft = (draftKey: string, changes: Partial<PostDraft>): void => {
    const draft = { ...getDraft(draftKey), ...changes };
    store.dispatch(
      draft.title || draft.body
        ? postDraftChanged({ draftKey, draft })
        : postDraftRemoved(draftKey),
    );
  };

  const createPost = (draftKey: string): Promise<Post> => {
    const { id, ...text } = getDraft(draftKey);
    const { data, error } = parsePostText(draftKey, text);
    if (error) {
      throw error;
    }
    return draftKey === NEW_THREAD_KEY
      ? api.createThread({ id, ...data })
      : api.createReply(draftKey, { id, body: data.body });
  };

  /** Reads the draft again, because it can change during the request. */
  const reconcileDraft = (draftKey: string, post: Post): SendResult => {
    const draft = getDraft(draftKey);
    if (draft.id !== post.id) {
      return { post, hasUnsentEdits: false };
    }
    const { data } = parsePostText(draftKey, draft);
    const hasUnsentEdits =
      data?.body !== post.body || data.title !== (post.title ?? '');
    editDraft(
      draftKey,
      hasUnsentEdits ? { id: createUuid() } : EMPTY_POST_TEXT,
    );
    return { post, hasUnsentEdits };
  };

  const sendDraft = async (draftKey: string): Promise<SendResult> => {
    try {
      return reconcileDraft(draftKey, await createPost(draftKey));
    } catch (error) {
      // An earlier request stored the post, and it was then hidden or deleted.
      if (hasErrorCode(error, 'id_conflict')) {
        editDraft(draftKey, { id: createUuid() });
      }
      throw error;
    }
  };

  return { editDraft, sendDraft };
};
