import type { ReactElement } from 'react';

import uniqBy from 'lodash/uniqBy';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SearchX from 'lucide-react-native/icons/search-x';

import { PagedList } from '@components/community/PagedList';
import { usePagedQuery } from '@components/community/usePagedQuery';
import { EmptyState } from '@components/EmptyState';
import { useRuntime } from '@hooks/useRuntime';
import { QUERY_KEYS } from '@services/community/queryClient';

import { ThreadCard } from './ThreadCard';

type ThreadListProps = {
  /** Empty lists every thread. */
  searchQuery: string;
  onStartThread: () => void;
};

export const ThreadList = ({
  searchQuery,
  onStartThread,
}: ThreadListProps): ReactElement => {
  const { api } = useRuntime();
  const query = usePagedQuery(
    [...QUERY_KEYS.threads, searchQuery],
    (cursor, signal) => api.listThreads({ query: searchQuery, cursor }, signal),
  );
  // A thread that loses its latest reply can move to a later page.
  const threads = uniqBy(
    query.pages.flatMap(page => page.threads),
    thread => thread.id,
  );

  return (
    <PagedList
      query={query}
      data={threads}
      keyExtractor={thread => thread.id}
      renderItem={({ item }) => <ThreadCard thread={item} />}
      emptyState={
        searchQuery ? (
          <EmptyState
            icon={SearchX}
            title="No threads found"
            message="Try other words, or put the question to other players."
            action={{ label: 'Ask the community', onPress: onStartThread }}
          />
        ) : (
          <EmptyState
            icon={MessagesSquare}
            title="No threads yet"
            message="Ask about a stubborn reed, or share a tip that works for you."
            action={{ label: 'Start a thread', onPress: onStartThread }}
          />
        )
      }
    />
  );
};
