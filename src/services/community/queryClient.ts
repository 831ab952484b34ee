import {
  focusManager,
  onlineManager,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { ApiError } from '@api/errors';
import type { ServerEvent } from '@api/generated/types.gen';
import { observeState } from '@store/observeState';
import type { AppStore } from '@store/store';

import { observeIsForeground } from '../observeIsForeground';

const MAX_RETRY_COUNT = 2;

/** Key prefixes. */
export const QUERY_KEYS = {
  threads: ['threads'],
  posts: ['posts'],
  reports: ['reports'],
  blockedAuthors: ['blockedAuthors'],
} as const;

export const getPostsKey = (threadId: string): QueryKey => [
  ...QUERY_KEYS.posts,
  threadId,
];

const isTransientError = (error: Error): boolean =>
  error instanceof ApiError &&
  (error.status === undefined || error.status >= 500);

export const createQueryClient = (store: AppStore): QueryClient => {
  onlineManager.setEventListener(setOnline => {
    const subscription = observeState(
      store,
      state => state.connection.isConnected,
    ).subscribe(setOnline);
    return () => subscription.unsubscribe();
  });
  focusManager.setEventListener(setFocused => {
    const subscription = observeIsForeground().subscribe(setFocused);
    return () => subscription.unsubscribe();
  });

  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && isTransientError(error),
      },
    },
  });
};

/**
 * Refetches the queries on screen under `queryKey`, or all without it. A fetch
 * in flight may predate the change, so a new one follows it. Cancelling it
 * instead would let a burst of changes keep a list from ever loading.
 */
export const refreshQueries = async (
  queryClient: QueryClient,
  queryKey?: QueryKey,
): Promise<void> => {
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries(
    { queryKey, fetchStatus: 'fetching' },
    options,
  );
  await queryClient.invalidateQueries({ queryKey }, options);
};

export const applyServerEvent = (
  queryClient: QueryClient,
  event: ServerEvent,
): void => {
  if (event.type === 'ready') {
    refreshQueries(queryClient);
  } else if (event.type === 'thread_changed') {
    const postsKey = getPostsKey(event.threadId);
    // Otherwise reopening the thread would show a hidden post from the cache.
    queryClient.removeQueries({ queryKey: postsKey, type: 'inactive' });
    refreshQueries(queryClient, postsKey);
    refreshQueries(queryClient, QUERY_KEYS.threads);
    refreshQueries(queryClient, QUERY_KEYS.reports);
  }
};
