import { useNavigation } from '@react-navigation/native';

import type { Post, ReportReason } from '@api/generated/types.gen';
import { getPostNoun, isFirstPost } from '@components/community/posts';
import { useCommunityCommand } from '@components/community/useCommunityCommand';
import { useConfirm } from '@hooks/useConfirm';
import { useRuntime } from '@hooks/useRuntime';

type PostCommands = {
  deletePost: (post: Post) => Promise<void>;
  reportPost: (post: Post, reason: ReportReason) => void;
  blockAuthor: (post: Post, authorId: string) => Promise<void>;
};

export const usePostCommands = (): PostCommands => {
  const { api } = useRuntime();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runCommand = useCommunityCommand();

  /** A thread goes with its first post. */
  const closeThreadIfRemoved = (removedPost: Post): void => {
    if (isFirstPost(removedPost) && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return {
    deletePost: async post => {
      const isConfirmed = await confirm({
        title: `Delete this ${getPostNoun(post)}?`,
        message: isFirstPost(post)
          ? 'Its replies are deleted too. This can’t be undone.'
          : 'This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        runCommand({
          sendRequest: async () => {
            await api.deletePost(post.id);
            closeThreadIfRemoved(post);
          },
          successMessage: `Your ${getPostNoun(post)} was deleted`,
        });
      }
    },

    reportPost: (post, reason) =>
      runCommand({
        sendRequest: () => api.reportPost(post.id, { reason }),
        successMessage: 'Thanks. A moderator will take a look.',
      }),

    blockAuthor: async (post, authorId) => {
      const isConfirmed = await confirm({
        title: `Block ${post.authorDisplay}?`,
        message:
          'You won’t see their threads or replies, and they won’t be told. You can unblock them in Settings.',
        confirmLabel: 'Block',
        isDestructive: true,
      });
      if (isConfirmed) {
        runCommand({
          sendRequest: async () => {
            await api.blockAuthor(authorId);
            closeThreadIfRemoved(post);
          },
          successMessage: `Blocked ${post.authorDisplay}`,
        });
      }
    },
  };
};
