import { QueryClient, QueryObserver } from '@tanstack/react-query';
import noop from 'lodash/noop';
import times from 'lodash/times';

import {
  applyServerEvent,
  getPostsKey,
  refreshQueries,
} from '@services/community/queryClient';

const threadId = 'thread-1';
const queryKey = getPostsKey(threadId);
const queryClient = new QueryClient();

afterEach(() => queryClient.clear());

/** Starts a query whose data is the number of times that it has fetched. */
const startCountingQuery = () => {
  let fetchCount = 0;
  const queryFn = async () => ++fetchCount;
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(noop);
};

it.each([1, 20])(
  'fetches once more after %i changes during the first fetch',
  async changeCount => {
    startCountingQuery();

    await Promise.all(times(changeCount, () => refreshQueries(queryClient)));

    expect(queryClient.getQueryData(queryKey)).toBe(2);
  },
);

it('evicts a changed thread that is not on screen', () => {
  queryClient.setQueryData(queryKey, 'cached posts');

  applyServerEvent(queryClient, { type: 'thread_changed', threadId });

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
