import { useState, type ReactElement } from 'react';

import MessageSquareOff from 'lucide-react-native/icons/message-square-off';

import type { RootScreenProps } from '@/types/navigation';
import { hasErrorCode } from '@api/errors';
import type { Post } from '@api/generated/types.gen';
import { PagedList } from '@components/community/PagedList';
import { usePagedQuery } from '@components/community/usePagedQuery';
import { EmptyState } from '@components/EmptyState';
import { Screen } from '@components/Screen';
import { useRuntime } from '@hooks/useRuntime';
import { getPostsKey } from '@services/community/queryClient';

import { PostMenu } from './PostMenu';
import { PostRow } from './PostRow';
import { RepliesHeader } from './RepliesHeader';
import { ThreadFooter } from './ThreadFooter';
import { useScrollToPost } from './useScrollToPost';

export const ThreadScreen = ({
  navigation,
  route,
}: RootScreenProps<'Thread'>): ReactElement => {
  const { threadId } = route.params;
  const { api } = useRuntime();
  const query = usePagedQuery(getPostsKey(threadId), (cursor, signal) =>
    api.listPosts(threadId, { cursor }, signal),
  );
  const thread = query.pages.at(0)?.thread;
  const posts = query.pages.flatMap(page => page.posts);
  const { listRef, scrollToPost } = useScrollToPost(query, posts);
  const [menuPost, setMenuPost] = useState<Post | null>(null);

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title="Thread" onBack={navigation.goBack}>
        <EmptyState
          icon={MessageSquareOff}
          title="This thread isn’t available"
          message="It has been removed, or you’ve blocked its author."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Thread"
      body="list"
      onBack={navigation.goBack}
      footer={
        thread && <ThreadFooter thread={thread} onPosted={scrollToPost} />
      }
    >
      <PagedList
        ref={listRef}
        query={query}
        data={posts}
        keyExtractor={post => post.id}
        renderItem={({ item, index }) => (
          <>
            {/* The first post is one card, and the replies share another. */}
            <PostRow
              post={item}
              isFirst={index <= 1}
              isLast={index === 0 || index === posts.length - 1}
              onOpenMenu={() => setMenuPost(item)}
            />
            {index === 0 && thread && (
              <RepliesHeader thread={thread} hasReplies={posts.length > 1} />
            )}
          </>
        )}
      />
      <PostMenu post={menuPost} onClose={() => setMenuPost(null)} />
    </Screen>
  );
};
