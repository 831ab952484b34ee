import { Router } from 'express';
import uniq from 'lodash/uniq';

import type { ReportedPost } from '@api/generated/types.gen';
import { zUuid } from '@api/generated/zod.gen';

import { requireModerator } from '../authentication';
import { publishEvent } from '../events';
import { selectPage } from '../paging';
import { requirePost, toApiPost } from '../posts';
import type { State, StoredPost, StoredReport } from '../state';

const isNotDeleted = (post: StoredPost): boolean => !post.isDeleted;

const listReports = (post: StoredPost): StoredReport[] =>
  Array.from(post.reports.values());

const toReportedPost = (state: State, post: StoredPost): ReportedPost => {
  const reports = listReports(post);
  return {
    post: toApiPost(post),
    threadTitle: requirePost(state, post.threadId).title ?? '',
    reportCount: reports.length,
    reasons: uniq(reports.map(({ reason }) => reason)).sort(),
    reportedAt: new Date(reports[0].createdAt).toISOString(),
  };
};

export const createModerationRouter = (state: State): Router => {
  const router = Router();

  router.post('/posts/:postId/hide', (request, response) => {
    requireModerator(state, request);
    const post = requirePost(state, request.params.postId, isNotDeleted);
    post.isHidden = true;
    post.reports.clear();
    publishEvent(state, { type: 'thread_changed', threadId: post.threadId });
    response.sendStatus(204);
  });

  router.post('/posts/:postId/unhide', (request, response) => {
    requireModerator(state, request);
    const post = requirePost(state, request.params.postId, isNotDeleted);
    post.isHidden = false;
    publishEvent(state, { type: 'thread_changed', threadId: post.threadId });
    response.sendStatus(204);
  });

  router.get('/reports', (request, response) => {
    requireModerator(state, request);
    const { page, nextCursor } = selectPage(
      request,
      state.posts.filter(post => post.reports.size > 0),
      post => listReports(post)[0].sequence,
    );
    const reports = page.map(post => toReportedPost(state, post));
    response.json({ reports, nextCursor });
  });

  router.delete('/reports/:postId', (request, response) => {
    requireModerator(state, request);
    const postId = zUuid.parse(request.params.postId);
    state.posts.find(({ id }) => id === postId)?.reports.clear();
    response.sendStatus(204);
  });

  return router;
};
