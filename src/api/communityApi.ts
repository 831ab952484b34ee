import { z } from 'zod';

import type {
  BlockedAuthorPage,
  ListPostsData,
  ListThreadsData,
  NewReply,
  NewReport,
  NewThread,
  Post,
  PostPage,
  ReportPage,
  ThreadPage,
} from './generated/types.gen';
import {
  zBlockedAuthorPage,
  zPost,
  zPostPage,
  zReportPage,
  zThreadPage,
} from './generated/zod.gen';
import type { ApiRequest, RequestSender } from './sendRequest';

type PageQuery = ListPostsData['query'];

export type CommunityApi = {
  listThreads: (
    query?: ListThreadsData['query'],
    signal?: AbortSignal,
  ) => Promise<ThreadPage>;
  listPosts: (
    threadId: string,
    query?: PageQuery,
    signal?: AbortSignal,
  ) => Promise<PostPage>;
  listReports: (query?: PageQuery) => Promise<ReportPage>;
  listBlockedAuthors: (query?: PageQuery) => Promise<BlockedAuthorPage>;
  createThread: (body: NewThread) => Promise<Post>;
  createReply: (threadId: string, body: NewReply) => Promise<Post>;
  deletePost: (postId: string) => Promise<void>;
  reportPost: (postId: string, body: NewReport) => Promise<void>;
  hidePost: (postId: string) => Promise<void>;
  unhidePost: (postId: string) => Promise<void>;
  dismissReports: (postId: string) => Promise<void>;
  blockAuthor: (authorId: string) => Promise<void>;
  unblockAuthor: (authorId: string) => Promise<void>;
};

export const createCommunityApi = (send: RequestSender): CommunityApi => {
  const sendCommand = (
    method: ApiRequest<void>['method'],
    path: string,
    body?: object,
  ): Promise<void> => send({ method, path, body, responseSchema: z.void() });

  return {
    listThreads: (query, signal) =>
      send({
        method: 'GET',
        path: '/threads',
        query,
        responseSchema: zThreadPage,
        signal,
      }),
    listPosts: (threadId, query, signal) =>
      send({
        method: 'GET',
        path: `/threads/${threadId}/posts`,
        query,
        responseSchema: zPostPage,
        signal,
      }),
    listReports: query =>
      send({
        method: 'GET',
        path: '/reports',
        query,
        responseSchema: zReportPage,
      }),
    listBlockedAuthors: query =>
      send({
        method: 'GET',
        path: '/blocks',
        query,
        responseSchema: zBlockedAuthorPage,
      }),
    createThread: body =>
      send({ method: 'POST', path: '/threads', body, responseSchema: zPost }),
    createReply: (threadId, body) =>
      send({
        method: 'POST',
        path: `/threads/${threadId}/posts`,
        body,
        responseSchema: zPost,
      }),
    deletePost: postId => sendCommand('DELETE', `/posts/${postId}`),
    reportPost: (postId, body) =>
      sendCommand('POST', `/posts/${postId}/report`, body),
    hidePost: postId => sendCommand('POST', `/posts/${postId}/hide`),
    unhidePost: postId => sendCommand('POST', `/posts/${postId}/unhide`),
    dismissReports: postId => sendCommand('DELETE', `/reports/${postId}`),
    blockAuthor: authorId => sendCommand('PUT', `/blocks/${authorId}`),
    unblockAuthor: authorId => sendCommand('DELETE', `/blocks/${authorId}`),
  };
};
