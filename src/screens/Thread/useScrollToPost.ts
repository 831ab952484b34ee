import { useEffect, useRef, useState, type RefObject } from 'react';

import type { FlashListRef } from '@shopify/flash-list';

import type { Post } from '@api/generated/types.gen';
import type { PagedQuery } from '@components/community/usePagedQuery';
import { useReduceMotion } from '@hooks/useReduceMotion';

type PostScroller = {
  listRef: RefObject<FlashListRef<Post> | null>;
  /** Loads pages until the list holds `post`, then scrolls to it. */
  scrollToPost: (post: Post) => void;
};

export const useScrollToPost = (
  { error, hasNextPage, isFetching, loadNextPage }: PagedQuery<unknown>,
  posts: Post[],
): PostScroller => {
  const listRef = useRef<FlashListRef<Post>>(null);
  const isMotionReduced = useReduceMotion();
  const [targetId, setTargetId] = useState<string | null>(null);
  const targetIndex = posts.findIndex(post => post.id === targetId);
  const isTargetMissing = targetId !== null && targetIndex === -1;
  const canLoadNextPage = hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (isTargetMissing && canLoadNextPage) {
      loadNextPage();
    }
  }, [isTargetMissing, canLoadNextPage, loadNextPage, posts.length]);

  useEffect(() => {
    if (targetIndex !== -1) {
      listRef.current?.scrollToIndex({
        index: targetIndex,
        animated: !isMotionReduced,
      });
      setTargetId(null);
    }
  }, [targetIndex, isMotionReduced]);

  return { listRef, scrollToPost: post => setTargetId(post.id) };
};
