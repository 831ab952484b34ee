import type { Post, Thread } from '@api/generated/types.gen';
import { zUuid } from '@api/generated/zod.gen';
import { DELETED_DISPLAY_NAME } from '@domain/community';

import { HttpError } from './errors';
import type { Account, State, StoredPost } from './state';

const PREVIEW_LENGTH = 200;

/** Null for a reader who is not signed in. */
type Viewer = Account | null;

export const isPostVisible = (post: StoredPost, viewer: Viewer): boolean =>
  !post.isDeleted &&
  !(post.isHidden && !viewer?.profile.isModerator) &&
  !(post.author && viewer?.blocks.has(post.author));

/** Oldest first, including hidden and deleted posts. */
export const listThreadPosts = (state: State, threadId: string): StoredPost[] =>
  state.posts.filter(post => post.threadId === threadId);

/** Empty if `viewer` cannot see the thread's first post. */
export const listVisiblePosts = (
  state: State,
  threadId: string,
  viewer: Viewer,
): StoredPost[] => {
  const posts = listThreadPosts(state, threadId).filter(post =>
    isPostVisible(post, viewer),
  );
  return posts[0]?.id === threadId ? posts : [];
};

/** Throws `not_found` unless the post exists and satisfies `isAvailable`. */
export const requirePost = (
  state: State,
  postId: string,
  isAvailable: (post: StoredPost) => boolean = () => true,
): StoredPost => {
  zUuid.parse(postId);
  const post = state.posts.find(({ id }) => id === postId);
  if (!post || !isAvailable(post)) {
    throw new HttpError('not_found', `post ${postId} not found`);
  }
  return post;
};

/** The latest reply that is neither hidden nor deleted, or else `firstPost`. */
export const findLastActivity = (
  state: State,
  firstPost: StoredPost,
): StoredPost =>
  listThreadPosts(state, firstPost.id).findLast(post =>
    isPostVisible(post, null),
  ) ?? firstPost;

export const toApiPost = (post: StoredPost): Post => ({
  id: post.id,
  threadId: post.threadId,
  authorId: post.author?.profile.id ?? null,
  authorDisplay: post.author?.profile.displayName ?? DELETED_DISPLAY_NAME,
  title: post.title,
  body: post.body,
  createdAt: new Date(post.createdAt).toISOString(),
  hidden: post.isHidden,
});

export const toApiThread = (
  state: State,
  firstPost: StoredPost,
  viewer: Viewer,
): Thread => {
  const { id, title, body, authorId, authorDisplay, createdAt, hidden } =
    toApiPost(firstPost);
  const replies = listVisiblePosts(state, id, viewer).filter(
    post => post !== firstPost && !post.isHidden,
  );
  const lastActivity = findLastActivity(state, firstPost);
  return {
    id,
    title: title ?? '',
    preview: Array.from(body).slice(0, PREVIEW_LENGTH).join(''),
    authorId,
    authorDisplay,
    replyCount: replies.length,
    createdAt,
    lastActivityAt: new Date(lastActivity.createdAt).toISOString(),
    hidden,
  };
};
