import { Router } from 'express';

import { zNewReport } from '@api/generated/zod.gen';

import { requireAccount } from '../authentication';
import { HttpError } from '../errors';
import { publishEvent } from '../events';
import { listThreadPosts, listVisiblePosts, requirePost } from '../posts';
import type { Account, State, StoredPost } from '../state';

const canReadPost = (
  state: State,
  post: StoredPost,
  viewer: Account,
): boolean => listVisiblePosts(state, post.threadId, viewer).includes(post);

export const createPostRouter = (state: State): Router => {
  const router = Router();

  router.delete('/posts/:postId', (request, response) => {
    const account = requireAccount(state, request);
    const post = requirePost(
      state,
      request.params.postId,
      candidate =>
        candidate.author === account || canReadPost(state, candidate, account),
    );
    if (post.author !== account) {
      throw new HttpError('forbidden', `post ${post.id} has another author`);
    }
    const { id, threadId } = post;
    const deletedPosts = id === threadId ? listThreadPosts(state, id) : [post];
    for (const deletedPost of deletedPosts) {
      deletedPost.isDeleted = true;
      deletedPost.reports.clear();
    }
    publishEvent(state, { type: 'thread_changed', threadId });
    response.sendStatus(204);
  });

  router.post('/posts/:postId/report', (request, response) => {
    const reporter = requireAccount(state, request);
    const { reason } = zNewReport.strict().parse(request.body);
    const { reports } = requirePost(state, request.params.postId, post =>
      canReadPost(state, post, reporter),
    );
    const report = reports.get(reporter) ?? {
      createdAt: Date.now(),
      sequence: ++state.lastSequence,
    };
    reports.set(reporter, { ...report, reason });
    response.sendStatus(204);
  });

  return router;
};
