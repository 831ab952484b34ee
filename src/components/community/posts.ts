import type { Post } from '@api/generated/types.gen';

export const isFirstPost = (post: Post): boolean => post.id === post.threadId;

/** Hiding or deleting a first post does the same to its thread. */
export const getPostNoun = (post: Post): string =>
  isFirstPost(post) ? 'thread' : 'reply';
