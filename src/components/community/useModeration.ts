import { useRuntime } from '@hooks/useRuntime';

import { useCommunityCommand } from './useCommunityCommand';

type Moderation = {
  hidePost: (postId: string) => void;
  unhidePost: (postId: string) => void;
  dismissReports: (postId: string) => void;
};

export const useModeration = (): Moderation => {
  const { api } = useRuntime();
  const runCommand = useCommunityCommand();

  return {
    hidePost: postId =>
      runCommand({
        sendRequest: () => api.hidePost(postId),
        successMessage: 'Hidden from players',
      }),
    unhidePost: postId =>
      runCommand({
        sendRequest: () => api.unhidePost(postId),
        successMessage: 'No longer hidden',
      }),
    dismissReports: postId =>
      runCommand({
        sendRequest: () => api.dismissReports(postId),
        successMessage: 'Report dismissed',
      }),
  };
};
