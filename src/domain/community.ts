import { z } from 'zod';

import { MAX_NAME_LENGTH } from './limits';
import { createTextSchema } from './text';

/** Text limits in Unicode code points. The server enforces the same values. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 4000;
export const MAX_SEARCH_LENGTH = 100;

export const MAX_POSTS_PER_HOUR = 10;

/** The draft key of a new thread. A reply's draft key is its thread's id. */
export const NEW_THREAD_KEY = 'newThread';

/** `title` is empty for a reply. */
export type PostText = { title: string; body: string };

/** `id` becomes the post's id, so the server stores a repeated request once. */
export type PostDraft = PostText & { id: string };

export const EMPTY_POST_TEXT: PostText = { title: '', body: '' };

const replySchema = z.object({
  title: z.string(),
  body: createTextSchema(MAX_BODY_LENGTH).min(1, 'Write a message.'),
});

const threadSchema = replySchema.extend({
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Give your thread a title.'),
});

export const parsePostText = (
  draftKey: string,
  text: PostText,
): z.ZodSafeParseResult<PostText> =>
  (draftKey === NEW_THREAD_KEY ? threadSchema : replySchema).safeParse(text);

/** The author name on the posts of a deleted account. */
export const DELETED_DISPLAY_NAME = 'Deleted player';

export const isReservedDisplayName = (displayName: string): boolean =>
  displayName.toLowerCase() === DELETED_DISPLAY_NAME.toLowerCase();

export const displayNameFormSchema = z.object({
  displayName: createTextSchema(MAX_NAME_LENGTH)
    .min(1, 'Enter a display name.')
    .refine(name => !isReservedDisplayName(name), 'Choose another name.'),
});
