import { useCallback, useEffect, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

import { useAppSelector } from '@hooks/useAppSelector';
import { useRuntime } from '@hooks/useRuntime';
import { selectProfile } from '@store/accountSlice';

export type PagedQuery<Page> = {
  /** Empty until the first page has loaded. */
  pages: Page[];
  /** The last fetch's error. `pages` keeps what had loaded before it. */
  error: Error | null;
  hasNextPage: boolean;
  isFetching: boolean;
  loadNextPage: () => void;
  refetch: () => Promise<unknown>;
};

/** A community list, which stays current while its screen has the focus. */
export const usePagedQuery = <Page extends { nextCursor: string | null }>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>,
): PagedQuery<Page> => {
  const { community } = useRuntime();
  const profile = useAppSelector(selectProfile);
  const isFocused = useIsFocused();
  const [isNextPageRequested, setIsNextPageRequested] = useState(false);

  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useInfiniteQuery({
      // Blocks and hidden posts make every response specific to its viewer.
      queryKey: [...queryKey, profile?.id, profile?.isModerator],
      queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: page => page.nextCursor,
      subscribed: isFocused,
    });

  useEffect(() => community.startLiveUpdates(), [community]);

  // `fetchNextPage` would cancel a refetch in flight, and lose its changes.
  useEffect(() => {
    if (isNextPageRequested && !isFetching) {
      setIsNextPageRequested(false);
      fetchNextPage();
    }
  }, [isNextPageRequested, isFetching, fetchNextPage]);

  const loadNextPage = useCallback(
    () => setIsNextPageRequested(hasNextPage),
    [hasNextPage],
  );

  return {
    pages: data?.pages ?? [],
    error,
    hasNextPage,
    isFetching,
    loadNextPage,
    refetch,
  };
};
