import { Router } from 'express';
import words from 'lodash/words';
import { z } from 'zod';

import { zNewReply, zNewThread } from '@api/generated/zod.gen';

import { getOptionalAccount, requireAccount } from '../authentication';
import { HttpError } from '../errors';
import { publishEvent } from '../events';
import { selectPage } from '../paging';
import {
  findLastActivity,
  isPostVisible,
  listVisiblePosts,
  requirePost,
  toApiPost,
  toApiThread,
} from '../posts';
import type { Account, State, StoredPost } from '../state';
import { enforceRateLimit, HOUR_MS, trimRequiredText } from '../validation';

const searchQuerySchema = z.object({ query: z.string().max(100).default('') });

const isFirstPost = (post: StoredPost): boolean => post.id === post.threadId;

/** Matches substrings, where PostgreSQL matches word stems. */
const matchesQuery = ({ title, body }: StoredPost, query: string): boolean => {
  const text = [title, body].join(' ').toLowerCase();
  return words(query.toLowerCase()).every(word => text.includes(word));
};

const createPost = (
  state: State,
  author: Account,
  content: Pick<StoredPost, 'id' | 'threadId' | 'title' | 'body'>,
): StoredPost => {
  if (!author.profile.displayName) {
    throw new HttpError('display_name_required', 'displayName is not set');
  }

  const existingPost = state.posts.find(({ id }) => id === content.id);
  if (existingPost) {
    const isRetry =
      existingPost.author === author &&
      existingPost.threadId === content.threadId &&
      isPostVisible(existingPost, null);
    if (!isRetry) {
      throw new HttpError('id_conflict', `id ${content.id} is in use`);
    }
    return existingPost;
  }

  const history = state.posts.filter(post => post.author === author);
  enforceRateLimit(history, { limit: 10, windowMs: HOUR_MS });
  const post: StoredPost = {
    ...content,
    author,
    createdAt: Date.now(),
    sequence: ++state.lastSequence,
    isHidden: false,
    isDeleted: false,
    reports: new Map(),
  };
  state.posts.push(post);
  publishEvent(state, { type: 'thread_changed', threadId: post.threadId });
  return post;
};

export const createThreadRouter = (state: State): Router => {
  const router = Router();

  router.get('/threads', (request, response) => {
    const viewer = getOptionalAccount(state, request);
    const { query } = searchQuerySchema.parse(request.query);
    const firstPosts = state.posts
      .filter(isFirstPost)
      .filter(({ id }) =>
        listVisiblePosts(state, id, viewer).some(post =>
          matchesQuery(post, query),
        ),
      );
    const { page, nextCursor } = selectPage(
      request,
      firstPosts,
      firstPost => -findLastActivity(state, firstPost).sequence,
    );
    const threads = page.map(post => toApiThread(state, post, viewer));
    response.json({ threads, nextCursor });
  });

  router.post('/threads', (request, response) => {
    const author = requireAccount(state, request);
    const { id, title, body } = zNewThread.strict().parse(request.body);
    const post = createPost(state, author, {
      id,
      threadId: id,
      title: trimRequiredText('title', title),
      body: trimRequiredText('body', body),
    });
    response.status(201).json(toApiPost(post));
  });

  router.get('/threads/:threadId/posts', (request, response) => {
    const viewer = getOptionalAccount(state, request);
    const firstPost = requirePost(
      state,
      request.params.threadId,
      post => isFirstPost(post) && isPostVisible(post, viewer),
    );
    const { page, nextCursor } = selectPage(
      request,
      listVisiblePosts(state, firstPost.id, viewer),
      post => post.sequence,
    );
    const thread = toApiThread(state, firstPost, viewer);
    response.json({ thread, posts: page.map(toApiPost), nextCursor });
  });

  router.post('/threads/:threadId/posts', (request, response) => {
    const author = requireAccount(state, request);
    const { id, body } = zNewReply.strict().parse(request.body);
    const { threadId } = requirePost(
      state,
      request.params.threadId,
      post =>
        isFirstPost(post) && isPostVisible(post, author) && !post.isHidden,
    );
    const reply = createPost(state, author, {
      id,
      threadId,
      title: null,
      body: trimRequiredText('body', body),
    });
    response.status(201).json(toApiPost(reply));
  });

  return router;
};
