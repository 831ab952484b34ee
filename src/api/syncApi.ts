import once from 'lodash/once';
import { z } from 'zod';

import type {
  PullChangesData,
  PullPage,
  PushRequest,
  PushResult,
} from './generated/types.gen';
import { zPullPage, zPushResult } from './generated/zod.gen';
import type { RequestSender } from './sendRequest';

/** Long enough for a full page on a slow mobile connection. */
const SYNC_TIMEOUT_MS = 60_000;

/** Compiled, as a page holds 2,000 records; lazily, so that launch does not wait. */
const getPullPageSchema = once(() => z.compile(zPullPage));

export type SyncApi = {
  pullChanges: (
    query: PullChangesData['query'],
    signal?: AbortSignal,
  ) => Promise<PullPage>;
  pushChanges: (body: PushRequest, signal?: AbortSignal) => Promise<PushResult>;
};

export const createSyncApi = (send: RequestSender): SyncApi => ({
  pullChanges: (query, signal) =>
    send({
      method: 'GET',
      path: '/sync/pull',
      query,
      responseSchema: getPullPageSchema(),
      timeoutMs: SYNC_TIMEOUT_MS,
      signal,
    }),
  pushChanges: (body, signal) =>
    send({
      method: 'POST',
      path: '/sync/push',
      body,
      responseSchema: zPushResult,
      timeoutMs: SYNC_TIMEOUT_MS,
      signal,
    }),
});
