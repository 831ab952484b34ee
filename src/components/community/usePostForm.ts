import { useState, type ComponentProps } from 'react';

import { z } from 'zod';

import type { Post } from '@api/generated/types.gen';
import {
  EMPTY_POST_TEXT,
  parsePostText,
  type PostText,
} from '@domain/community';
import { useAction } from '@hooks/useAction';
import { useAppSelector } from '@hooks/useAppSelector';
import { useRuntime } from '@hooks/useRuntime';
import { selectProfile } from '@store/accountSlice';
import { logError } from '@utils/logError';

import { describeSendError } from './describeSendError';
import type { DisplayNameSheet } from './DisplayNameSheet';

const UNSENT_EDITS_MESSAGE =
  'This had already been posted, without your latest edits. To replace it, post again and delete the earlier one.';

export type PostForm = {
  text: PostText;
  /** Empty until `submit` has refused the text. */
  fieldErrors: Partial<Record<keyof PostText, string[]>>;
  sendError: string | null;
  isSending: boolean;
  displayNameSheetProps: ComponentProps<typeof DisplayNameSheet>;
  editText: (changes: Partial<PostText>) => void;
  submit: () => void;
};

/** The form of one draft. Its text lives in the store, and outlives the form. */
export const usePostForm = (
  draftKey: string,
  onPosted: (post: Post) => void,
): PostForm => {
  const { community } = useRuntime();
  const profile = useAppSelector(selectProfile);
  const text = useAppSelector(
    state => state.postDrafts[draftKey] ?? EMPTY_POST_TEXT,
  );
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  const [isNameRequested, setIsNameRequested] = useState(false);
  const [sendError, setSendError] = useState<string | null>(null);
  const validation = parsePostText(draftKey, text);

  const send = useAction(async () => {
    try {
      const { post, hasUnsentEdits } = await community.sendDraft(draftKey);
      community.refreshQueries();
      if (hasUnsentEdits) {
        setSendError(UNSENT_EDITS_MESSAGE);
      } else {
        onPosted(post);
      }
    } catch (error) {
      logError(`Sending draft ${draftKey} failed`, error);
      setSendError(describeSendError(error, Date.now()));
    }
  });

  const submit = (): void => {
    setSendError(null);
    setHasFailedValidation(!validation.success);
    if (!validation.success) {
      return;
    }
    if (profile?.displayName) {
      send.run();
    } else {
      setIsNameRequested(true);
    }
  };

  return {
    text,
    fieldErrors:
      hasFailedValidation && validation.error
        ? z.flattenError(validation.error).fieldErrors
        : {},
    sendError,
    isSending: send.isRunning,
    displayNameSheetProps: {
      isVisible: isNameRequested,
      onPost: send.run,
      onClose: () => setIsNameRequested(false),
    },
    editText: changes => {
      setSendError(null);
      community.editDraft(draftKey, changes);
    },
    submit,
  };
};
